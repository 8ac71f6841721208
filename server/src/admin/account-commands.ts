import { text } from 'node:stream/consumers';
import { Option, type Command } from 'commander';
import { ZodError } from 'zod';
import type { UserInput } from '../auth/add-user';
import type { CompanyInput } from '../companies/add-company';
import { InputError } from '../input-error';
import type { AdminCli } from './admin-cli';

const readPassword = async () => (await text(process.stdin)).replace(/\r?\n$/, '');

const optionNames: Record<string, string> = {
  agentCode: 'agent',
  customerCode: 'customer',
  password: 'password-stdin',
  timeZone: 'time-zone',
  vatNumber: 'vat-number',
};

/** Rewords a validation error so that it names the command's options in place of the input's fields. */
function throwWithOptionNames(error: unknown): never {
  if (!(error instanceof ZodError)) throw error;
  const lines = error.issues.map(({ path, message }) => `--${optionNames[path.join()] ?? path.join()}: ${message}`);
  throw new InputError(lines.join('\n'));
}

export function registerAccountCommands(program: Command, cli: AdminCli): void {
  program
    .command('company')
    .description('manage companies')
    .command('add')
    .description('add a company')
    .requiredOption('--code <code>', 'a short lower-case name, also used for its directory')
    .requiredOption('--name <name>', 'the name shown in the app and on PDFs')
    .option('--vat-number <number>', 'its VAT number, with the country prefix')
    .option('--country <code>', 'ISO 3166 country code (default: IT)')
    .option('--currency <code>', 'ISO 4217 currency code (default: EUR)')
    .option('--time-zone <zone>', 'IANA time zone (default: Europe/Rome)')
    .action(async (options: CompanyInput) => {
      const { addCompany } = await import('../companies/add-company');
      const company = await addCompany(await cli.getContext(), options).catch(throwWithOptionNames);
      console.log(`Added company ${company.code}`);
    });

  const userCommand = program.command('user').description('manage users');
  userCommand
    .command('add')
    .description('add a user')
    .requiredOption('--email <email>', 'the address to sign in with')
    .addOption(new Option('--role <role>').choices(['admin', 'manager', 'agent', 'customer']).makeOptionMandatory())
    .option('--name <name>', 'the display name (default: the email)')
    .option('--agent <code>', 'the ERP code of the agent')
    .option('--customer <code>', 'the ERP code of the customer')
    .option('--language <language>', "en or it, for mail (default: by the company's country)")
    .requiredOption('--password-stdin', 'read the password from standard input')
    .action(async ({ agent, customer, ...options }: UserInput & { agent?: string; customer?: string }) => {
      const { addUser } = await import('../auth/add-user');
      const input = { ...options, agentCode: agent, customerCode: customer, password: await readPassword() };
      const user = await addUser(await cli.getContext(), await cli.getCompany(), input).catch(throwWithOptionNames);
      console.log(`Added ${user.role} ${user.email}`);
    });

  userCommand
    .command('link')
    .description("print a link that sets a user's password")
    .requiredOption('--email <email>', "the user's address")
    .action(async ({ email }: { email: string }) => {
      const { createPasswordLinkByEmail } = await import('../auth/passwords');
      console.log(await createPasswordLinkByEmail(await cli.getContext(), email));
    });
}
