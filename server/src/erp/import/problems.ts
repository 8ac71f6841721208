/** Worded where it arises, in each of the office's languages, so that a connector needs no entry in a shared list. */
export interface Message {
  en: string;
  it: string;
}

export interface Problem {
  file: string;
  /** Counted from 1 as a spreadsheet shows it, header included. Null for a problem of the whole file. */
  row: number | null;
  column: string | null;
  message: Message;
}

export const MAX_LISTED_PROBLEMS = 2_000;

/** Counts every problem and keeps the first ones, so that memory does not grow with a file of bad rows. */
export class ProblemList {
  readonly listed: Problem[] = [];
  count = 0;
  refusesBatch = false;
  private readonly listedKeys = new Set<string>();

  add(problem: Problem): void {
    // A file that fills several feeds is read once for each, and would report the same row each time.
    const key = [problem.file, problem.row, problem.column, problem.message.en].join();
    if (this.listedKeys.has(key)) return;
    this.count += 1;
    if (this.listed.length >= MAX_LISTED_PROBLEMS) return;
    this.listed.push(problem);
    this.listedKeys.add(key);
  }

  /** The reason for a refusal is always listed, and first. */
  addRefusal(problem: Problem): void {
    this.count += 1;
    this.refusesBatch = true;
    this.listed.unshift(problem);
    this.listed.splice(MAX_LISTED_PROBLEMS);
  }
}

/** Aborts the stream of a file that cannot be trusted. The importer turns it into a refusal of the whole batch. */
export class BrokenFileError extends Error {
  readonly problem: Problem;

  constructor(file: string, message: Message, location: { row?: number; column?: string } = {}) {
    super(`${file}: ${message.en}`);
    this.problem = { file, row: location.row ?? null, column: location.column ?? null, message };
  }
}

/** Quotes a value from a file for a message: shortened, and without characters that PostgreSQL cannot store. */
export function quoteValue(value: string | number): string {
  const text = String(value);
  const shortened = text.length > 60 ? `${text.slice(0, 60)}…` : text;
  return `“${shortened.replace(/[\p{Cc}\p{Cs}]/gu, ' ')}”`;
}
