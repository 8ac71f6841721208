import { daysBetween, type Day } from '@aco/domain/days';
import type { Decimal } from '@aco/domain/decimal';
import { balanceOf, isOverdue, outstanding } from '@aco/domain/receivables';
import type { Receivable } from '@aco/domain/records/ledger';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { receivables } from '../db/tables';
import { isOpenReceivable } from './open-receivables';

export interface StatementRow extends Receivable {
  outstanding: Decimal;
  /** 0 unless the receivable is overdue. */
  overdueDays: number;
}

export interface Statement {
  /** The open receivables, by due date. */
  rows: StatementRow[];
  balance: Decimal;
  overdueAmount: Decimal;
  hasOverdue: boolean;
}

export async function readStatement(db: Db, customerCode: string, today: Day): Promise<Statement> {
  const openReceivables = await db
    .select()
    .from(receivables)
    .where(and(eq(receivables.customerCode, customerCode), isOpenReceivable))
    .orderBy(receivables.dueDate, receivables.docDate, receivables.docNo);
  const rows = openReceivables.map((receivable) => ({
    ...receivable,
    outstanding: outstanding(receivable),
    overdueDays: isOverdue(receivable, today) ? daysBetween(receivable.dueDate, today) : 0,
  }));
  const overdueRows = rows.filter(({ overdueDays }) => overdueDays > 0);
  return { rows, balance: balanceOf(rows), overdueAmount: balanceOf(overdueRows), hasOverdue: overdueRows.length > 0 };
}

export const getStatementRowKey = ({ docDate, dueDate, docNo }: StatementRow): string =>
  `${docDate} ${dueDate} ${docNo}`;
