import { feeds } from '../../erp/import/feeds';
import type { MappedColumn, SheetMapping } from '../../erp/sheets/mapping';
import { Button, ButtonLink, DescriptionList, EmptyState, Section } from '../kit/blocks';
import { Checkbox, Form } from '../kit/form';
import { Page } from '../kit/page';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts } from '../page-state';
import { useColumnLabel } from './column-labels';
import { feedLabels } from './feed-labels';
import { IMPORTS_PATH, ImportsLayout } from './imports-layout';
import { mappingTexts } from './mapping-texts';
import { importTexts } from './texts';

export const MAPPINGS_PATH = `${IMPORTS_PATH}/mappings`;

interface SavedMapping {
  key: string;
  mapping: SheetMapping;
  savedAt: Date;
}

export function MappingListPage({ mappings }: { mappings: SavedMapping[] }) {
  const texts = useTexts(importTexts);
  const labels = useTexts(feedLabels);
  const { formatInstant } = useFormats();
  const columns: Column<SavedMapping>[] = [
    {
      header: texts.fileName,
      render: ({ key }) => <a href={`${MAPPINGS_PATH}?key=${encodeURIComponent(key)}`}>{key}</a>,
    },
    {
      header: texts.fills,
      render: ({ mapping }) => mapping.targets.map(({ feed }) => labels[feed]).join(', ') || texts.ignored,
    },
    { header: texts.savedAt, render: ({ savedAt }) => formatInstant(savedAt) },
  ];
  return (
    <ImportsLayout tab="mappings">
      <Section title={texts.tabs.mappings} intro={texts.mappingsIntro}>
        {mappings.length > 0 ? (
          <Table label={texts.tabs.mappings} columns={columns} rows={mappings} />
        ) : (
          <EmptyState text={texts.noMappings}>
            <ButtonLink href={IMPORTS_PATH}>{texts.uploadTitle}</ButtonLink>
          </EmptyState>
        )}
      </Section>
    </ImportsLayout>
  );
}

export function SavedMappingPage({ saved: { key, mapping } }: { saved: SavedMapping }) {
  const texts = useTexts(importTexts);
  const formTexts = useTexts(mappingTexts);
  const labels = useTexts(feedLabels);
  const getColumnLabel = useColumnLabel();

  function describeSource(column: MappedColumn | undefined) {
    if (!column) return '';
    if ('value' in column) return texts.fixedValue(column.value);
    return column.negate ? formTexts.opposite(column.header) : column.header;
  }
  return (
    <Page title={key} intro={texts.mappingsIntro} parent={{ href: MAPPINGS_PATH, label: texts.tabs.mappings }}>
      {mapping.targets.map(({ feed, columns }) => (
        <Section title={labels[feed]}>
          <DescriptionList
            entries={feeds[feed].columns.map(({ name }) => [getColumnLabel(name), describeSource(columns[name])])}
          />
        </Section>
      ))}
      <Section title={formTexts.formatTitle} intro={mapping.partial ? formTexts.partial : undefined}>
        <DescriptionList
          entries={[
            [
              formTexts.decimalMark,
              mapping.decimalMark ? formTexts.decimalMarks[mapping.decimalMark] : formTexts.undeclared,
            ],
            [formTexts.dateOrder, mapping.dateOrder ? formTexts.dateOrders[mapping.dateOrder] : formTexts.undeclared],
            [formTexts.encoding, mapping.encoding],
            [formTexts.sheetName, mapping.sheetName],
          ]}
        />
      </Section>
      <Section title={texts.deleteTitle}>
        <Form action={`${MAPPINGS_PATH}/delete`}>
          <input type="hidden" name="key" value={key} />
          {mapping.targets.length > 0 && <Checkbox label={texts.withdrawRows} name="withdrawRows" />}
          <Button variant="danger">{texts.deleteMapping}</Button>
        </Form>
      </Section>
    </Page>
  );
}
