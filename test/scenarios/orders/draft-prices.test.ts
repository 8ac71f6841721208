import { describe, expect, it } from 'vitest';
import { addFreeGoods } from '../../../app/src/core/drafts/add-free-goods';
import { updateHeader } from '../../../app/src/core/drafts/change-details';
import { setPrice } from '../../../app/src/core/drafts/change-price';
import { setQuantity } from '../../../app/src/core/drafts/change-quantity';
import { applyCurrentPrices, moveDraft } from '../../../app/src/core/drafts/reprice-draft';
import { submitDraft } from '../../../app/src/core/orders/submit-draft';
import { updateRows } from '../../support/feed-files';
import { unwrapResult, type TestDevice } from '../../support/test-device';
import { wholesaleFeeds } from '../../support/wholesale-feeds';
import {
  coffee,
  createRefusal,
  createReservedPrice,
  elbow,
  fillDraft,
  pump,
  readLines,
  readOrder,
  readReview,
  useSharedDevices,
  valve,
} from './order-fixtures';

let agent: TestDevice;
let customer: TestDevice;
const createCompany = useSharedDevices((devices) => ({ agent, customer } = devices));

describe('a line', () => {
  it('starts with the list price and the standing chain', async () => {
    const line = unwrapResult(await setQuantity(agent.account, coffee, '1000'));
    expect(line).toMatchObject({ unitPrice: '12.40', discount: '35+10', total: '7254.00', priceOverridden: false });
  });

  it('resolves its price again when the quantity changes', async () => {
    expect(unwrapResult(await setQuantity(agent.account, elbow, '9')).unitPrice).toBe('2.20');
    expect(unwrapResult(await setQuantity(agent.account, elbow, '10')).unitPrice).toBe('2.00');
  });

  it('takes the VAT rate of the customer over that of the item', async () => {
    await fillDraft(agent, 'C0044', { 'TE-100': '1' });
    expect((await readReview(agent, 'C0044')).totals).toMatchObject({ net: '6.00', vat: '0.00' });
  });

  it('needs a typed price for an item priced on request', async () => {
    expect(await setQuantity(agent.account, pump, '1')).toEqual(createRefusal('price-on-request'));
    expect(unwrapResult(await setPrice(agent.account, pump, { unitPrice: '450' })).total).toBe('450.00');
  });
});

describe('a typed price or discount', () => {
  it('gives 22.80 and 5.02 of VAT for 3 × 8.00 less 5%', async () => {
    await setQuantity(agent.account, valve, '3');
    await setPrice(agent.account, valve, { discount: '5' });
    expect((await readReview(agent)).totals).toMatchObject({ net: '22.80', vat: '5.02' });
  });

  it('clears the standing chain when the price is typed', async () => {
    const line = unwrapResult(await setPrice(agent.account, coffee, { unitPrice: '7.00' }));
    expect(line).toMatchObject({ unitPrice: '7.00', discount: '', total: '7.00', priceOverridden: true });
  });

  it('keeps a typed chain unflattened', async () => {
    await setQuantity(agent.account, coffee, '1000');
    const line = unwrapResult(await setPrice(agent.account, coffee, { discount: '35 + 10+5+2' }));
    expect(line).toMatchObject({ discount: '35+10+5+2', total: '6753.47' });
  });

  it('stays when the quantity changes', async () => {
    await setPrice(agent.account, elbow, { unitPrice: '2.10' });
    expect(unwrapResult(await setQuantity(agent.account, elbow, '10')).unitPrice).toBe('2.10');
  });

  it('is reset by empty input', async () => {
    await setPrice(agent.account, coffee, { unitPrice: '7.00' });
    const line = unwrapResult(await setPrice(agent.account, coffee, {}));
    expect(line).toMatchObject({ unitPrice: '12.40', discount: '35+10', priceOverridden: false });
  });

  it('passes at the floor', async () => {
    expect(unwrapResult(await setPrice(agent.account, valve, { unitPrice: '7.20' })).unitPrice).toBe('7.20');
  });

  it.each([
    [{ unitPrice: '7.00' }, 'below-floor'],
    [{ unitPrice: '7.20', discount: '10' }, 'below-floor'],
    [{ unitPrice: '7.00', exceptionReason: '  ' }, 'below-floor'],
    [{ unitPrice: '0', exceptionReason: 'Gift' }, 'price-not-positive'],
    [{ discount: '35++' }, 'not-a-chain'],
    [{ discount: '120%' }, 'step-too-large'],
  ])('refuses %o as %s and leaves the line unchanged', async (input, code) => {
    const expected = unwrapResult(await setQuantity(agent.account, valve, '3'));
    expect(await setPrice(agent.account, valve, input)).toEqual(createRefusal(code));
    expect(await readLines(agent)).toEqual([expected]);
  });

  it('passes below the floor with a reason, and predicts the hold', async () => {
    await setPrice(agent.account, valve, { unitPrice: '7.00', exceptionReason: 'Matches a competitor' });
    expect(await readReview(agent)).toMatchObject({
      draft: { exceptionReason: 'Matches a competitor' },
      holds: [{ code: 'below-floor', itemCode: 'VT-120' }],
    });
  });

  it('is refused for a customer user', async () => {
    expect(await setPrice(customer.account, valve, { discount: '5' })).toEqual(createRefusal('staff-only'));
  });
});

describe('free goods', () => {
  it('fit while the paid units cover the floor of all units: 9 + 1 at 10%', async () => {
    await setQuantity(agent.account, valve, '9');
    await addFreeGoods(agent.account, valve, { qty: '1' });
    expect(await readReview(agent)).toMatchObject({
      lines: [{ line: { kind: 'sale' } }, { line: { kind: 'free', unitPrice: '0.00' } }],
      totals: { net: '72.00' },
      holds: [],
    });
  });

  it('are refused beyond the discount limit: 8 + 1 at 10%', async () => {
    await setQuantity(agent.account, valve, '8');
    expect(await addFreeGoods(agent.account, valve, { qty: '1' })).toEqual(createRefusal('free-goods-over-limit'));
  });

  it('need a reason on submit once the paid quantity was lowered', async () => {
    const draftId = await fillDraft(agent, 'C0042', { 'VT-120': '9' });
    await addFreeGoods(agent.account, valve, { qty: '1' });
    await setQuantity(agent.account, valve, '2');
    expect(await submitDraft(agent.account, draftId)).toEqual(createRefusal('exception-reason-missing'));
  });

  it('are refused for a customer user', async () => {
    expect(await addFreeGoods(customer.account, elbow, { qty: '1' })).toEqual(createRefusal('staff-only'));
  });
});

describe('a draft moved to another customer', () => {
  it('takes the prices of that customer and says what changed', async () => {
    const draftId = await fillDraft(agent, 'C0042', { 'VT-120': '3', 'TE-100': '1' });
    await setPrice(agent.account, valve, { unitPrice: '7.50' });
    await moveDraft(agent.account, draftId, 'C0043');
    expect(await readReview(agent, 'C0043')).toMatchObject({
      draft: { changes: [{ itemCode: 'VT-120', kind: 'net-price', before: '7.5', after: '9.5' }] },
      totals: { net: '34.50' },
    });
  });

  it('loses its ship-to address and keeps its notes', async () => {
    const draftId = await fillDraft(agent, 'C0042', { 'VT-120': '3' });
    await updateHeader(agent.account, draftId, { shipToCode: 'S1', notes: 'Ring twice' });
    await moveDraft(agent.account, draftId, 'C0043');
    expect((await readReview(agent, 'C0043')).draft).toMatchObject({ shipToCode: '', notes: 'Ring twice' });
  });
});

describe('a draft whose price a pull has raised', () => {
  async function createOutdatedDraft(priceInput = {}) {
    const company = await createCompany();
    const device = company.agent;
    const { draftId } = unwrapResult(await setPrice(device.account, valve, priceInput));
    await company.importFeeds(createReservedPrice('9.00'));
    await device.sync();
    return { device, draftId };
  }

  it('keeps its price until the user takes the current one', async () => {
    const { device, draftId } = await createOutdatedDraft();
    expect(await readReview(device)).toMatchObject({
      totals: { net: '8.00' },
      outdated: [{ itemCode: 'VT-120', before: '8', after: '9' }],
    });
    await applyCurrentPrices(device.account, draftId);
    expect(await readReview(device)).toMatchObject({ totals: { net: '9.00' }, outdated: [], holds: [] });
  });

  it('is held by the server for the reasons that the device predicted', async () => {
    const { device, draftId } = await createOutdatedDraft();
    const { holds } = await readReview(device);
    await submitDraft(device.account, draftId);
    await device.sync();
    expect(await readOrder(device, draftId)).toMatchObject({ held: true, holds, totalNet: '8.00' });
  });

  it('checks a typed price against the new floor', async () => {
    const { device } = await createOutdatedDraft({ unitPrice: '7.50' });
    expect(await readReview(device)).toMatchObject({ outdated: [], holds: [{ code: 'below-floor', allowed: '8.1' }] });
  });
});

describe('a draft line whose unit a pull has changed', () => {
  async function createOutdatedLine(target = valve) {
    const company = await createCompany();
    const device = company.agent;
    const line = unwrapResult(await setPrice(device.account, target, { unitPrice: '7.50' }));
    await company.importFeeds({ items: updateRows(wholesaleFeeds.items, { code: target.itemCode }, { unit: 'box' }) });
    await device.sync();
    return { device, line };
  }

  it('keeps its unit and reports the change', async () => {
    const { device } = await createOutdatedLine();
    expect(await readReview(device)).toMatchObject({
      lines: [{ line: { unit: 'pcs' } }],
      outdated: [{ kind: 'unit', before: 'pcs', after: 'box' }, { kind: 'net-price' }],
      holds: [{ code: 'unit-changed', allowed: 'box' }],
    });
  });

  it('loses its typed price when it takes the current unit', async () => {
    const { device, line } = await createOutdatedLine();
    await applyCurrentPrices(device.account, line.draftId);
    expect(await readLines(device)).toMatchObject([{ unit: 'box', unitPrice: '8.00', priceOverridden: false }]);
  });

  it('is not repriced if the item is priced on request', async () => {
    const { device, line } = await createOutdatedLine(pump);
    await applyCurrentPrices(device.account, line.draftId);
    expect(await readLines(device)).toEqual([line]);
  });

  it('refuses edits, which would use the prices of the current unit', async () => {
    const { device } = await createOutdatedLine();
    expect(await setQuantity(device.account, valve, '2')).toEqual(createRefusal('unit-changed'));
    expect(await setPrice(device.account, valve, {})).toEqual(createRefusal('unit-changed'));
    expect(await addFreeGoods(device.account, valve, { qty: '1' })).toEqual(createRefusal('unit-changed'));
  });
});
