import { expect, test } from 'vitest';
import { runSimulation } from './run-simulation';

test.each([1, 2, 3])('every invariant holds after 6 rounds of faults with seed %i', async (seed) => {
  const counts = await runSimulation({ seed, roundCount: 6, maxActionCount: 12 });

  expect(counts['outcome: at the ERP']).toBeGreaterThan(0);
});
