import type { Day } from '@aco/domain/days';
import { canonical, sum, type Decimal } from '@aco/domain/decimal';
import type { Address } from '@aco/domain/records/customers';
import type { ErpDocument } from '@aco/domain/records/ledger';
import Big from 'big.js';
import type { DocumentContent, DocumentLine } from '../../documents/document-content';

export interface Buyer extends Address {
  name: string;
  /** Normalized. */
  vatNumber: string;
  taxCode: string;
  email?: string;
  phone?: string;
  priceList?: string;
  paymentTerms?: string;
}

export interface CustomerReference {
  buyer: Buyer;
  /** Empty until the buyer is matched, unless the file has the ERP's code. */
  customerCode: string;
  agentCode: string;
}

/** A whole document, as the connectors that read XML find it. Amounts are negative in a credit note. */
export interface SalesDocument extends CustomerReference {
  file: string;
  type: ErpDocument['type'];
  number: string;
  date: Day;
  total: Decimal;
  /** The name of the embedded PDF, if there is one. */
  pdf: string;
  content: DocumentContent;
}

export const getDocumentKey = ({ type, date, number }: Pick<SalesDocument, 'type' | 'date' | 'number'>): string =>
  [type, date.slice(0, 4), number].join(' ');

const negateMoney = (amount: Decimal) => canonical('money', Big(amount).neg());

/** A price is never negative: the quantity carries the sign of the amount. */
function signLine(line: DocumentLine, isInverted: boolean): DocumentLine {
  const amount = isInverted ? negateMoney(line.amount) : line.amount;
  if (line.qty === null) return { ...line, amount };
  const isNegative = Number(amount) === 0 ? line.qty.startsWith('-') !== isInverted : amount.startsWith('-');
  const qty = (isNegative ? '-' : '') + line.qty.replace('-', '');
  return { ...line, amount, qty, unitPrice: line.unitPrice?.replace('-', '') ?? null };
}

/** ERPs write a credit note with either sign. Its lines keep their signs relative to each other. */
export function normalizeSigns(document: SalesDocument): SalesDocument {
  const { lines, vatSummary } = document.content;
  const isInverted = (amounts: Decimal[]) => document.type === 'credit_note' && sum(amounts).gte(0);
  const areLinesInverted = isInverted(lines.map((line) => line.amount));
  const content: DocumentContent = {
    ...document.content,
    lines: lines.map((line) => signLine(line, areLinesInverted)),
    vatSummary: isInverted(vatSummary.flatMap(({ net, vat }) => [net, vat]))
      ? vatSummary.map((rate) => ({ ...rate, net: negateMoney(rate.net), vat: negateMoney(rate.vat) }))
      : vatSummary,
  };
  return { ...document, content, total: isInverted([document.total]) ? negateMoney(document.total) : document.total };
}

export const removeVat = (grossAmount: Big, vatRate: Big): Big => grossAmount.times(100).div(vatRate.abs().plus(100));
