@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(inter-400.woff2) format('woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(inter-600.woff2) format('woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

html {
  color-scheme: light dark;
  background: var(--canvas);
  color: var(--ink);
  font:
    100%/1.45 Inter,
    system-ui,
    sans-serif;
  /* Inter would draw the x between two digits of a code or key as a multiplication sign. */
  font-variant-ligatures: no-contextual;
  overflow-wrap: break-word;
}
h1 {
  font-size: min(1.75rem, 12vw);
  line-height: 1.2;
  font-weight: 600;
  letter-spacing: -0.01em;
}
h2,
h3 {
  font-size: 1.0625rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
a {
  color: var(--accent);
  text-underline-offset: 0.15em;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
code,
pre {
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}
pre {
  padding: 12px;
  border-radius: 8px;
  background: var(--sunken);
  white-space: pre-wrap;
}
ul,
ol {
  padding-left: 24px;
}
li + li {
  margin-top: 8px;
}

.hint {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}
.intro {
  max-width: 70ch;
  margin-top: 8px;
  color: var(--muted);
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

main,
form,
.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
main {
  padding: 24px 16px;
}
main > form {
  gap: inherit;
}
.section {
  padding: 16px;
  border: 1px solid var(--rule);
  border-radius: 8px;
  background: var(--surface);
}
.heading-row,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.heading-row {
  justify-content: space-between;
}
.heading-row > :first-child {
  flex: 1 1 16rem;
  min-width: 0;
}
.parent-link {
  display: inline-block;
  padding: 0 0 12px;
  font-size: 0.875rem;
  text-decoration: none;
}
.parent-link::before {
  content: '‹ ' / '';
}

.brand {
  padding: 16px 16px 8px;
  font-size: 1.0625rem;
  font-weight: 600;
}
.brand .hint {
  display: block;
}
.navigation {
  display: flex;
  gap: 4px;
  padding: 4px 8px 8px;
  overflow-x: auto;
  border-bottom: 1px solid var(--rule);
  font-size: 0.875rem;
}
.navigation a {
  display: flex;
  flex: none;
  align-items: center;
  min-height: 48px;
  padding: 4px 12px;
  border-radius: 8px;
  color: var(--ink);
  text-decoration: none;
}
.navigation a:hover {
  background: var(--sunken);
}
.navigation a[aria-current] {
  background: var(--accentSoft);
  color: var(--accent);
  font-weight: 600;
}
.account-bar {
  padding: 0 16px 16px;
}
.account-bar .hint {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.account-bar .actions {
  gap: 0 24px;
}

.signed-out {
  max-width: 28rem;
  margin: 8vh auto 0;
}

/* Breakpoints are in em, so that large text gets the narrow layout. */
@media (width >= 36em) {
  .navigation {
    flex-wrap: wrap;
  }
}

@media (width >= 62em) {
  .signed-in {
    display: grid;
    grid-template: 1fr auto / 15rem minmax(0, 1fr);
    min-height: 100vh;
  }
  .signed-in .brand {
    padding: 32px 24px 16px;
  }
  .navigation {
    flex-flow: column;
    gap: 0;
    padding: 4px 12px;
    border: 0;
    font-size: 1rem;
  }
  .signed-in main {
    grid-area: 1 / 2 / 3;
    max-width: 76rem;
    gap: 24px;
    padding: 32px;
    border-left: 1px solid var(--rule);
  }
  .signed-in .account-bar {
    padding: 8px 24px;
  }
  .section {
    padding: 24px;
  }
}

/* In a lower window the account bar would cover the last sections. */
@media (width >= 62em) and (height >= 40em) {
  .signed-in .masthead {
    position: sticky;
    top: 0;
    align-self: start;
  }
  .signed-in .account-bar {
    position: sticky;
    bottom: 0;
  }
}
