:root {
  --background: #f6f1e6;
  --surface: #ffffff;
  --border: #e3dac3;
  --text: #27211a;
  --text-muted: #6a5d48;
  --brand: #243b6b;
  --on-brand: #fff8e8;
  --brand-text: #243b6b;
  --accent: #e9ae32;
  --accent-tint: #fbebc4;
  --serif: 'Source Serif 4', Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101218;
    --surface: #1b1f2a;
    --border: #2f3547;
    --text: #f5f1e8;
    --text-muted: #a9aebd;
    --brand: #26396b;
    --brand-text: #a9bff5;
    --accent: #ffcb5c;
    --accent-tint: #3a3019;
  }
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.8 system-ui,
    'Hiragino Sans',
    'Noto Sans CJK JP',
    sans-serif;
  overflow-wrap: anywhere;
}

header,
main,
footer {
  padding-inline: max(20px, calc(50% - 340px));
}

header {
  padding-block: 8px 24px;
  border-bottom: 4px solid var(--accent);
  background: var(--brand);
  color: var(--on-brand);
}

main {
  padding-block: 12px 32px;
}

.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.brand {
  font: 600 19px var(--serif);
}

h1 {
  margin: 16px 0 0;
  font-size: 28px;
  line-height: 1.3;
}

h2 {
  margin: 32px 0 8px;
  font-size: 19px;
  line-height: 1.4;
}

h1:lang(en),
h2:lang(en) {
  font-family: var(--serif);
}

a {
  color: var(--brand-text);
}

header a,
nav a {
  padding-block: 10px;
}

header a {
  color: inherit;
}

ul,
ol {
  padding-inline-start: 24px;
}

dl {
  padding: 0 20px 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

dt {
  padding-top: 16px;
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 600;
}

dd {
  margin: 0;
}

dd + dt {
  margin-top: 16px;
  border-top: 1px solid var(--border);
}

.notice {
  padding: 16px 20px;
  border-radius: 16px;
  background: var(--accent-tint);
}

footer {
  padding-block: 16px 32px;
  border-top: 1px solid var(--border);
  color: var(--text-muted);
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}
