import type { Day } from '@aco/domain/days';
import Big from 'big.js';
import { z } from 'zod';

// Tryton's JSON encodes decimals and dates as objects that are tagged with `__class__`.

export const decimalValue = z.object({ decimal: z.string() }).transform(({ decimal }) => Big(decimal));

export const dayValue = z
  .object({ year: z.int(), month: z.int(), day: z.int() })
  .transform(({ year, month, day }): Day => new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10));

/** An empty Char or Text field is null. */
export const textValue = z
  .string()
  .nullable()
  .transform((text) => text ?? '');

export const idRecord = z.object({ id: z.int() });
export const codeRecord = z.object({ code: textValue });
export const nameRecord = z.object({ name: textValue });

export const encodeDecimal = (value: Big | string) => ({ __class__: 'Decimal', decimal: Big(value).toFixed() });

export function encodeDay(value: Day) {
  const [year, month, day] = value.split('-').map(Number);
  return { __class__: 'date', year, month, day };
}

/** Encodes 00:00 UTC of `day`, for comparing with a timestamp field. */
export const encodeStartOfDay = (day: Day) => ({
  ...encodeDay(day),
  __class__: 'datetime',
  hour: 0,
  minute: 0,
  second: 0,
  microsecond: 0,
});

/** Lists the field names to request for `schema`. Tryton returns the path `party.code` as `{ 'party.': { code } }`. */
export function listFieldNames(schema: z.core.$ZodType): string[] {
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodArray) return listFieldNames(schema.unwrap());
  if (!(schema instanceof z.ZodObject)) throw new Error('Expected an object schema for a Tryton record');
  return Object.entries<z.core.$ZodType>(schema.shape).flatMap(([name, field]) =>
    name.endsWith('.') ? listFieldNames(field).map((nestedName) => name + nestedName) : [name],
  );
}
