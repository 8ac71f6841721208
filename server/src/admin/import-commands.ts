import { once } from 'node:events';
import { Argument, Option, type Command } from 'commander';
import { dateOrders, decimalMarks } from '../erp/cells/cell';
import type { DumpName } from '../erp/dump-feed';
import { sheetFeedNames } from '../erp/import/feeds';
import { buildImportReport, type ImportReport } from '../erp/import/import-report';
import type { SheetFormat } from '../erp/sheets/mapping';
import { encodings } from '../erp/sheets/read-csv';
import type { AdminCli } from './admin-cli';

interface ImportFlags extends SheetFormat {
  dryRun?: boolean;
  partial?: boolean;
  confirm?: boolean;
  json?: boolean;
}

function formatReport({ status, added, changed, removed, problems }: ImportReport, dryRun = false): string {
  const counts = `${added} added, ${changed} changed, ${removed} withdrawn`;
  const summaries = {
    published: dryRun ? `Dry run, nothing was changed. Publishing would give: ${counts}.` : `Published: ${counts}.`,
    held: `Held, nothing was changed. Publishing with --confirm would give: ${counts}.`,
    refused: 'Refused, nothing was changed.',
  };
  const problemLines = problems.map(({ file, row, column, message }) => {
    const location = [file, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ');
    return location ? `${location}: ${message}` : message;
  });
  return [...problemLines, summaries[status]].join('\n');
}

export function registerImportCommands(program: Command, cli: AdminCli): void {
  program
    .command('import')
    .description("import the ERP's files, directories or ZIPs as one batch")
    .argument('<paths...>')
    .option('--dry-run', 'report what would happen, and change nothing')
    .option('--partial', 'withdraw nothing')
    .option('--confirm', 'publish a batch that would otherwise be held')
    .option('--json', 'print the result as JSON')
    .addOption(new Option('--encoding <name>', 'the text encoding of CSV files (default: utf-8)').choices(encodings))
    .addOption(
      new Option('--decimal-mark <mark>', 'how to read a column with only numbers like 1.234').choices(decimalMarks),
    )
    .addOption(
      new Option('--date-order <order>', 'how to read a column with only dates like 03/04/2027').choices(dateOrders),
    )
    .action(async (paths: string[], { dryRun, partial, confirm, json, ...format }: ImportFlags) => {
      const { importBatch } = await import('../erp/import/import-batch');
      const result = await importBatch(await cli.getContext(), await cli.getCompany(), paths, {
        dryRun,
        partial,
        confirm,
        format,
      });
      const report = buildImportReport(result);
      console.log(json ? JSON.stringify(report) : formatReport(report, dryRun));
      if (report.problems.length > 0) process.exitCode = 1;
    });

  program
    .command('dump')
    .description('print a stored feed as CSV')
    .addArgument(new Argument('<feed>').choices([...sheetFeedNames, 'pins']))
    .action(async (feed: DumpName) => {
      const { dumpFeed } = await import('../erp/dump-feed');
      const { stdout } = process;
      // A reader such as `head` closes the pipe once it has enough.
      stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));
      const { db } = await cli.getContext();
      await dumpFeed(db, (await cli.getCompany()).id, feed, (text) => stdout.write(text) || once(stdout, 'drain'));
    });
}
