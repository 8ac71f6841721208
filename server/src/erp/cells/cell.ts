/** A number comes from a typed spreadsheet cell, so its format is never in doubt. */
export type Cell = string | number;

export const decimalMarks = ['point', 'comma'] as const;
export type DecimalMark = (typeof decimalMarks)[number];

export const dateOrders = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** Decides the cells of one column that can be read in two ways. */
export interface CellFormat {
  decimalMark?: DecimalMark;
  dateOrder?: DateOrder;
}

/** What a text means under each format, or null where it is not valid in that format. */
export type Readings<Format extends string> = Record<Format, string | null>;
