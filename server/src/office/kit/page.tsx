import type { ComponentChildren } from 'preact';
import { languageNames } from '../../i18n/languages';
import { usePageState, useTexts } from '../page-state';
import { Actions, Button, Notice } from './blocks';
import { Form } from './form';
import { kitTexts } from './texts';

const sections = [
  'overview',
  'orders',
  'customers',
  'imports',
  'connections',
  'accounts',
  'company',
  'activity',
] as const;

interface PageProps {
  title: string;
  intro?: ComponentChildren;
  /** The list that a detail page belongs to. */
  parent?: { href: string; label: string };
  actions?: ComponentChildren;
  /** Reloads the page at this interval, for work in progress. */
  refreshSeconds?: number;
  children?: ComponentChildren;
}

function LanguageSwitch() {
  const { language, url } = usePageState();
  const otherLanguage = language === 'en' ? 'it' : 'en';
  return (
    <Form action="/office/language">
      <input type="hidden" name="next" value={url.pathname + url.search} />
      <Button variant="plain" name="language" value={otherLanguage} lang={otherLanguage}>
        {languageNames[otherLanguage]}
      </Button>
    </Form>
  );
}

function Navigation() {
  const texts = useTexts(kitTexts);
  const currentSection = usePageState().url.pathname.split('/')[2] || 'overview';
  return (
    <nav class="navigation" aria-label={texts.navigation}>
      {sections.map((section) => (
        <a
          href={section === 'overview' ? '/office' : `/office/${section}`}
          aria-current={section === currentSection ? 'page' : undefined}
        >
          {texts[section]}
        </a>
      ))}
    </nav>
  );
}

/** A whole HTML document. Without a session it is a narrow column with no navigation. */
export function Page({ title, intro, parent, actions, refreshSeconds, children }: PageProps) {
  const { admin, language, notice } = usePageState();
  const texts = useTexts(kitTexts);
  const brandName = admin?.company.name ?? 'Agent Catalog Order';
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · ${brandName}`}</title>
        <link rel="icon" href="/office/assets/icon.svg" />
        <link rel="stylesheet" href="/office/assets/office.css" />
        <script type="module" src="/office/assets/office.js" />
      </head>
      <body class={admin ? 'signed-in' : 'signed-out'} data-refresh-seconds={refreshSeconds}>
        <header class="masthead">
          <a class="skip-link" href="#content">
            {texts.skipToContent}
          </a>
          <p class="brand">
            {brandName} <span class="hint">{texts.office}</span>
          </p>
          {admin && <Navigation />}
        </header>
        <main id="content">
          <div class="heading-row">
            <div>
              {parent && (
                <a class="parent-link" href={parent.href}>
                  {parent.label}
                </a>
              )}
              <h1>{title}</h1>
              {intro && <p class="intro">{intro}</p>}
            </div>
            {actions && <Actions>{actions}</Actions>}
          </div>
          {notice && <Notice tone={notice.tone}>{notice.text}</Notice>}
          {children}
        </main>
        <footer class="account-bar">
          {admin && <p class="hint">{admin.user.email}</p>}
          <Actions>
            <LanguageSwitch />
            {admin && (
              <Form action="/office/sign-out">
                <Button variant="plain">{texts.signOut}</Button>
              </Form>
            )}
          </Actions>
        </footer>
      </body>
    </html>
  );
}
