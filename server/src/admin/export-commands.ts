import type { Command } from 'commander';
import type { AdminCli } from './admin-cli';

export function registerExportCommands(program: Command, cli: AdminCli): void {
  program
    .command('export')
    .description('write the waiting orders and new customers into a directory, once')
    .argument('<directory>')
    .action(async (directory: string) => {
      const { exportToDirectory } = await import('../erp/export/export-to-directory');
      const report = await exportToDirectory(await cli.getContext(), await cli.getCompany(), directory);
      console.log(`Exported orders: ${report.orderCount}, new customers: ${report.customerCount}`);
    });

  program
    .command('declare-restore')
    .description('tell the server that its database was rolled back, as by a disk snapshot')
    .action(async () => {
      const { declareRestore } = await import('../restore/detect-restore');
      await declareRestore(await cli.getContext());
      console.log('Devices will download afresh and offer their recent orders again.');
    });
}
