import Big from 'big.js';
import { z } from 'zod';
import { textValue } from '../rpc/values';

/** `factor` is the unit's size in the base unit of its category; `rounding` is its smallest step. */
export const unitSchema = z.object({ symbol: textValue, factor: z.number(), rounding: z.number() });

export type Unit = z.infer<typeof unitSchema>;

/** A factor such as 1/6 is stored rounded, so the result is rounded to remove that error. */
export const convertQuantity = (quantity: number | Big, from: Unit, to: Unit): Big =>
  from.factor === to.factor ? Big(quantity) : Big(quantity).times(from.factor).div(to.factor).round(6);
