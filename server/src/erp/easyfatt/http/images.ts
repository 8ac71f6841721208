import { limits } from '@aco/domain/limits';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../../context';
import type { Db } from '../../../db/connect';
import type { ErpCaller } from '../../http/require-api-key';
import type { BatchFile } from '../../import/connector';
import { runImport } from '../../import/run-import';
import { readXmlRecords } from '../../xml/read-xml-records';
import { getText } from '../../xml/xml-element';
import { createFileSource } from '../../xml/xml-source';
import { isDeletedProduct } from '../import/read-catalog';
import { easyfattImageNames } from '../tables';

const GROUP_SIZE = 5_000;

/** File names on Windows ignore case. */
const normalizeFileName = (name: string) =>
  name
    .replace(/\p{Cc}/gu, '')
    .trim()
    .normalize()
    .toLowerCase()
    .slice(0, limits.nameLength);

/** Records which picture each product of the published `catalog` names. */
export async function saveImageNames(db: Db, companyId: number, catalog: BatchFile): Promise<void> {
  const fileNamesByCode = new Map<string, string>();
  async function flushGroup(): Promise<void> {
    if (fileNamesByCode.size === 0) return;
    await db
      .insert(easyfattImageNames)
      .values([...fileNamesByCode].map(([itemCode, fileName]) => ({ companyId, itemCode, fileName })))
      .onConflictDoUpdate({
        target: [easyfattImageNames.companyId, easyfattImageNames.itemCode],
        set: { fileName: sql`excluded.file_name` },
        setWhere: sql`${easyfattImageNames.fileName} <> excluded.file_name`,
      });
    fileNamesByCode.clear();
  }

  for await (const product of readXmlRecords(createFileSource(catalog), ['Product'])) {
    const code = getText(product.element, 'Code');
    if (!code || code.length > limits.codeLength || isDeletedProduct(product)) continue;
    fileNamesByCode.set(code, normalizeFileName(getText(product.element, 'ImageFileName')));
    if (fileNamesByCode.size === GROUP_SIZE) await flushGroup();
  }
  await flushGroup();
}

/**
 * Makes `image` the picture of each item that names it, and returns the reason if that fails. No item names a product's
 * further pictures, which Easyfatt sends too.
 */
export async function importImage(context: Context, { company }: ErpCaller, image: BatchFile): Promise<string | null> {
  const fileName = normalizeFileName(image.name);
  const rows = await context.db
    .select()
    .from(easyfattImageNames)
    .where(and(eq(easyfattImageNames.companyId, company.id), eq(easyfattImageNames.fileName, fileName)));
  if (!fileName || rows.length === 0) return null;

  const entries = rows.map(({ itemCode }) => ({
    kind: 'image' as const,
    file: fileName,
    content: image.path,
    itemCode,
  }));
  const [problem] = (await runImport(context, company, entries, { skipLog: true })).problems;
  return problem ? `${image.name}: ${problem.message.it}` : null;
}
