import { textStyles } from '@aco/domain/pdf/pdf-writer';
import { startTable } from '@aco/domain/pdf/table';
import { appendTotals } from '@aco/domain/pdf/totals';
import { getCommissionStatement, type CommissionFilter } from '../stats/commission-statement';
import type { ExportedFile, ExportJob } from './export-job';
import { buildAsOfBlock, buildPdf } from './pdf/page-layout';
import { getExportTranslator } from './texts';

export async function buildCommissionStatementPdf(job: ExportJob, filter: CommissionFilter): Promise<ExportedFile> {
  const t = getExportTranslator(job);
  const { account, formats } = job;
  const { agentCode, agentName, from, to, rows, totals } = await account.store.read((db) =>
    getCommissionStatement(db, filter),
  );

  const blocks = [
    { label: t('agent'), lines: [agentName, agentCode] },
    { label: t('period'), lines: [from || to ? `${formats.day(from)} – ${formats.day(to)}` : t('allTime')] },
    buildAsOfBlock(job),
  ];
  return buildPdf(
    job,
    { title: t('commissionStatement'), subject: agentName, date: account.today(), blocks },
    async (writer) => {
      const appendRow = startTable(writer, [
        { title: t('date'), width: 68 },
        { title: t('invoice'), width: 66 },
        { title: t('customer') },
        { title: t('status'), width: 64, style: textStyles.muted },
        { title: t('commissionBase'), width: 62, isFigure: true },
        { title: t('rate'), width: 44, isFigure: true, style: textStyles.muted },
        { title: t('commission'), width: 64, isFigure: true, style: textStyles.strong },
      ]);
      for (const [index, row] of rows.entries()) {
        appendRow([
          formats.day(row.docDate),
          row.docNo,
          row.customerName || { text: t('formerCustomer'), style: textStyles.muted },
          t(row.paid ? 'commissionPaid' : 'commissionUnpaid'),
          formats.amount(row.base),
          formats.percent(row.rate),
          formats.amount(row.amount),
        ]);
        await job.checkpoint(index / rows.length);
      }
      if (rows.length === 0) writer.appendNote(t('noCommissions'));
      const subtotals = [
        { label: t('commissionBase'), value: formats.money(totals.base) },
        { label: `${t('commission')} · ${t('commissionPaid')}`, value: formats.money(totals.paid) },
        { label: `${t('commission')} · ${t('commissionUnpaid')}`, value: formats.money(totals.unpaid) },
      ];
      appendTotals(writer, subtotals, { label: t('commission'), value: formats.money(totals.amount) });
    },
  );
}
