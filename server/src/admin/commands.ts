import type { Command } from 'commander';
import { registerAccountCommands } from './account-commands';
import type { AdminCli } from './admin-cli';
import { registerExportCommands } from './export-commands';
import { registerImportCommands } from './import-commands';
import { registerPostcodeCommands } from './postcode-commands';

/** A command imports what it needs inside its action, so that the command line starts quickly. */
export const commandRegistrars: ((program: Command, cli: AdminCli) => void)[] = [
  registerAccountCommands,
  registerImportCommands,
  registerExportCommands,
  registerPostcodeCommands,
];
