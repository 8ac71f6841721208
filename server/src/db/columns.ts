import { canonical, decimalKinds, isDecimalKind } from '@aco/domain/decimal';
import { mapFields, snakeCase, type Field, type Fields, type ValueOf } from '@aco/domain/records/fields';
import { sql, type NotNull } from 'drizzle-orm';
import { bigint, customType, integer, type ConvertCustomConfig, type PgCustomColumnBuilder } from 'drizzle-orm/pg-core';

type Builder<Value> = PgCustomColumnBuilder<ConvertCustomConfig<string, { data: Value }>>;
type Column<Value> = null extends Value ? Builder<NonNullable<Value>> : NotNull<Builder<Value>>;

// Byte order is the fastest to index, and the same on every installation.
const text = 'text COLLATE "C"';
const plainTypes = {
  code: text,
  text,
  day: text,
  chain: text,
  flag: 'boolean',
  integer: 'bigint',
  degrees: 'double precision',
  json: 'jsonb',
};

export function sqlTypeOf({ kind }: Field): string {
  if (!isDecimalKind(kind)) return plainTypes[kind];
  const { whole, scale } = decimalKinds[kind];
  return `numeric(${whole + scale}, ${scale})`;
}

function columnOf(field: Field, name: string) {
  const { kind } = field;
  const column = customType<{ data: unknown }>({
    dataType: () => sqlTypeOf(field),
    toDriver: (value) => (kind === 'json' ? JSON.stringify(value) : value),
    fromDriver(value) {
      if (isDecimalKind(kind)) return canonical(kind, String(value));
      return kind === 'integer' ? Number(value) : value;
    },
  })(snakeCase(name));
  return field.nullable ? column : column.notNull();
}

export const columnsOf = <F extends Fields>(fields: F) =>
  mapFields(fields, columnOf) as { [Name in keyof F]: Column<ValueOf<F[Name]>> };

/** Drizzle's inserts and updates stamp a row by themselves. Hand-written SQL that updates one must set `xid` to this. */
export const currentXid = sql`pg_current_xact_id()::text::bigint`;

/** The columns of every row that a pull follows. No foreign key, which would cost a lookup for each imported row. */
export const stamped = () => ({
  companyId: integer('company_id').notNull(),
  /** The transaction that last wrote the row. */
  xid: bigint('xid', { mode: 'number' })
    .notNull()
    .default(currentXid)
    .$onUpdate(() => currentXid),
});
