/* The sidebar, the page frame and the sign-in page. */
.shell {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
  background: linear-gradient(to right, var(--brand) 232px, transparent 0);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 16px;
  overflow-y: auto;
  background: var(--brand);
  color: var(--on-brand);
}

.sidebar :focus-visible,
.login-hero :focus-visible {
  outline-color: var(--accent);
}

.sidebar nav {
  display: grid;
  gap: 4px;
}

.sidebar nav a,
.sidebar-button {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.sidebar-button {
  width: 100%;
  font-size: 13px;
}

.sidebar nav a:hover,
.sidebar-button:hover {
  background: var(--on-brand-tint);
}

.sidebar nav a[aria-current] {
  background: var(--on-brand);
  color: var(--brand);
}

.sidebar-footer {
  display: grid;
  gap: 4px;
  margin-top: auto;
}

.sidebar-account {
  padding: 12px 12px 0;
  font-size: 13px;
  overflow-wrap: anywhere;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  line-height: 1.3;
  text-decoration: none;
}

.brand-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font: 700 22px var(--font-serif);
}

.brand-name {
  display: block;
  font: 700 17px var(--font-serif);
}

.language-switch {
  display: flex;
  padding: 4px;
  border-radius: 12px;
  background: var(--on-brand-tint);
}

.language-switch button {
  flex: 1;
  min-height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: none;
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}

.language-switch [aria-pressed='true'] {
  background: var(--on-brand);
  color: var(--brand);
}

.shell > main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding: 32px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.breadcrumbs {
  margin-bottom: 4px;
  font-size: 13px;
  font-weight: 600;
}

.breadcrumbs a {
  color: var(--accent-text);
  text-decoration: none;
}

.breadcrumbs a::after {
  margin-inline: 8px 4px;
  content: '/' / '';
  color: var(--text-muted);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 20px;
}

.columns > .stack > .card {
  display: flex;
  flex-direction: column;
  flex-grow: 1;
}

.columns .empty-state {
  margin-block: auto;
  padding-block: 20px 40px;
}

.with-aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  gap: 20px;
  align-items: start;
}

.login {
  display: grid;
  grid-template-columns: 5fr 6fr;
  min-height: 100vh;
}

.login-hero {
  display: flex;
  flex-direction: column;
  align-items: start;
  justify-content: space-between;
  gap: 24px;
  padding: 48px;
  background: var(--brand);
  color: var(--on-brand);
}

.login-tagline {
  max-width: 11em;
  font-size: 38px;
  font-weight: 700;
  line-height: 1.4;
  word-break: auto-phrase;
}

.login main {
  align-self: center;
  width: min(440px, 100%);
  margin-inline: auto;
  padding: 32px;
}

@media (max-width: 1100px) {
  .with-aside {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 800px) {
  .shell,
  .login {
    display: block;
    background: none;
  }

  .sidebar {
    position: static;
    gap: 12px;
    height: auto;
    padding: 16px;
  }

  .sidebar nav,
  .sidebar-footer {
    display: flex;
    flex-wrap: wrap;
    justify-content: start;
  }

  .sidebar-account,
  .login-tagline {
    display: none;
  }

  .shell > main,
  .login-hero {
    padding: 20px;
  }
}
