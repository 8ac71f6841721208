import { unscaleDecimal, isDecimalKind, toScaled, type DecimalKind } from '@aco/domain/decimal';
import {
  mapFields,
  snakeCase,
  type Field,
  type FieldKind,
  type Fields,
  type ValueOf,
} from '@aco/domain/records/fields';
import type { NotNull } from 'drizzle-orm';
import {
  customType,
  integer,
  real,
  text,
  type ConvertCustomConfig,
  type SQLiteCustomColumnBuilder,
} from 'drizzle-orm/sqlite-core';

type Builder<Value> = SQLiteCustomColumnBuilder<ConvertCustomConfig<string, { data: Value }>>;
type Column<Value> = null extends Value ? Builder<NonNullable<Value>> : NotNull<Builder<Value>>;

/** Text in TypeScript and a scaled integer in SQL, where it can be compared and summed exactly. */
const decimal = (kind: DecimalKind) =>
  customType<{ data: string; driverData: number }>({
    dataType: () => 'integer',
    toDriver: (value) => toScaled(kind, value),
    fromDriver: (scaled) => unscaleDecimal(kind, scaled),
  });

function builderOf(kind: FieldKind, name: string) {
  if (isDecimalKind(kind)) return decimal(kind)(name);
  if (kind === 'flag') return integer(name, { mode: 'boolean' });
  if (kind === 'integer') return integer(name);
  if (kind === 'degrees') return real(name);
  return kind === 'json' ? text(name, { mode: 'json' }) : text(name);
}

function columnOf({ kind, nullable }: Field, name: string): unknown {
  const column = builderOf(kind, snakeCase(name));
  return nullable ? column : column.notNull();
}

export const columnsOf = <F extends Fields>(fields: F) =>
  mapFields(fields, columnOf) as { [Name in keyof F]: Column<ValueOf<F[Name]>> };
