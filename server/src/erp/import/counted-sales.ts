import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { deleteRows } from '../../pull/delete-rows';
import { PROVISIONAL_SOURCE } from './connector';

/**
 * One row for each document of `lines`. A sales line has no document type, so the sign tells a credit note from an
 * invoice with its number. `digits` is the number without its year, letters and zeros in front: 6 for `FT/2027/0006`.
 */
const selectDocuments = (lines: SQL) => sql`
  select source, "date", customer_code, doc_no, left("date", 4) as "year", sum(amount) < 0 as is_credit,
    ltrim(regexp_replace(doc_no, '(?<![0-9])' || left("date", 4) || '(?![0-9])|[^0-9]', '', 'g'), '0') as digits
  from (${lines}) line group by source, "date", customer_code, doc_no`;

/**
 * A condition for the lines of `candidateLines` whose document `countedLines` also has. An ERP may spell the number
 * differently in its exports, or leave it out, so another source's similar number, or none, matches too on the
 * same day and customer.
 */
export function matchCountedSales(candidateLines: SQL, countedLines: SQL): SQL {
  const key = sql`candidate."date", candidate.customer_code, candidate.doc_no`;
  return sql`("date", customer_code, doc_no) in (
    with candidate as (${selectDocuments(candidateLines)}), counted as (${selectDocuments(countedLines)})
    select ${key} from candidate join counted using ("year", doc_no, is_credit)
    where candidate."date" = counted."date" or candidate.customer_code = counted.customer_code
    union all
    select ${key} from candidate join counted using ("date", customer_code, digits, is_credit)
    where digits <> '' and candidate.source <> counted.source
    union all
    select ${key} from candidate join counted using ("date", customer_code) where counted.doc_no = '')`;
}

/** Withdraws the provisional sales lines of the documents that another source has supplied. Returns their number. */
export async function withdrawProvisionalSales(db: Db, companyId: number): Promise<number> {
  const selectLines = (condition: SQL) =>
    sql`select * from sales_lines where company_id = ${companyId} and ${condition}`;
  const isProvisional = sql`source = ${PROVISIONAL_SOURCE}`;
  for (const condition of [isProvisional, sql`not ${isProvisional}`]) {
    if (!(await db.execute(sql`${selectLines(condition)} limit 1`)).rowCount) return 0;
  }
  const isCounted = matchCountedSales(selectLines(isProvisional), selectLines(sql`not ${isProvisional}`));
  return deleteRows(db, companyId, 'salesLines', sql`${isProvisional} and ${isCounted}`);
}
