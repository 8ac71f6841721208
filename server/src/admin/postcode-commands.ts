import type { Command } from 'commander';
import type { AdminCli } from './admin-cli';

export function registerPostcodeCommands(program: Command, cli: AdminCli): void {
  program
    .command('load-postcodes')
    .description('load a GeoNames postal code file, and place the customers of every company again')
    .argument('<file>')
    .action(async (path: string) => {
      const { describeSkippedLines, loadPostcodes } = await import('../geo/load-postcodes');
      const report = await loadPostcodes(await cli.getContext(), path);
      console.log(
        `Loaded postcodes: ${report.rowCount} (${report.countries.join(', ')}). ${describeSkippedLines(report)}`,
      );
    });
}
