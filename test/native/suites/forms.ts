import { fireEvent, screen } from '@testing-library/react-native/pure';
import { setNetworkType } from '../support/fake-network-module';
import { fillField, openLink, pressButton, resetPhone, signInAs } from '../support/phone';

beforeEach(() => signInAs('agent'));
afterEach(resetPhone);

test('a short new password is refused in the words of the form', async () => {
  openLink('agentcatalog://app/change-password');
  await fillField('Current password', 'any');
  await fillField('New password', 'short');

  await pressButton('Change password');

  expect(await screen.findByRole('alert', { name: 'At least 8 characters' })).toBeTruthy();
});

describe('New customer', () => {
  beforeEach(async () => {
    // Offline, so that the shared server gets no new customer.
    setNetworkType('NONE');
    openLink('agentcatalog://app/customers');
    await pressButton('New customer');
  });

  test('a VAT number without a prefix belongs to the chosen country', async () => {
    await pressButton('Country: Italy');
    await fillField('Search', 'germ');
    fireEvent.press(await screen.findByRole('radio', { name: 'Germany' }));
    await fillField('VAT number', '136695976');
    await fillField('Name', 'Müller GmbH');

    await pressButton('Save customer');

    expect(await screen.findByText('DE136695976')).toBeTruthy();
  });

  test('typed text survives leaving the form', async () => {
    await fillField('Name', 'Bar Centrale');

    await pressButton('Back');
    await pressButton('New customer');

    expect(await screen.findByDisplayValue('Bar Centrale')).toBeTruthy();
  });
});
