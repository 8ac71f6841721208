import type { ImportResult } from '../../erp/import/import-result';
import { Hint, Notice, Section } from '../kit/blocks';
import { Page } from '../kit/page';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts } from '../page-state';
import { feedLabels } from './feed-labels';
import { IMPORTS_PATH } from './imports-layout';
import { HoldNotice, ResultSections } from './result-sections';
import { DecisionButtons } from './run-pages';
import { importTexts } from './texts';
import type { Upload, UploadedSheet } from './uploads';

export const getUploadPath = (upload: Upload): string => `${IMPORTS_PATH}/uploads/${upload.id}`;

export const getMappingPath = (upload: Upload, fileIndex: number): string =>
  `${getUploadPath(upload)}/files/${fileIndex}`;

interface UploadPageProps {
  upload: Upload;
  sheets: UploadedSheet[];
  preview: ImportResult;
  page: number;
}

export function UploadPage({ upload, sheets, preview, page }: UploadPageProps) {
  const texts = useTexts(importTexts);
  const labels = useTexts(feedLabels);
  const { formatNumber } = useFormats();
  const publishLabel = { published: texts.publish, held: texts.publishAnyway, refused: undefined }[preview.status];
  const columns: Column<UploadedSheet>[] = [
    { header: texts.file, render: ({ name }) => name },
    {
      header: texts.fills,
      render: ({ feeds }) => [...new Set(feeds)].map((feed) => labels[feed]).join(', ') || texts.ignored,
    },
    { header: texts.mapping, render: ({ index }) => <a href={getMappingPath(upload, index)}>{texts.editMapping}</a> },
  ];
  return (
    <Page
      title={texts.previewTitle}
      intro={upload.mappings.size > 0 ? `${texts.previewIntro} ${texts.savesMappings}` : texts.previewIntro}
      parent={{ href: IMPORTS_PATH, label: texts.title }}
      actions={<DecisionButtons path={getUploadPath(upload)} publishLabel={publishLabel} />}
    >
      {preview.status === 'refused' && <Notice tone="bad">{texts.refusedNotice}</Notice>}
      {preview.status === 'held' && <HoldNotice holds={preview.holds} />}
      <Section title={texts.files}>
        {sheets.length > 0 && <Table label={texts.files} columns={columns} rows={sheets} />}
        {upload.otherFileCount > 0 && <Hint>{texts.otherFiles(formatNumber(upload.otherFileCount))}</Hint>}
      </Section>
      <ResultSections result={preview} isPublished={false} page={page} />
    </Page>
  );
}
