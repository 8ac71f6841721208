import { isDecimalKind } from '@aco/domain/decimal';
import { feeds, type FeedColumn } from '../../erp/import/feeds';
import {
  describeHold,
  type BatchHold,
  type FeedCounts,
  type ImportResult,
  type RowExample,
} from '../../erp/import/import-result';
import type { Problem } from '../../erp/import/problems';
import type { ImportRun } from '../../erp/import/tables';
import { Badge, Hint, Notice, Section } from '../kit/blocks';
import { Pagination } from '../kit/pagination';
import { Table, type Column } from '../kit/table';
import { useFormats, usePageState, useTexts } from '../page-state';
import { useColumnLabel } from './column-labels';
import { feedLabels } from './feed-labels';
import { importTexts, keywordLabels } from './texts';

const PROBLEMS_PER_PAGE = 50;
const changeTones = { added: 'good', changed: 'info', removed: 'warn' } as const;

export function HoldNotice({ holds }: { holds: BatchHold[] }) {
  const { language } = usePageState();
  const labels = useTexts(feedLabels);
  return (
    <Notice tone="warn">
      <p>{useTexts(importTexts).heldNotice}</p>
      {holds.map((hold) => (
        <p>
          <strong>{describeHold(hold, labels[hold.feed])[language]}</strong>
        </p>
      ))}
    </Notice>
  );
}

function ExampleValue({ example, column, index }: { example: RowExample; column: FeedColumn; index: number }) {
  const texts = useTexts(importTexts);
  const keywords = useTexts(keywordLabels);
  function localizeValue(stored = ''): string {
    if (isDecimalKind(column.field.kind)) return stored.replace('.', texts.decimalMark);
    const isKeyword = column.field.kind === 'flag' || column.name === 'type';
    return isKeyword ? (keywords[stored] ?? stored) : stored;
  }

  const value = localizeValue(example.values[index]);
  const previousValue = localizeValue((example.previousValues ?? example.values)[index]);
  if (previousValue === value) return <>{value}</>;
  return (
    <>
      <del>{previousValue}</del> → <strong>{value || '–'}</strong>
    </>
  );
}

function ExampleTable({ feed, examples = [] }: FeedCounts) {
  const texts = useTexts(importTexts);
  const title = texts.examples(useTexts(feedLabels)[feed]);
  const getColumnLabel = useColumnLabel();
  if (examples.length === 0) return null;
  const valueColumns = feeds[feed].columns.flatMap((column, index): Column<RowExample>[] =>
    column.name !== 'hash' && examples.some(({ values, previousValues }) => values[index] || previousValues?.[index])
      ? [{ header: getColumnLabel(column.name), render: (example) => <ExampleValue {...{ example, column, index }} /> }]
      : [],
  );
  const changeColumn: Column<RowExample> = {
    header: texts.change,
    render: ({ change }) => <Badge tone={changeTones[change]}>{texts[change]}</Badge>,
  };
  return (
    <Section title={title}>
      <Table label={title} columns={[changeColumn, ...valueColumns]} rows={examples} scrollable />
    </Section>
  );
}

function CountTable({ title, counts }: { title: string; counts: FeedCounts[] }) {
  const texts = useTexts(importTexts);
  const labels = useTexts(feedLabels);
  const { formatNumber } = useFormats();
  const countColumns = (['added', 'changed', 'removed'] as const).map((change) => ({
    header: texts[change],
    numeric: true,
    render: (row: FeedCounts) => formatNumber(row[change]),
  }));
  return (
    <Section title={title}>
      <Table
        label={title}
        columns={[{ header: texts.feed, render: (row) => labels[row.feed] }, ...countColumns]}
        rows={counts}
      />
    </Section>
  );
}

type ShownResult = Pick<ImportResult, 'feeds' | 'problems' | 'problemCount'> & Pick<ImportRun, 'status'>;

function ProblemTable({ result: { status, problems, problemCount }, page }: { result: ShownResult; page: number }) {
  const texts = useTexts(importTexts);
  const { language, formats } = usePageState();
  const columns: Column<Problem>[] = [
    { header: texts.file, render: (problem) => problem.file },
    { header: texts.row, render: (problem) => problem.row, numeric: true },
    { header: texts.column, render: (problem) => problem.column },
    { header: texts.problem, render: (problem) => <p>{problem.message[language]}</p> },
  ];
  const endIndex = page * PROBLEMS_PER_PAGE;
  return (
    <Section
      title={texts.problemCount(formats.formatNumber(problemCount))}
      intro={status === 'refused' ? undefined : texts.problemsIntro}
    >
      <Table label={texts.problems} columns={columns} rows={problems.slice(endIndex - PROBLEMS_PER_PAGE, endIndex)} />
      <Pagination page={page} hasNextPage={problems.length > endIndex} />
      {problemCount > problems.length && (
        <Hint>{texts.unlistedProblems(formats.formatNumber(problemCount - problems.length))}</Hint>
      )}
    </Section>
  );
}

/** The counts, problems and example rows of a run or a preview. `page` is the page of problems. */
export function ResultSections({
  result,
  isPublished,
  page,
}: {
  result: ShownResult;
  isPublished: boolean;
  page: number;
}) {
  const texts = useTexts(importTexts);
  return (
    <>
      {result.feeds.length > 0 && (
        <CountTable title={isPublished ? texts.changes : texts.pendingChanges} counts={result.feeds} />
      )}
      {result.problemCount > 0 && <ProblemTable result={result} page={page} />}
      {result.feeds.map((counts) => (
        <ExampleTable {...counts} />
      ))}
    </>
  );
}
