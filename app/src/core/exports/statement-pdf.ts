import { textStyles } from '@aco/domain/pdf/pdf-writer';
import { startTable, type TableCell } from '@aco/domain/pdf/table';
import { appendTotals } from '@aco/domain/pdf/totals';
import { findCustomer } from '../customers/find-customer';
import { readStatement, type StatementRow } from '../documents/statement';
import type { ExportedFile, ExportJob } from './export-job';
import { buildAsOfBlock, buildPdf, describeCustomer } from './pdf/page-layout';
import { getExportTranslator } from './texts';

export async function buildStatementPdf(job: ExportJob, customerCode: string): Promise<ExportedFile> {
  const t = getExportTranslator(job);
  const { account, formats } = job;
  const today = account.today();
  const { customer, statement } = await account.store.read(async (db) => ({
    customer: await findCustomer(db, customerCode),
    statement: await readStatement(db, customerCode, today),
  }));
  if (!customer) throw new Error(`No customer has customerCode "${customerCode}"`);

  function describeStatus({ overdueDays, outstanding }: StatementRow): TableCell {
    if (overdueDays > 0)
      return { text: t('overdueDays', { count: overdueDays }), style: { ...textStyles.body, color: 'bad' } };
    return outstanding.startsWith('-') ? t('credit') : '';
  }

  const blocks = [
    { label: t('customer'), lines: describeCustomer(job, customer) },
    { label: t('paymentTerms'), lines: [customer.paymentTerms] },
    buildAsOfBlock(job),
  ];
  return buildPdf(job, { title: t('statement'), subject: customer.name, date: today, blocks }, async (writer) => {
    const appendRow = startTable(writer, [
      { title: t('document') },
      { title: t('dueDate'), width: 68 },
      { title: t('status'), width: 106, style: textStyles.muted },
      { title: t('amount'), width: 64, isFigure: true },
      { title: t('paid'), width: 60, isFigure: true, style: textStyles.muted },
      { title: t('outstanding'), width: 68, isFigure: true, style: textStyles.strong },
    ]);
    for (const [index, row] of statement.rows.entries()) {
      const amounts = [row.amount, row.paid, row.outstanding].map(formats.amount);
      const documentCell = { text: row.docNo, note: formats.day(row.docDate) };
      appendRow([documentCell, formats.day(row.dueDate), describeStatus(row), ...amounts]);
      await job.checkpoint(index / statement.rows.length);
    }
    if (statement.rows.length === 0) writer.appendNote(t('nothingOpen'));
    appendTotals(writer, [{ label: t('overdue'), value: formats.money(statement.overdueAmount) }], {
      label: t('balance'),
      value: formats.money(statement.balance),
    });
  });
}
