import { screen, waitFor } from '@testing-library/react-native/pure';
import { chooseCustomer, fillField, launchApp, pressButton, resetPhone, signInAs } from '../support/phone';
import { callServer } from '../support/test-server';

afterEach(resetPhone);

test('a search with no matches offers the whole catalog', async () => {
  await signInAs('agent');
  await fillField('Search items', '<b>zz "50%');
  await screen.findByText('No items match');

  await pressButton('Show all items');

  await waitFor(() => expect(screen.getAllByTestId('catalog-item').length).toBe(7));
});

test('an item with more backorders than stock reads as out of stock', async () => {
  await signInAs('agent');

  await fillField('Search items', 'TE-100');

  await waitFor(() => expect(screen.queryAllByTestId('catalog-item').length).toBe(1));
  expect(screen.getByText(/Out of stock/)).toBeTruthy();
});

test("a customer user's item has no stock quantity, price edit or purchase history", async () => {
  await signInAs('customer');

  await pressButton('Ball valve');

  await screen.findByRole('button', { name: 'Add to order' });
  expect(screen.getByText('In stock')).toBeTruthy();
  expect(screen.queryAllByText(/available|On hand|Edit price|Purchase history|price lists/).length).toBe(0);
});

test('the quick price edit keeps the quantity typed on the item', async () => {
  await signInAs('agent');
  await chooseCustomer(/Rossi Srl/);
  await pressButton('Ball valve');
  await fillField('Quantity', '3');

  await pressButton('Edit price');
  await fillField('Unit price', '7,20');
  await pressButton('Apply');

  expect(await screen.findByText('In the order · €21.60')).toBeTruthy();
});

test("Why this price gives the price list's name", async () => {
  await signInAs('agent');
  await chooseCustomer(/Bianchi Snc/);
  await pressButton('Ball valve');

  await pressButton('Why this price?');

  expect(await screen.findByText('Trade')).toBeTruthy();
});

describe('after the chosen customer moves to another agent', () => {
  const assignBianchi = (agentCode: string) =>
    callServer(
      'importFeeds',
      { customers: [{ code: 'C0043', name: 'Bianchi Snc', agent_code: agentCode }] },
      { partial: true },
    );
  afterAll(() => assignBianchi('A1'));

  test('Add asks for a customer', async () => {
    await signInAs('agent');
    await chooseCustomer(/Bianchi Snc/);
    await screen.findByRole('button', { name: 'Prices for Bianchi Snc' });
    await assignBianchi('A2');
    launchApp();
    await screen.findByRole('button', { name: /Choose a customer/ });

    await pressButton('Add: Ball valve');

    expect(await screen.findByLabelText('Search customers')).toBeTruthy();
  });
});
