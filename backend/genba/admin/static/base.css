/* The app's design tokens, and the defaults of plain elements. */
:root {
  color-scheme: light dark;
  --background: #f6f1e6;
  --surface: #fff;
  --surface-variant: #eee7d6;
  --border: #e3dac3;
  --shadow: #ddd2b8;
  --text: #27211a;
  --text-muted: #6a5d48;
  --brand: #243b6b;
  --on-brand: #fff8e8;
  --brand-text: #243b6b;
  --brand-tint: #e4e9f4;
  --accent: #e9ae32;
  --accent-shadow: #b57f12;
  --on-accent: #33230a;
  --accent-text: #825500;
  --accent-tint: #fbebc4;
  --success: #22705f;
  --success-tint: #dff0ea;
  --error: #b23c3c;
  --error-tint: #fae5e2;
  --on-brand-tint: rgb(255 255 255 / 12%);
  --font-sans: system-ui, 'Hiragino Sans', 'Yu Gothic UI', 'Noto Sans CJK JP', sans-serif;
  --font-serif: 'Source Serif 4', Charter, Georgia, 'Noto Serif CJK JP', serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101218;
    --surface: #1b1f2a;
    --surface-variant: #252a38;
    --border: #2f3547;
    --shadow: #07080c;
    --text: #f5f1e8;
    --text-muted: #a9aebd;
    --brand: #26396b;
    --brand-text: #a9bff5;
    --brand-tint: #222c47;
    --accent: #ffcb5c;
    --accent-shadow: #b98a22;
    --accent-text: #ffcb5c;
    --accent-tint: #3a3019;
    --success: #63cdb3;
    --success-tint: #16332e;
    --error: #f29491;
    --error-tint: #3d2123;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font: 15px/1.6 var(--font-sans);
  overflow-wrap: break-word;
}

h1 {
  font-size: 28px;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

h2 {
  font-size: 17px;
}

a {
  color: var(--brand-text);
  text-underline-offset: 3px;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.muted {
  color: var(--text-muted);
}

.hint {
  color: var(--text-muted);
  font-size: 13px;
}

.english {
  font-family: var(--font-serif);
  font-size: 17px;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
