import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { Switch } from 'react-native';
import { fillField, launchApp, pressButton, resetPhone, signIn } from '../support/phone';
import { callServer } from '../support/test-server';

const launchWithSensor = (isRecognized: boolean) =>
  launchApp({ biometrics: { isAvailable: async () => true, unlock: async () => isRecognized } });

let user;

beforeAll(async () => {
  launchWithSensor(true);
  user = await callServer('createUser', 'agent');
  await signIn(user);
  await pressButton(/^Account:/);
  fireEvent(await screen.findByLabelText('Biometric unlock'), 'valueChange', true);
  await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
});

afterAll(resetPhone);

test('a failed biometric check keeps the app locked', async () => {
  launchWithSensor(false);

  await screen.findByRole('button', { name: 'Unlock', disabled: false });
  expect(screen.queryByRole('tab', { name: 'Catalog' })).toBeNull();
});

test('a successful biometric check opens the app', async () => {
  launchWithSensor(true);

  expect(await screen.findByText('Ball valve')).toBeTruthy();
});

test('the password opens the app when the biometric check fails', async () => {
  launchWithSensor(false);

  await pressButton('Use my password');
  await fillField('Password', user.password);
  await pressButton('Sign in');

  expect(await screen.findByText('Ball valve')).toBeTruthy();
});
