import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { from as copyFrom } from 'pg-copy-streams';
import type { Connection, Db } from '../../db/connect';
import type { DocumentDetail } from '../../documents/tables';
import { encodeCopyValue } from './copy-part';

const COLUMNS = 'company_id, "date", "type", number, total, pdf, content';

export async function stageDocumentDetails(
  connection: Connection,
  companyId: number,
  details: DocumentDetail[],
): Promise<void> {
  await connection.execute(sql`create temporary table if not exists staged_details (like document_details)`);
  const lines = details.map(({ date, type, number, total, pdf, content }) => {
    const values = [date, type, number, total, pdf, JSON.stringify(content)];
    return `${companyId}\t${values.map(encodeCopyValue).join('\t')}\n`;
  });
  await pipeline([lines.join('')], connection.$client.query(copyFrom(`copy staged_details (${COLUMNS}) from stdin`)));
}

export async function publishDocumentDetails(db: Db): Promise<void> {
  // Two connectors of one batch may both have read a document.
  await db.execute(sql`
    insert into document_details as stored (${sql.raw(COLUMNS)})
    select distinct on ("date", "type", number) ${sql.raw(COLUMNS)} from staged_details
    order by "date", "type", number, pdf desc
    on conflict (company_id, "date", "type", number)
    do update set total = excluded.total, pdf = excluded.pdf, content = excluded.content
    where (stored.total, stored.pdf, stored.content::text) <> (excluded.total, excluded.pdf, excluded.content::text)`);
}
