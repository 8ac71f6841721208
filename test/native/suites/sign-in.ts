import { screen } from '@testing-library/react-native/pure';
import { nativePlatform } from '../../../app/src/adapters/native/platform';
import {
  fillField,
  launchApp,
  openLink,
  pressButton,
  renderRootComponent,
  resetPhone,
  submitSignInForm,
} from '../support/phone';
import { callServer } from '../support/test-server';

afterEach(resetPhone);

test('the entry point shows the sign-in form with the server address', async () => {
  jest.requireActual('../../../app/main');
  renderRootComponent();
  expect(await screen.findByLabelText('Server address')).toBeTruthy();
});

test('a first download that fails shows its progress and the reason', async () => {
  const { device } = nativePlatform;
  const failPull = (url, init) =>
    url.endsWith('/pull') ? Promise.reject(new Error('Connection reset')) : device.network.fetch(url, init);
  launchApp({ device: { ...device, network: { ...device.network, fetch: failPull } } });

  await submitSignInForm(await callServer('createUser', 'agent'));

  expect(await screen.findByText(/^The server cannot be reached/)).toBeTruthy();
  expect(screen.getByRole('progressbar', { name: 'Downloading your data' })).toBeTruthy();
});

test('an admin is told to sign in to the office', async () => {
  const admin = await callServer('createUser', 'admin');
  launchApp();

  await submitSignInForm(admin);

  expect(await screen.findByText(`Admins work in the back office. Sign in at ${admin.serverUrl}/office`)).toBeTruthy();
});

test('a pasted password link sets the password and signs in', async () => {
  const { email } = await callServer('createUser', 'agent');
  launchApp();

  await pressButton('I have an invitation or reset link');
  await fillField('Link', await callServer('createPasswordLink', email));
  await fillField('New password', 'another-password-456');
  await pressButton('Save and sign in');

  expect(await screen.findByText('Ball valve')).toBeTruthy();
});

test('a reset link opens the new password screen', async () => {
  launchApp();
  await screen.findByLabelText('Server address');
  openLink('agentcatalog://reset-password');
  expect(await screen.findByText('Choose a new password')).toBeTruthy();
});

test('Forgot your password opens the reset sheet', async () => {
  launchApp();
  await pressButton('Forgot your password?');
  expect(await screen.findByText('Reset your password')).toBeTruthy();
});
