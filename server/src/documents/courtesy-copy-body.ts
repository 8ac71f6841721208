import { sum } from '@aco/domain/decimal';
import { joinParts } from '@aco/domain/pdf/page-frame';
import { textStyles, type PdfWriter } from '@aco/domain/pdf/pdf-writer';
import { startTable } from '@aco/domain/pdf/table';
import { appendTotals, type TotalLine } from '@aco/domain/pdf/totals';
import type { ErpDocument } from '@aco/domain/records/ledger';
import Big from 'big.js';
import type { Formats } from '../i18n/formats';
import type { CourtesyCopyTexts } from './courtesy-copy-texts';
import type { DocumentContent } from './document-content';

interface CourtesyCopyBody {
  document: ErpDocument;
  content: DocumentContent;
  texts: CourtesyCopyTexts;
  formats: Formats;
}

function appendLines(writer: PdfWriter, { content, texts, formats }: CourtesyCopyBody): void {
  const { formatNumber, formatPrice } = formats;
  const hasVatRates = content.lines.some((line) => line.vatRate !== null);
  const appendRow = startTable(writer, [
    { title: texts.description },
    { title: texts.quantity, width: 70, isFigure: true },
    { title: texts.price, width: 62, isFigure: true },
    { title: texts.discount, width: 58, isFigure: true, style: textStyles.muted },
    { title: hasVatRates ? texts.vat : '', width: 40, isFigure: true, style: textStyles.muted },
    { title: texts.amount, width: 72, isFigure: true, style: textStyles.strong },
  ]);
  for (const { itemCode, description, qty, unit, unitPrice, discount, vatRate, amount } of content.lines) {
    const isComment = !itemCode && qty === null && Number(amount) === 0;
    const figures = [
      qty === null ? '' : `${formatNumber(qty)} ${unit}`.trim(),
      unitPrice === null ? '' : formatPrice(unitPrice),
      discount.replace(/\d$/, '$&%'),
      vatRate === null ? '' : `${formatNumber(vatRate)}%`,
      formatPrice(amount),
    ];
    appendRow([{ text: description, note: itemCode }, ...(isComment ? [] : figures)]);
  }
}

/** The subtotals always add up to the total: what they leave unexplained is a line of its own. */
function listSubtotals({ document, content: { lines, vatSummary }, texts, formats }: CourtesyCopyBody): TotalLine[] {
  const amountsByLabel = new Map<string, Big>();
  const addAmount = (label: string, amount: Big | string) =>
    amountsByLabel.set(label, Big(amount).plus(amountsByLabel.get(label) ?? 0));
  for (const { vatRate, net, vat } of vatSummary) {
    addAmount(texts.net, net);
    addAmount(vatRate === null ? texts.vat : `${texts.vat} ${formats.formatNumber(vatRate)}%`, vat);
  }
  if (vatSummary.length === 0) for (const { amount } of lines) addAmount(texts.lineTotal, amount);

  const remainder = Big(document.total).minus(sum([...amountsByLabel.values()]));
  if (amountsByLabel.size > 0 && !remainder.eq(0)) {
    addAmount(vatSummary.length > 0 ? texts.adjustments : texts.unlistedAmount, remainder);
  }
  return [...amountsByLabel].map(([label, amount]) => ({ label, value: formats.formatMoney(amount.toFixed(2)) }));
}

export function appendCourtesyCopyBody(writer: PdfWriter, body: CourtesyCopyBody): void {
  const { document, content, texts, formats } = body;
  if (content.lines.length > 0) appendLines(writer, body);
  else writer.appendParagraph(texts.noLines, textStyles.muted);
  appendTotals(writer, listSubtotals(body), { label: texts.total, value: formats.formatMoney(document.total) });

  if (content.instalments.length > 0) writer.appendHeading(texts.instalments);
  for (const { dueDate, amount } of content.instalments) {
    writer.appendParagraph(joinParts([formats.formatDay(dueDate), formats.formatMoney(amount)]), textStyles.body);
  }
  if (content.notes) {
    writer.appendHeading(texts.notes);
    writer.appendParagraph(content.notes, textStyles.body);
  }
}
