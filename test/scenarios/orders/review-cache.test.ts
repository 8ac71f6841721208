import { expect, it } from 'vitest';
import { addFreeGoods } from '../../../app/src/core/drafts/add-free-goods';
import { setQuantity } from '../../../app/src/core/drafts/change-quantity';
import { removeLine } from '../../../app/src/core/drafts/remove-line';
import { reviewContent } from '../../../app/src/core/drafts/review-draft';
import { unwrapResult } from '../../support/test-device';
import { createReservedPrice, fillDraft, readReview, useWholesalerFactory, valve } from './order-fixtures';

const createCompany = useWholesalerFactory();

async function openEditor() {
  const company = await createCompany();
  const { agent } = company;
  await fillDraft(agent, 'C0042', { 'VT-120': '20' });
  const { draft } = await readReview(agent);
  const cache = new Map();
  const readCachedReview = () => agent.read((db) => reviewContent(db, agent.account, draft, cache));
  return { company, agent, readCachedReview, firstReview: await readCachedReview() };
}

it('reuses the check of an unchanged line, also after a pull with nothing new', async () => {
  const { agent, readCachedReview, firstReview } = await openEditor();
  await agent.sync();
  expect((await readCachedReview()).lines[0]).toBe(firstReview.lines[0]);
});

it('checks an edited line again', async () => {
  const { agent, readCachedReview } = await openEditor();
  await setQuantity(agent.account, valve, '1');
  expect((await readCachedReview()).lines).toMatchObject([{ line: { qty: '1' }, stockWarning: null }]);
});

it('checks free goods again when the sale line of their item is removed', async () => {
  const { agent, readCachedReview } = await openEditor();
  unwrapResult(await addFreeGoods(agent.account, valve, { qty: '1' }));
  expect((await readCachedReview()).holds).toEqual([]);
  await removeLine(agent.account, valve);
  expect((await readCachedReview()).holds).toMatchObject([{ code: 'free-goods-over-limit' }]);
});

it('checks every line again after a pull has changed a price', async () => {
  const { company, agent, readCachedReview } = await openEditor();
  await company.importFeeds(createReservedPrice('9.00'));
  await agent.sync();
  expect((await readCachedReview()).outdated).toMatchObject([{ itemCode: 'VT-120', before: '8', after: '9' }]);
});
