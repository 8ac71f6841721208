// `npm run migrations -- NAME`: writes a migration for each database whose tables have changed.
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { recordNames, type RecordName } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';

const name = process.argv[2] ?? 'change';

function generate(dialect: string, schema: string, out: string) {
  const options = Object.entries({ dialect, schema, out, name, casing: 'snake_case' });
  execFileSync('drizzle-kit', ['generate', ...options.map(([option, value]) => `--${option}=${value}`)], {
    stdio: 'inherit',
  });
}

// Tables with short rows are declared WITHOUT ROWID, which halves the cost of an insert.
// drizzle-kit has no option for it.
const withLongRows: RecordName[] = ['items', 'customers', 'orders', 'newCustomers', 'tours'];
const derivedTables = ['catalogTrigrams', 'tourCustomers', 'dailyTurnover', 'rankings', 'lastPurchases'];
const clusteredTables = [...recordNames.filter((record) => !withLongRows.includes(record)), ...derivedTables].map(
  snakeCase,
);
const createsClustered = new RegExp(`^(CREATE TABLE \`(?:__new_)?(?:${clusteredTables.join('|')})\`.*\\));$`, 's');

const statementsIn = (file: string) =>
  readFileSync(`app/migrations/${file}`, 'utf8')
    .split('--> statement-breakpoint')
    .map((statement) => statement.trim().replace(createsClustered, '$1 WITHOUT ROWID;'));

generate('postgresql', 'server/src/**/tables.ts', 'server/migrations');
generate('sqlite', 'app/src/core/**/tables.ts', 'app/migrations');

// Metro bundles JSON but not SQL.
const files = readdirSync('app/migrations').filter((file) => file.endsWith('.sql'));
writeFileSync('app/src/core/db/migrations.json', `${JSON.stringify(files.toSorted().map(statementsIn), null, 2)}\n`);
