import type { ComponentChildren } from 'preact';
import { usePageState, useTexts } from '../page-state';
import { ButtonLink, EmptyState, Section, Tabs } from './blocks';
import { SearchForm } from './form';
import { Page } from './page';
import { Pagination, type ListProps } from './pagination';
import { kitTexts } from './texts';

interface ListPageProps extends ListProps<unknown> {
  texts: {
    title: string;
    intro?: string;
    searchLabel: string;
    /** Shown while the unfiltered list has no rows. */
    empty?: string;
    /** The tab label for each value of the query parameter `filter`. */
    filters?: Record<string, string>;
  };
  action?: ComponentChildren;
  /** The table of `result.rows`. */
  children: ComponentChildren;
}

/** A searchable, paginated list. */
export function ListPage({ texts, query: { search, filter = 'all' }, result, action, children }: ListPageProps) {
  const { url } = usePageState();
  const { filters: filtersLabel, noMatch, showAll } = useTexts(kitTexts);
  const isFiltered = filter !== 'all' || search !== '' || result.page > 1;
  const tabs = Object.entries(texts.filters ?? {}).map(([name, label]) => ({
    href: `?${new URLSearchParams({ filter: name, ...(search && { search }) }).toString()}`,
    label,
    isCurrent: name === filter,
  }));
  const actions = (
    <>
      <SearchForm label={texts.searchLabel} />
      {action}
    </>
  );
  const emptyState =
    texts.empty && !isFiltered ? (
      <EmptyState text={texts.empty} />
    ) : (
      <EmptyState text={noMatch}>
        <ButtonLink href={url.pathname}>{showAll}</ButtonLink>
      </EmptyState>
    );
  return (
    <Page title={texts.title} intro={texts.intro} actions={actions}>
      {tabs.length > 0 && <Tabs label={filtersLabel} tabs={tabs} />}
      <Section>
        {result.rows.length > 0 ? children : emptyState}
        <Pagination {...result} />
      </Section>
    </Page>
  );
}
