import { foldText } from '@aco/domain/fold-text';
import type { Cell } from '../cells/cell';

export interface SheetRow {
  number: number;
  cells: Cell[];
  /** Set for a CSV row with a misplaced quote: the number of lines that were parsed as this one row. */
  badLineCount?: number;
  /** A CSV row that ends with the file instead of a line end. */
  isUnterminated?: boolean;
}

/** A header or file name without regard to case, accents, spacing and punctuation. */
export const foldName = (name: Cell): string => foldText(String(name).slice(0, 200)).replaceAll(' ', '');

/** DOS programs end a text file with this character. */
const END_OF_FILE = '\x1a';

export const isBlank = (cell: Cell | undefined): boolean =>
  cell === undefined || cell === END_OF_FILE || (typeof cell === 'string' && cell.trim() === '');
