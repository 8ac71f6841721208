import { canonical, sum } from '@aco/domain/decimal';
import type { StoredCompany } from '../../companies/tables';
import type { Instalment } from '../../documents/document-content';
import { cellMessages } from '../cells/cell-messages';
import { normalizeSigns, type Buyer, type SalesDocument } from '../sales-documents/sales-document';
import { findElement, getText, listChildren, type XmlElement } from '../xml/xml-element';
import { InvalidValueError, readCode, readDay, readOptionalDecimal } from '../xml/xml-values';
import type { ItemMatcher } from './item-matcher';
import { messages } from './messages';
import { parseOrdinaryLines, parseSimplifiedLines } from './parse-lines';

// Advances and debit notes count as invoices. The other types are self-invoices, purchases and sales of fixed assets.
const INVOICE_TYPES = ['TD01', 'TD02', 'TD03', 'TD05', 'TD06', 'TD07', 'TD09', 'TD24', 'TD25'];
const CREDIT_NOTE_TYPES = ['TD04', 'TD08'];

/** What the bodies of one file share. */
export interface InvoiceFile {
  file: string;
  company: StoredCompany;
  buyer: Buyer;
  isSimplified: boolean;
  matchItem: ItemMatcher;
}

export const findGeneralData = (body: XmlElement): XmlElement | undefined =>
  findElement(body, 'DatiGenerali', 'DatiGeneraliDocumento');

function parseType(general: XmlElement | undefined): SalesDocument['type'] {
  const typeCode = readCode(general, 'TipoDocumento');
  if (INVOICE_TYPES.includes(typeCode)) return 'invoice';
  if (CREDIT_NOTE_TYPES.includes(typeCode)) return 'credit_note';
  throw new InvalidValueError('TipoDocumento', messages.notASale(typeCode));
}

function parseInstalment(payment: XmlElement): Instalment[] {
  const amount = readOptionalDecimal(payment, 'ImportoPagamento');
  const dueDate = getText(payment, 'DataScadenzaPagamento') && readDay(payment, 'DataScadenzaPagamento');
  return amount ? [{ dueDate, amount: canonical('money', amount) }] : [];
}

/** Reads one `FatturaElettronicaBody`. Throws an `InvalidValueError` unless it is a readable sale. */
export function parseBody(
  body: XmlElement,
  { file, company, buyer, isSimplified, matchItem }: InvoiceFile,
): SalesDocument {
  const general = findGeneralData(body);
  const type = parseType(general);
  const currency = getText(general, 'Divisa') || 'EUR';
  if (currency !== company.currency)
    throw new InvalidValueError('Divisa', messages.otherCurrency(currency, company.currency));

  const { lines, vatSummary } = isSimplified ? parseSimplifiedLines(body) : parseOrdinaryLines(body, matchItem);
  const declaredTotal = readOptionalDecimal(general, 'ImportoTotaleDocumento');
  if (!declaredTotal && vatSummary.length === 0) throw new InvalidValueError('DatiRiepilogo', cellMessages.required);
  const payments = listChildren(body, 'DatiPagamento').flatMap((terms) => listChildren(terms, 'DettaglioPagamento'));
  const reasons = listChildren(general, 'Causale').map((reason) => getText(reason));

  return normalizeSigns({
    file,
    type,
    number: readCode(general, 'Numero'),
    date: readDay(general, 'Data'),
    total: canonical('money', declaredTotal ?? sum(vatSummary.flatMap(({ net, vat }) => [net, vat]))),
    buyer,
    customerCode: '',
    agentCode: '',
    pdf: '',
    content: { lines, vatSummary, instalments: payments.flatMap(parseInstalment), notes: reasons.join('\n') },
  });
}
