import { canonical, decimalKinds, unscaleDecimal, type DecimalKind } from '@aco/domain/decimal';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each(Object.keys(decimalKinds) as DecimalKind[])('a scaled %s reads back in its canonical spelling', (kind) => {
  const roundValue = fc.integer({ min: -1_000, max: 1_000 }).map((value) => value * 100_000);
  const property = fc.property(fc.oneof(fc.maxSafeInteger(), roundValue), (scaled) => {
    expect(unscaleDecimal(kind, scaled)).toBe(canonical(kind, `${scaled}e-${decimalKinds[kind].scale}`));
  });
  fc.assert(property, { seed: 1, examples: [[0], [-1]] });
});
