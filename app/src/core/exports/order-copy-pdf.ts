import { contentArea, textStyles, type PdfWriter } from '@aco/domain/pdf/pdf-writer';
import { startTable } from '@aco/domain/pdf/table';
import { appendTotals } from '@aco/domain/pdf/totals';
import { formatAddress } from '@aco/domain/contact-links';
import { lineTotal, orderTotals } from '@aco/domain/order-totals';
import { findCustomer } from '../customers/find-customer';
import type { OrderDetail } from '../orders/find-order';
import type { ExportedFile, ExportJob } from './export-job';
import { buildPdf, describeCustomer, type PdfHeader } from './pdf/page-layout';
import { drawSignature } from './pdf/signature';
import { getExportTranslator } from './texts';

/** The fields of an order or draft that the buyer may see: no holds and no exception reason. */
export type OrderCopy = Pick<
  OrderDetail,
  | 'status'
  | 'number'
  | 'date'
  | 'customerCode'
  | 'newCustomerId'
  | 'customerName'
  | 'createdByName'
  | 'shipTo'
  | 'deliveryDate'
  | 'reference'
  | 'notes'
  | 'signature'
  | 'lines'
>;

const SIGNATURE_SIZE = { width: 200, height: 56 };

async function buildHeader(job: ExportJob, order: OrderCopy): Promise<PdfHeader> {
  const t = getExportTranslator(job);
  const { shipTo, deliveryDate, reference, createdByName } = order;
  const customer = await job.account.store.read((db) => findCustomer(db, order.customerCode || order.newCustomerId));
  const details = [
    deliveryDate && t('deliveryDate', { day: job.formats.day(deliveryDate) }),
    reference && t('reference', { reference }),
    customer?.paymentTerms ?? '',
    createdByName && t('takenBy', { name: createdByName }),
  ];
  return {
    title: order.status === 'draft' ? t('draftOrder') : t('order', { number: order.number }),
    subject: order.customerName,
    date: order.date,
    blocks: [
      { label: t('customer'), lines: customer ? describeCustomer(job, customer) : [order.customerName] },
      {
        label: t('shipTo'),
        lines: shipTo ? [shipTo.name, formatAddress(shipTo, job.account.profile().company.country)] : [],
      },
      { label: t('details'), lines: details },
    ],
  };
}

async function appendLines(writer: PdfWriter, job: ExportJob, { lines }: OrderCopy) {
  const t = getExportTranslator(job);
  const { formats } = job;
  const appendRow = startTable(writer, [
    { title: t('code'), width: 66, style: textStyles.muted },
    { title: t('item') },
    { title: t('qty'), width: 58, isFigure: true },
    { title: t('unitPrice'), width: 60, isFigure: true },
    { title: t('discount'), width: 58, isFigure: true },
    { title: t('vat'), width: 34, isFigure: true, style: textStyles.muted },
    { title: t('amount'), width: 66, isFigure: true, style: textStyles.strong },
  ]);
  for (const [index, line] of lines.entries()) {
    appendRow([
      line.itemCode,
      { text: line.name, note: line.note },
      job.formats.unitQuantity(line.qty, line.unit),
      line.kind === 'free' ? t('freeGoods') : formats.priceAmount(line.unitPrice),
      formats.discount(line.discount),
      formats.percent(line.vatRate),
      formats.amount(lineTotal(line)),
    ]);
    await job.checkpoint(index / lines.length);
  }

  const totals = orderTotals(lines);
  const vatSummary = totals.byRate.map(({ vatRate, net, vat }) => ({
    label: t('vatOnAmount', { rate: formats.percent(vatRate), amount: formats.money(net) }),
    value: formats.money(vat),
  }));
  appendTotals(writer, [{ label: t('net'), value: formats.money(totals.net) }, ...vatSummary], {
    label: t('total'),
    value: formats.money(totals.gross),
  });
}

/** Without `pathData` it leaves a line to sign on paper. */
function appendSignature(writer: PdfWriter, label: string, pathData: string) {
  writer.y += 12;
  writer.ensureSpace(SIGNATURE_SIZE.height + 20);
  const box = { ...SIGNATURE_SIZE, x: contentArea.right - SIGNATURE_SIZE.width, y: writer.y };
  const ruleY = box.y + box.height + 4;
  writer.drawRule({ ...box, y: ruleY }, 'edge');
  writer.drawLine(label, { ...box, y: ruleY + 3 }, textStyles.note);
  drawSignature(writer, pathData, box);
}

export async function buildOrderCopyPdf(job: ExportJob, order: OrderCopy): Promise<ExportedFile> {
  const t = getExportTranslator(job);
  return buildPdf(job, await buildHeader(job, order), async (writer) => {
    await appendLines(writer, job, order);
    if (order.notes) {
      writer.appendHeading(t('notes'));
      writer.appendParagraph(order.notes, textStyles.body);
    }
    if (order.status === 'rejected') writer.appendNote(t('rejectedOrder'));
    else if (order.status !== 'accepted')
      writer.appendNote(t('unconfirmedOrder', { company: job.account.profile().company.name }));
    appendSignature(writer, t('signature'), order.signature);
  });
}
