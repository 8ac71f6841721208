import { mkdirSync, readdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { importBatch } from '@aco/server/erp/import/import-batch';
import { beforeAll, expect, test } from 'vitest';
import { createZip } from '../../support/import-fixtures';
import { createOfficeClient } from '../../support/office-client';
import { useSharedEnvironment } from '../../support/use-shared-environment';

const getEnvironment = useSharedEnvironment({ feeds: {} });
let office: Awaited<ReturnType<typeof createOfficeClient>>;

beforeAll(async () => {
  office = await createOfficeClient(await getEnvironment().createUser('admin'));
});

/** The test's own temporary directory, which contains the data directory. */
const getRootDirectory = () => join(getEnvironment().context.dataDir, '..');

const listEscapedFiles = () =>
  readdirSync(getRootDirectory(), { recursive: true, encoding: 'utf8' }).filter(
    (path) => path.includes('escaped') && !/erp.tmp.[\w-]+.files/.test(path),
  );

// An upload is stored six levels below the root directory.
const escapingNames: Record<string, () => string> = {
  'parent segments': () => `${'../'.repeat(6)}escaped.csv`,
  backslashes: () => `${'..\\'.repeat(6)}escaped.csv`,
  'parent segments after a directory': () => `documents/${'../'.repeat(7)}escaped.pdf`,
  'an absolute path': () => join(getRootDirectory(), 'escaped.csv'),
};

test.each(Object.keys(escapingNames))('an uploaded file name with %s stays in its upload', async (description) => {
  await office.uploadFile('/office/imports/uploads', new File(['code,name\n'], escapingNames[description]()));
  expect(listEscapedFiles()).toEqual([]);
});

test.each(Object.keys(escapingNames))('a ZIP entry name with %s is refused', async (description) => {
  const zip = createZip({ [escapingNames[description]()]: 'code,name\n' });
  const page = await office.uploadFile('/office/imports/uploads', new File([zip], 'export.zip'));
  expect(page.html).toContain('unsafe');
  expect(listEscapedFiles()).toEqual([]);
});

test('an upload that uses one name as a file and as a directory is refused', async () => {
  const files = [new File(['a'], 'documents'), new File(['b'], 'documents/1.pdf')];
  expect((await office.uploadFile('/office/imports/uploads', ...files)).html).toContain('malformed');
});

test('a symbolic link in an imported directory is not followed', async () => {
  const { context, company, createDirectory } = getEnvironment();
  const [batchDirectory, outsideDirectory] = [createDirectory(), createDirectory()];
  writeFileSync(join(outsideDirectory, 'private.csv'), 'code,name\nA,Private\n');
  symlinkSync(join(outsideDirectory, 'private.csv'), join(batchDirectory, 'items.csv'));
  mkdirSync(join(batchDirectory, 'attachments'));
  symlinkSync(outsideDirectory, join(batchDirectory, 'attachments', 'A'));

  expect((await importBatch(context, company, [batchDirectory])).added).toBe(0);
});
