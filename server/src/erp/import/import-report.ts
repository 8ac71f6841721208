import { z } from 'zod';
import { describeHold, type ImportResult } from './import-result';

/** What scripts get, from `admin import --json` and over HTTP. */
export const importReport = z.object({
  status: z.enum(['published', 'held', 'refused']),
  added: z.int(),
  changed: z.int(),
  removed: z.int(),
  problems: z.array(
    z.object({ file: z.string(), row: z.int().nullable(), column: z.string().nullable(), message: z.string() }),
  ),
});
export type ImportReport = z.infer<typeof importReport>;

/** The reasons for a hold, and the number of problems that are not listed, are reported as problems too. */
export function buildImportReport(result: ImportResult): ImportReport {
  const { status, added, changed, removed } = result;
  const holds = status === 'held' ? result.holds : [];
  const problems: ImportReport['problems'] = [
    ...holds.map((hold) => ({
      file: hold.file,
      row: null,
      column: null,
      message: `The batch is held. ${describeHold(hold).en}`,
    })),
    ...result.problems.map((problem) => ({ ...problem, message: problem.message.en })),
  ];
  const unlistedCount = result.problemCount - result.problems.length;
  if (unlistedCount > 0)
    problems.push({ file: '', row: null, column: null, message: `${unlistedCount} more problems are not listed.` });
  return { status, added, changed, removed, problems };
}
