import Big from 'big.js';
import type { Decimal } from './decimal';
import { limits } from './limits';

/** Percentages taken off one after the other, such as `35+10`. Empty for no discount. */
export type DiscountChain = string;

export type ChainProblem = 'not-a-chain' | 'step-too-large' | 'too-many-steps';
type TypedChain = { ok: true; chain: DiscountChain } | { ok: false; problem: ChainProblem };

/** Reads a chain as people and ERPs write it: `35 + 10`, `5,5%`, `20%+5%`. */
export function readChain(typed: string): TypedChain {
  if (typed.trim() === '') return { ok: true, chain: '' };
  const steps = typed.split('+').map((step) => step.trim().replace(/ ?%$/, '').replace(',', '.'));
  if (!steps.every((step) => /^\d{1,9}(\.\d{1,4})?$/.test(step))) return { ok: false, problem: 'not-a-chain' };
  if (steps.some((step) => Big(step).gte(100))) return { ok: false, problem: 'step-too-large' };
  if (steps.length > limits.discountSteps) return { ok: false, problem: 'too-many-steps' };
  return { ok: true, chain: steps.join('+') };
}

// big.js would parse a literal again on every call.
const HUNDRED = Big(100);
const HUNDREDTH = Big('0.01');

export const subtractPercent = (amount: Decimal | Big, percent: Decimal): Big =>
  HUNDRED.minus(percent).times(amount).times(HUNDREDTH);

/** Exact: a chain is never flattened by rounding. */
export const lessChain = (amount: Decimal | Big, chain: DiscountChain): Big =>
  chain === '' ? Big(amount) : chain.split('+').reduce<Big>(subtractPercent, Big(amount));

/** The single percentage that takes off exactly as much as the chain. */
export const chainPercent = (chain: DiscountChain): Decimal => Big(100).minus(lessChain('100', chain)).toFixed();
