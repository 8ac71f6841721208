import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { sumCounts } from '../../erp/import/import-result';
import { importRuns, type ImportRun } from '../../erp/import/tables';
import { Badge, Hint } from '../kit/blocks';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts, type Tone } from '../page-state';
import { IMPORTS_PATH } from './imports-layout';
import { channelLabels, importTexts } from './texts';

export type RunSummary = Omit<ImportRun, 'problems'>;

const MAX_SHOWN_FILES = 3;

export const getRunPath = (runId: string): string => `${IMPORTS_PATH}/runs/${runId}`;

export function selectRunSummaries(db: Db, companyId: number, channel?: string) {
  const { problems, ...columns } = getTableColumns(importRuns);
  return db
    .select(columns)
    .from(importRuns)
    .where(and(eq(importRuns.companyId, companyId), channel ? eq(importRuns.channel, channel) : undefined))
    .orderBy(desc(importRuns.sequence));
}

const tones: Partial<Record<ImportRun['status'], Tone>> = { published: 'good', held: 'warn', refused: 'bad' };

export function RunBadge({ run }: { run: RunSummary }) {
  const texts = useTexts(importTexts);
  if (run.status === 'published' && run.problemCount > 0)
    return <Badge tone="warn">{texts.publishedWithProblems}</Badge>;
  return <Badge tone={tones[run.status] ?? 'neutral'}>{texts.statuses[run.status]}</Badge>;
}

const summarizeFiles = (files: string[]) =>
  files.slice(0, MAX_SHOWN_FILES).join(', ') +
  (files.length > MAX_SHOWN_FILES ? ` +${files.length - MAX_SHOWN_FILES}` : '');

export function RunTable({ runs }: { runs: RunSummary[] }) {
  const texts = useTexts(importTexts);
  const channels = useTexts(channelLabels);
  const { formatInstant, formatNumber } = useFormats();
  const columns: Column<RunSummary>[] = [
    {
      header: texts.time,
      render: (run) => (
        <>
          <a href={getRunPath(run.id)}>{formatInstant(run.finishedAt)}</a>
          <Hint>{summarizeFiles(run.files)}</Hint>
        </>
      ),
    },
    { header: texts.channel, render: (run) => channels[run.channel] ?? run.channel },
    { header: texts.status, render: (run) => <RunBadge run={run} /> },
    ...(['added', 'changed', 'removed'] as const).map((change) => ({
      header: texts[change],
      numeric: true,
      render: (run: RunSummary) => run.status === 'published' && formatNumber(sumCounts(run.feeds)[change]),
    })),
    { header: texts.problems, numeric: true, render: (run) => run.problemCount > 0 && formatNumber(run.problemCount) },
  ];
  return <Table label={texts.tabs.runs} columns={columns} rows={runs} />;
}
