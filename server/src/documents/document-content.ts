import type { Day } from '@aco/domain/days';
import type { Decimal } from '@aco/domain/decimal';

export interface DocumentLine {
  itemCode: string;
  description: string;
  qty: Decimal | null;
  unit: string;
  unitPrice: Decimal | null;
  discount: string;
  vatRate: Decimal | null;
  /** Net of discounts and VAT. */
  amount: Decimal;
}

export interface VatSummaryLine {
  /** Null if the amounts are not given by rate. */
  vatRate: Decimal | null;
  net: Decimal;
  vat: Decimal;
}

export interface Instalment {
  dueDate: Day;
  amount: Decimal;
}

/** What a courtesy copy prints besides the document's own fields. */
export interface DocumentContent {
  lines: DocumentLine[];
  vatSummary: VatSummaryLine[];
  instalments: Instalment[];
  notes: string;
}
