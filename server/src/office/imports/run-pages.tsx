import type { ImportRun } from '../../erp/import/tables';
import { Actions, Button, ButtonLink, DescriptionList, EmptyState, Notice, Section } from '../kit/blocks';
import { Form } from '../kit/form';
import { Page } from '../kit/page';
import { Pagination, type ResultPage } from '../kit/pagination';
import { useFormats, useTexts } from '../page-state';
import { IMPORTS_PATH, ImportsLayout } from './imports-layout';
import { HoldNotice, ResultSections } from './result-sections';
import { getRunPath, RunBadge, RunTable, type RunSummary } from './run-table';
import { channelLabels, importTexts } from './texts';

export function RunListPage({ rows, ...pagination }: ResultPage<RunSummary>) {
  const texts = useTexts(importTexts);
  return (
    <ImportsLayout tab="runs">
      <Section>
        {rows.length > 0 ? (
          <RunTable runs={rows} />
        ) : (
          <EmptyState text={texts.noRuns}>
            <ButtonLink href={IMPORTS_PATH}>{texts.uploadTitle}</ButtonLink>
          </EmptyState>
        )}
        <Pagination {...pagination} />
      </Section>
    </ImportsLayout>
  );
}

/** Posts to `<path>/publish` or `<path>/discard`. Without `publishLabel` the batch can only be discarded. */
export function DecisionButtons({ path, publishLabel }: { path: string; publishLabel?: string }) {
  return (
    <Actions>
      {publishLabel && (
        <Form action={`${path}/publish`}>
          <Button variant="primary">{publishLabel}</Button>
        </Form>
      )}
      <Form action={`${path}/discard`}>
        <Button>{useTexts(importTexts).discard}</Button>
      </Form>
    </Actions>
  );
}

export function RunPage({ run, page }: { run: ImportRun; page: number }) {
  const texts = useTexts(importTexts);
  const origin = [useTexts(channelLabels)[run.channel] ?? run.channel, run.actor].filter(Boolean).join(' · ');
  return (
    <Page
      title={texts.runTitle(useFormats().formatInstant(run.finishedAt))}
      parent={{ href: IMPORTS_PATH, label: texts.title }}
      actions={
        run.status === 'held' && <DecisionButtons path={getRunPath(run.id)} publishLabel={texts.publishAnyway} />
      }
    >
      {run.status === 'published' && <Notice tone="good">{texts.publishedNotice}</Notice>}
      {run.status === 'refused' && <Notice tone="bad">{texts.refusedNotice}</Notice>}
      {run.status === 'held' && <HoldNotice holds={run.holds} />}
      <Section>
        <DescriptionList
          entries={[
            [texts.status, <RunBadge run={run} />],
            [texts.channel, origin],
          ]}
        />
        <DescriptionList entries={[[texts.files, run.files.join(', ')]]} />
      </Section>
      <ResultSections result={run} isPublished={run.status === 'published'} page={page} />
    </Page>
  );
}
