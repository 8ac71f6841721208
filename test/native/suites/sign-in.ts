import { screen } from '@testing-library/react-native/pure';
import { fillField, launchApp, openLink, pressButton, renderRootComponent, resetPhone } from '../support/phone';
import { callServer } from '../support/test-server';

afterEach(resetPhone);

test('the entry point shows the sign-in form with the server address', async () => {
  jest.requireActual('../../../app/main');
  renderRootComponent();
  expect(await screen.findByLabelText('Server address')).toBeTruthy();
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
