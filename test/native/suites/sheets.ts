import { fireEvent, screen, waitFor, within } from '@testing-library/react-native/pure';
import { Modal, TextInput } from 'react-native';
import { fakeSharingModule } from '../support/fake-sharing-module';
import { launchApp, pressButton, resetPhone, startOrderAs } from '../support/phone';

beforeAll(() => startOrderAs('agent'));
beforeEach(() => launchApp());
afterAll(resetPhone);

test('a focused quantity is selected, so that typing replaces it', async () => {
  await pressButton('Ball valve: 1');
  fireEvent(await screen.findByLabelText('Quantity'), 'focus');
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 1);
});

test('a sheet inside a sheet is a second modal only on Android', async () => {
  await pressButton('Filters');
  await pressButton(/^Category:/);
  await screen.findByRole('radio', { name: 'All categories' });
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(process.env.EXPO_OS === 'android' ? 2 : 1);
});

test("Android's Back closes a sheet", async () => {
  await pressButton('Filters');
  fireEvent(await waitFor(() => screen.UNSAFE_getByType(Modal)), 'requestClose');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
});

test('a toast raised while a sheet is open is shown inside its modal', async () => {
  let failShare;
  fakeSharingModule.shareAsync.mockImplementationOnce(() => new Promise((_resolve, reject) => (failShare = reject)));
  await pressButton('Ball valve');
  await pressButton('Share as PDF');
  await waitFor(() => expect(failShare).toBeDefined());
  await pressButton('Why this price?');
  const sheet = within(await waitFor(() => screen.UNSAFE_getByType(Modal)));

  jest.mocked(console.error).mockImplementationOnce(() => {});
  failShare(new Error('Sharing failed'));

  expect(await sheet.findByText(/That did not work/)).toBeTruthy();
});
