import type { Day } from '@aco/domain/days';

/** Every count is exact. An omitted row count follows from `itemCount` and `customerCount`. */
export interface DemoSize {
  itemCount: number;
  customerCount: number;
  priceRowCount?: number;
  stockRowCount?: number;
  salesLineCount?: number;
  /** Pictures, attachments and document PDFs. */
  includeMedia: boolean;
  /** Technical sheets: four rows an item. */
  includeItemSpecs: boolean;
  /** Documents, receivables and commissions. */
  includeLedger: boolean;
}

export interface DemoOptions extends DemoSize {
  seed: number;
  today: Day;
}

export const defaultOptions = {
  seed: 1,
  itemCount: 2000,
  customerCount: 200,
  includeMedia: true,
  includeItemSpecs: true,
  includeLedger: true,
} satisfies Partial<DemoOptions>;

/** The size of part `index` when `total` is divided as evenly as possible into `partCount` parts. */
export const getPartSize = (total: number, partCount: number, index: number): number =>
  Math.floor(total / partCount) + Number(index < total % partCount);
