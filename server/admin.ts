import { Command } from 'commander';
import { config } from 'dotenv';
import type { AdminCli } from './src/admin/admin-cli';
import { commandRegistrars } from './src/admin/commands';
import type { Context } from './src/context';
import { exitWithError } from './src/input-error';
import { parseSettings } from './src/settings';

config({ quiet: true });

const program = new Command('admin')
  .description('The command line of Agent Catalog Order')
  .option('--company <code>', 'the company to act on, if there are several')
  .configureHelp({ showGlobalOptions: true });

async function openContext(): Promise<Context> {
  const settings = parseSettings(process.env);
  const { createContext } = await import('./src/adapters/create-context');
  const { createLogger } = await import('./src/create-logger');
  // Standard output carries the command's result. Commands only queue mail; the server sends it.
  return createContext(settings, createLogger('warn', process.stderr), null);
}

let context: Context | undefined;
const cli: AdminCli = {
  getContext: async () => (context ??= await openContext()),
  async getCompany() {
    const { selectCompany } = await import('./src/admin/select-company');
    return selectCompany((await cli.getContext()).db, program.opts<{ company?: string }>().company);
  },
};

for (const registerCommands of commandRegistrars) registerCommands(program, cli);
await program.parseAsync().catch(exitWithError);
await context?.db.$client.end();
