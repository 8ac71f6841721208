import { z } from 'zod';
import { decimalKinds, type DecimalKind } from '../decimal';
import { readChain } from '../discount-chain';
import { limits } from '../limits';

export type FieldKind = DecimalKind | 'code' | 'text' | 'day' | 'chain' | 'flag' | 'integer' | 'degrees' | 'json';

/** A field's kind decides its column type in both databases, its spelling in a pull and how an ERP's cell is read. */
export interface Field<Value = unknown> {
  kind: FieldKind;
  schema: z.ZodType<Value, Value>;
  nullable: boolean;
}

export type Fields = Record<string, Field>;
export type ValueOf<F> = F extends Field<infer Value> ? Value : never;
export type RowOf<F extends Fields> = { [Name in keyof F]: ValueOf<F[Name]> };

const field = <Value>(kind: FieldKind, schema: z.ZodType<Value, Value>): Field<Value> => ({
  kind,
  schema,
  nullable: false,
});

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
export const storableText = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((text) => !/[\0\ud800-\udfff]/u.test(text), 'Contains a character that cannot be stored');

function decimal(kind: DecimalKind) {
  const { whole, scale } = decimalKinds[kind];
  const spelling = new RegExp(`^-?\\d{1,${whole}}(\\.\\d{1,${scale}})?$`);
  const error = `Expected a decimal number as text, with at most ${scale} decimals`;
  return field(kind, z.string().regex(spelling, { error, abort: true }));
}

// Text, codes and days are '' when absent. Only numbers are ever null.
export const code = field('code', storableText(limits.codeLength));
export const name = field('text', storableText(limits.nameLength));
export const note = field('text', storableText(limits.noteLength));
export const longText = field('text', storableText(50_000));
export const day = field('day', z.union([z.iso.date(), z.literal('')], { error: 'Expected a day as YYYY-MM-DD' }));
export const instant = field('code', z.iso.datetime());
export const id = field('code', z.guid().toLowerCase());
export const flag = field('flag', z.boolean());
export const integer = field('integer', z.int());
export const latitude = field('degrees', z.number().min(-90).max(90));
export const longitude = field('degrees', z.number().min(-180).max(180));
export const money = decimal('money');
export const price = decimal('price');
export const qty = decimal('qty');
export const percent = decimal('percent');

export const chain = field(
  'chain',
  z.string().refine(
    (text) => {
      const read = readChain(text.slice(0, limits.nameLength));
      return read.ok && read.chain === text;
    },
    { error: 'Expected percentages below 100 joined by +, such as 35+10', abort: true },
  ),
);

export const oneOf = <const Value extends string>(values: readonly Value[]): Field<Value> =>
  field<Value>('code', z.literal(values));

export const json = <Value>(schema: z.ZodType<Value, Value>): Field<Value> => field('json', schema);

export const orNull = <Value>({ kind, schema }: Field<Value>): Field<Value | null> => ({
  kind,
  schema: schema.nullable(),
  nullable: true,
});

/** Builds something from each field, keeping the names. */
export const mapFields = <Made>(fields: Fields, make: (field: Field, name: string) => Made): Record<string, Made> =>
  Object.fromEntries(Object.entries(fields).map(([name, each]) => [name, make(each, name)]));

/** The fields as the shape of a zod object. */
export const shapeOf = <F extends Fields>(fields: F) =>
  mapFields(fields, (each) => each.schema) as { [Name in keyof F]: F[Name]['schema'] };

/** A field's or record's name in SQL and in ERP files. */
export const snakeCase = (name: string): string => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
