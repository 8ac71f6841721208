import { dateOrders, decimalMarks } from '../../erp/cells/cell';
import type { BatchFile } from '../../erp/import/connector';
import type { Message } from '../../erp/import/problems';
import type { SheetMapping } from '../../erp/sheets/mapping';
import { isWorkbook, type Sheet } from '../../erp/sheets/open-sheet';
import { encodings } from '../../erp/sheets/read-csv';
import type { SheetRow } from '../../erp/sheets/sheet-row';
import { Button, Notice, Section } from '../kit/blocks';
import { Checkbox, FieldGrid, Form, SelectField } from '../kit/form';
import { Page } from '../kit/page';
import { Table, type Column } from '../kit/table';
import { usePageState, useTexts } from '../page-state';
import { IMPORTS_PATH } from './imports-layout';
import { getSourceId } from './mapping-form';
import { shortenText, TargetSection, useFeedOptions } from './mapping-target';
import { mappingTexts } from './mapping-texts';
import { importTexts } from './texts';

const SAMPLE_ROW_COUNT = 3;

/** Has either the opened `sheet`, or the `problem` that kept it from opening. */
export interface InspectedFile {
  file: BatchFile;
  sheetNames: string[];
  sheet?: Sheet;
  problem?: Message;
}

function SampleSection({ sheet }: { sheet: Sheet }) {
  const texts = useTexts(mappingTexts);
  const columns = sheet.headers
    .map((header, index): Column<SheetRow> => ({
      header,
      render: ({ cells }) => shortenText(String(cells[index] ?? ''), 40),
    }))
    .filter(({ header }) => header);
  return (
    <Section title={texts.sample}>
      <Table label={texts.sample} columns={columns} rows={sheet.sampleRows.slice(0, SAMPLE_ROW_COUNT)} scrollable />
    </Section>
  );
}

function FormatSection({ file, sheetNames, mapping }: InspectedFile & { mapping: SheetMapping }) {
  const texts = useTexts(mappingTexts);
  const undeclared = { value: '', label: texts.undeclared };
  // By default no sheet name is saved, since it may differ in each export.
  const sheetOptions = [{ value: '', label: texts.anySheet }, ...sheetNames.map((value) => ({ value, label: value }))];
  return (
    <Section title={texts.formatTitle} intro={texts.formatIntro}>
      <FieldGrid>
        {!isWorkbook(file) && (
          <SelectField
            label={texts.encoding}
            hint={texts.encodingHint}
            name="encoding"
            value={mapping.encoding}
            options={encodings.map((value) => ({ value, label: value }))}
          />
        )}
        {sheetNames.length > 1 && (
          <SelectField label={texts.sheetName} name="sheetName" value={mapping.sheetName} options={sheetOptions} />
        )}
        <SelectField
          label={texts.decimalMark}
          name="decimalMark"
          value={mapping.decimalMark}
          options={[undeclared, ...decimalMarks.map((value) => ({ value, label: texts.decimalMarks[value] }))]}
        />
        <SelectField
          label={texts.dateOrder}
          name="dateOrder"
          value={mapping.dateOrder}
          options={[undeclared, ...dateOrders.map((value) => ({ value, label: texts.dateOrders[value] }))]}
        />
      </FieldGrid>
      <Checkbox label={texts.partial} name="partial" checked={mapping.partial} />
    </Section>
  );
}

interface MappingPageProps extends InspectedFile {
  action: string;
  mapping: SheetMapping;
  missingColumns: string[];
}

export function MappingPage({ action, mapping, missingColumns, ...inspected }: MappingPageProps) {
  const texts = useTexts(mappingTexts);
  const { language } = usePageState();
  const feedOptions = useFeedOptions();
  const { file, sheet, problem } = inspected;
  return (
    <Page
      title={texts.title(file.name)}
      intro={sheet && texts.intro}
      parent={{ href: IMPORTS_PATH, label: useTexts(importTexts).title }}
    >
      {problem && <Notice tone="bad">{problem[language]}</Notice>}
      {missingColumns.length > 0 && <Notice tone="bad">{texts.errorNotice}</Notice>}
      <Form action={action}>
        {/* Enter presses a form's first button, which must not be Remove. */}
        <button name="action" value="save" hidden />
        {sheet && (
          <>
            <input type="hidden" name="shownSource" value={getSourceId(mapping)} />
            <SampleSection sheet={sheet} />
            {mapping.targets.map((target, index) => (
              <TargetSection
                sheet={sheet}
                target={target}
                index={index}
                isRemovable={mapping.targets.length > 1}
                missingColumns={missingColumns}
              />
            ))}
            <Section title={texts.addTitle} intro={texts.addIntro}>
              <div class="field-with-button">
                <SelectField label={texts.addFeed} name="addedFeed" value="price_list_rows" options={feedOptions} />
                <Button name="action" value="add" formaction={`${action}#target-${mapping.targets.length}`}>
                  {texts.add}
                </Button>
              </div>
            </Section>
          </>
        )}
        <FormatSection {...inspected} mapping={mapping} />
        <Button name="action" value="ignore">
          {texts.ignore}
        </Button>
        <div class="sticky-actions">
          <Button variant="primary" name="action" value="save">
            {texts.save}
          </Button>
        </div>
      </Form>
    </Page>
  );
}
