import type { ComponentChildren } from 'preact';
import { Tabs } from '../kit/blocks';
import { Page } from '../kit/page';
import { useTexts } from '../page-state';
import { importTexts } from './texts';

export const IMPORTS_PATH = '/office/imports';

const tabNames = ['upload', 'runs', 'feeds', 'mappings'] as const;

export function ImportsLayout({ tab, children }: { tab: (typeof tabNames)[number]; children: ComponentChildren }) {
  const texts = useTexts(importTexts);
  const tabs = tabNames.map((name) => ({
    href: name === 'upload' ? IMPORTS_PATH : `${IMPORTS_PATH}/${name}`,
    label: texts.tabs[name],
    isCurrent: name === tab,
  }));
  return (
    <Page title={texts.title}>
      <Tabs label={texts.title} tabs={tabs} />
      {children}
    </Page>
  );
}
