import type { Day } from '@aco/domain/days';
import { canonical, sum, type Decimal } from '@aco/domain/decimal';
import { totalsOf } from '@aco/domain/order-totals';
import { normalizeVatNumber } from '@aco/domain/vat-number';
import type { DocumentLine, VatSummaryLine } from '../../../documents/document-content';
import { cellMessages } from '../../cells/cell-messages';
import { parseCountry } from '../../cells/vocabularies';
import { normalizeSigns, type CustomerReference, type SalesDocument } from '../../sales-documents/sales-document';
import { findElement, getText, listChildren, type XmlElement } from '../../xml/xml-element';
import { InvalidValueError, readCode, readDay, readOptionalCode, readOptionalDecimal } from '../../xml/xml-values';
import { parseRows } from './parse-rows';

interface Payment {
  dueDate: Day;
  amount: Decimal;
  isPaid: boolean;
}

export interface EasyfattDocument extends SalesDocument {
  payments: Payment[];
  /** One for each line of `content`. */
  commissionRates: (Decimal | null)[];
}

/** Returns the code of the agent that Easyfatt calls `name`, or ''. */
export type AgentMatcher = (name: string) => string;

/** `Numbering` is the series, such as `/A`. */
export const getDocumentNumber = (element: XmlElement): string =>
  getText(element, 'Number') + getText(element, 'Numbering');

export function parseCustomer(element: XmlElement, matchAgent: AgentMatcher): CustomerReference {
  const country = getText(element, 'CustomerCountry');
  const customerCode = readOptionalCode(element, 'CustomerCode');
  const buyer = {
    name: getText(element, 'CustomerName'),
    vatNumber: normalizeVatNumber(getText(element, 'CustomerVatCode'), parseCountry(country) ?? 'IT'),
    taxCode: getText(element, 'CustomerFiscalCode').toUpperCase(),
    address: getText(element, 'CustomerAddress'),
    postcode: getText(element, 'CustomerPostcode'),
    city: getText(element, 'CustomerCity'),
    province: getText(element, 'CustomerProvince'),
    country,
    email: getText(element, 'CustomerEmail'),
    phone: getText(element, 'CustomerTel') || getText(element, 'CustomerCellPhone'),
    priceList: getText(element, 'PriceList'),
    paymentTerms: getText(element, 'PaymentName'),
  };
  if (!customerCode && !buyer.name) throw new InvalidValueError('CustomerName', cellMessages.required);
  return { customerCode, buyer, agentCode: matchAgent(getText(element, 'SalesAgent')) };
}

function readVatSummary(element: XmlElement, lines: DocumentLine[]): VatSummaryLine[] {
  const net = readOptionalDecimal(element, 'TotalWithoutTax');
  if (!net) return totalsOf(lines.map((line) => ({ vatRate: line.vatRate ?? '0', net: line.amount }))).byRate;
  const vat = readOptionalDecimal(element, 'VatAmount') ?? '0';
  return [{ vatRate: null, net: canonical('money', net), vat: canonical('money', vat) }];
}

const parsePayment = (payment: XmlElement, documentDate: Day): Payment => ({
  dueDate: getText(payment, 'Date') ? readDay(payment, 'Date') : documentDate,
  amount: canonical('money', readOptionalDecimal(payment, 'Amount') ?? '0'),
  isPaid: getText(payment, 'Paid') === 'true',
});

/** Throws an `InvalidValueError` if a value of the `Document` element cannot be read. */
export function parseDocument(
  element: XmlElement,
  { file, type }: Pick<SalesDocument, 'file' | 'type'>,
  matchAgent: AgentMatcher,
): EasyfattDocument {
  const date = readDay(element, 'Date');
  const rows = parseRows(element);
  const lines = rows.map((row) => row.line);
  const vatSummary = readVatSummary(element, lines);
  const payments = listChildren(findElement(element, 'Payments'), 'Payment').map((payment) =>
    parsePayment(payment, date),
  );
  const total = readOptionalDecimal(element, 'Total') ?? sum(vatSummary.flatMap(({ net, vat }) => [net, vat]));
  const document = normalizeSigns({
    ...parseCustomer(element, matchAgent),
    file,
    type,
    date,
    number: readCode(element, 'Number') + readOptionalCode(element, 'Numbering'),
    total: canonical('money', total),
    pdf: '',
    content: { lines, vatSummary, instalments: payments, notes: getText(element, 'FootNotes') },
  });
  return { ...document, payments, commissionRates: rows.map((row) => row.commissionRate) };
}
