import { expect, test } from 'vitest';
import { readFact } from '../../app/src/core/session/facts';
import { createTestItem, openTestCatalog } from '../support/catalog-fixtures';

const items = [createTestItem('ACTIVE'), createTestItem('INACTIVE', { active: false })];
const itemImages = ['ACTIVE', 'INACTIVE', 'NEW'].map((itemCode) => ({ itemCode, hash: `hash-${itemCode}` }));
const stock = [
  { itemCode: 'ACTIVE', warehouseCode: 'A', onHand: '1', backordered: '0', incoming: '0', incomingDate: '' },
];

test.each([
  ['activates an item with a picture', 1, { items: [createTestItem('INACTIVE')] }],
  ['adds an item whose picture arrived earlier', 1, { items: [createTestItem('NEW')] }],
  ['adds an item without a picture', 0, { items: [createTestItem('PLAIN')] }],
  ['changes only a base price', 0, { items: [createTestItem('ACTIVE', { basePrice: '11.00' })] }],
  ['changes only stock', 0, { stock }],
])('a pull that %s increments mediaRevision by %i', async (_description, expectedIncrement, rows) => {
  const catalog = await openTestCatalog({ items, itemImages });
  const readRevision = () => catalog.store.read((db) => readFact(db, 'mediaRevision'));
  const previousRevision = await readRevision();

  await catalog.putRows(rows);

  expect(await readRevision()).toBe(previousRevision + expectedIncrement);
});
