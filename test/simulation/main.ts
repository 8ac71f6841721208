import { parseArgs } from 'node:util';
import { countEvent, type EventCounts } from './event-counts';
import { runSimulation } from './run-simulation';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '101' }, orders: { type: 'string', default: '10000' } },
});
const totals: EventCounts = {};
let orderCount = 0;

for (let seed = Number(values.seed); orderCount < Number(values.orders); seed += 1) {
  process.stdout.write(`Seed ${seed}: `);
  const counts = await runSimulation({ seed, roundCount: 20, maxActionCount: 40 });
  for (const [name, count] of Object.entries(counts)) countEvent(totals, name, count);
  orderCount = totals['user: submitOrder'];
  console.log(`every invariant holds; ${orderCount} orders so far`);
}
console.table(Object.fromEntries(Object.entries(totals).sort()));
