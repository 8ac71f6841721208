import { feeds, sheetFeedNames, type FeedColumn } from '../../erp/import/feeds';
import { listSampleValues } from '../../erp/sheets/guess-mapping';
import type { MappingTarget } from '../../erp/sheets/mapping';
import type { Sheet } from '../../erp/sheets/open-sheet';
import { Button, Hint, Section } from '../kit/blocks';
import { InputField, SelectField, type SelectOption } from '../kit/form';
import { Table, type Column } from '../kit/table';
import { useTexts } from '../page-state';
import { useColumnLabel } from './column-labels';
import { feedLabels } from './feed-labels';
import { encodeHeader } from './mapping-form';
import { mappingTexts } from './mapping-texts';

export const shortenText = (text: string, maxLength: number): string =>
  text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;

export function useFeedOptions(): SelectOption[] {
  const labels = useTexts(feedLabels);
  return sheetFeedNames
    .map((value) => ({ value, label: labels[value] }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

/** Each option shows the column's first values, so that a wrong guess stands out without opening the file. */
function listHeaderOptions(sheet: Sheet): SelectOption[] {
  return sheet.headers.filter(Boolean).map((header) => {
    const samples = [...new Set(listSampleValues(sheet, header))].slice(0, 3).join(' · ');
    return { value: encodeHeader(header), label: samples ? `${header} (${shortenText(samples, 48)})` : header };
  });
}

interface TargetProps {
  sheet: Sheet;
  target: MappingTarget;
  index: number;
  isRemovable: boolean;
  missingColumns: string[];
}

export function TargetSection({ sheet, target, index, isRemovable, missingColumns }: TargetProps) {
  const texts = useTexts(mappingTexts);
  const title = useTexts(feedLabels)[target.feed];
  const getColumnLabel = useColumnLabel();
  const headerOptions = [{ value: '', label: texts.noColumn }, ...listHeaderOptions(sheet)];
  const negatedOptions = sheet.headers
    .filter(Boolean)
    .map((header) => ({ value: encodeHeader(header, true), label: texts.opposite(header) }));

  function renderHeaderField({ name, field }: FeedColumn) {
    const mapped = target.columns[name];
    return (
      <SelectField
        label={getColumnLabel(name)}
        hideLabel
        name={`column.${index}.${name}`}
        value={mapped && 'header' in mapped ? encodeHeader(mapped.header, mapped.negate) : ''}
        options={field.kind === 'flag' ? [...headerOptions, ...negatedOptions] : headerOptions}
        error={missingColumns.includes(`${index}.${name}`) ? texts.missingColumn : undefined}
      />
    );
  }

  function renderValueField({ name }: FeedColumn) {
    const mapped = target.columns[name];
    const value = mapped && 'value' in mapped ? mapped.value : '';
    return (
      <InputField
        label={texts.fixedValueOf(getColumnLabel(name))}
        hideLabel
        name={`value.${index}.${name}`}
        value={value}
        maxLength={100}
        autocomplete="off"
      />
    );
  }

  const columns: Column<FeedColumn>[] = [
    {
      header: texts.ourColumn,
      render: ({ name, required }) => (
        <>
          <strong>{getColumnLabel(name)}</strong>
          {required && <Hint>{texts.required}</Hint>}
        </>
      ),
    },
    { header: texts.fileColumn, render: renderHeaderField },
    { header: texts.fixedValue, render: renderValueField },
  ];
  return (
    <Section
      title={title}
      actions={
        isRemovable && (
          <Button variant="danger" name="action" value={`remove.${index}`}>
            {texts.remove}
          </Button>
        )
      }
    >
      <input type="hidden" name={`shownFeed.${index}`} value={target.feed} />
      <div class="field-with-button" id={`target-${index}`}>
        <SelectField label={texts.feed} name={`feed.${index}`} value={target.feed} options={useFeedOptions()} />
        <Button>{texts.apply}</Button>
      </div>
      <div class="mapping-table">
        <Table label={title} columns={columns} rows={feeds[target.feed].columns} />
      </div>
    </Section>
  );
}
