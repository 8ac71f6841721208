import { sum } from '@aco/domain/decimal';
import type { ErpDocument } from '@aco/domain/records/ledger';
import { and, eq, like, ne } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { documents, items, salesLines } from '../db/tables';
import type { DocumentContent } from './document-content';
import { documentDetails, type DocumentDetail } from './tables';

export async function findDocumentDetail(
  db: Db,
  companyId: number,
  document: ErpDocument,
): Promise<DocumentDetail | undefined> {
  const [detail] = await db
    .select()
    .from(documentDetails)
    .where(
      and(
        eq(documentDetails.companyId, companyId),
        eq(documentDetails.date, document.date),
        eq(documentDetails.type, document.type),
        eq(documentDetails.number, document.number),
        eq(documentDetails.total, document.total),
      ),
    );
  return detail;
}

async function readSalesLines(db: Db, companyId: number, { type, date, number, customerCode }: ErpDocument) {
  if (type === 'delivery_note') return [];
  const yearPattern = `${date.slice(0, 4)}%`;
  const rows = await db
    .select({ line: salesLines, name: items.name, unit: items.unit })
    .from(salesLines)
    .leftJoin(items, and(eq(items.companyId, companyId), eq(items.code, salesLines.itemCode)))
    .where(
      and(
        eq(salesLines.companyId, companyId),
        like(salesLines.date, yearPattern),
        eq(salesLines.customerCode, customerCode),
        eq(salesLines.docNo, number),
      ),
    )
    .orderBy(salesLines.date, salesLines.itemCode);

  // A sales line has no document type, so where an invoice and a credit note share a number, only the date tells.
  const sharesNumber = and(
    eq(documents.companyId, companyId),
    eq(documents.customerCode, customerCode),
    like(documents.date, yearPattern),
    eq(documents.number, number),
    ne(documents.type, 'delivery_note'),
    ne(documents.type, type),
  );
  const [other] = await db.select({ date: documents.date }).from(documents).where(sharesNumber);
  const ownRows = other ? rows.filter(({ line }) => line.date === date && line.date !== other.date) : rows;
  const isPositive = sum(ownRows.map(({ line }) => line.amount)).gt(0);
  return type === 'credit_note' && isPositive ? [] : ownRows;
}

/** Rebuilds the content of a document that has no stored detail from its sales lines, if it has any. */
export async function readContentFromSales(db: Db, companyId: number, document: ErpDocument): Promise<DocumentContent> {
  const rows = await readSalesLines(db, companyId, document);
  const lines = rows.map(({ line, name, unit }) => ({
    ...line,
    description: name ?? '',
    unit: unit ?? '',
    vatRate: null,
  }));
  return { lines, vatSummary: [], instalments: [], notes: '' };
}
