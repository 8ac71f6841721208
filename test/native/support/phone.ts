import '../../../app/src/adapters/native/polyfills';
import { configure, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { createElement } from 'react';
import { AppRegistry, Dimensions, Linking, TextInput, UIManager, View } from 'react-native';
import { nativePlatform } from '../../../app/src/adapters/native/platform';
import { startApp } from '../../../app/src/shell/start';
import './fake-assets';
import { setNetworkType } from './fake-network-module';
import { keychain } from './fake-secure-store-module';
import { callServer } from './test-server';

// Only a failing test reaches this timeout. With a cold cache, a first render includes compiling its lazy imports.
configure({ asyncUtilTimeout: 60_000 });
// React captures a stack for each element in development, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
// Screens update when SQLite and the network answer, which no act() scope can cover.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
// react-native-screens checks that its native view is linked.
jest.mocked(UIManager.getViewManagerConfig).mockImplementation((name) => (name === 'RNSScreen' ? {} : undefined));
// React Native's own mocks are incomplete.
jest.mocked(Linking.openSettings).mockResolvedValue();
TextInput.prototype.setSelection = jest.fn();

const windowSizes = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

export function setWindowSize(deviceType: keyof typeof windowSizes) {
  Dimensions.set({ window: { ...windowSizes[deviceType], scale: 3, fontScale: 1 } });
}

setWindowSize('phone');

// Jest has no layout engine, and lists and charts wait for their size.
View.prototype.componentDidMount = function reportLayout() {
  this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } }, persist() {} });
};

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
let mountedApp: ReturnType<typeof render> | undefined;

function closeApp() {
  mountedApp?.unmount();
  mountedApp = undefined;
}

/** Mounts the root component that was registered last, as the OS does. */
export function renderRootComponent() {
  const [, getComponent] = registerComponent.mock.lastCall;
  mountedApp = render(createElement(getComponent()));
}

/** Starts or restarts the app. Only what it has stored survives. */
export function launchApp(platformOverrides: Partial<typeof nativePlatform> = {}) {
  closeApp();
  startApp({ ...nativePlatform, ...platformOverrides });
  renderRootComponent();
}

/** Closes the app and discards its session and database keys. */
export function resetPhone() {
  closeApp();
  keychain.clear();
  setNetworkType('WIFI');
  setWindowSize('phone');
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function openLink(url: string) {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  handleUrl({ url });
}

export async function submitSignInForm({ serverUrl, email, password }) {
  await fillField('Server address', serverUrl);
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function signIn(credentials) {
  await submitSignInForm(credentials);
  await screen.findByRole('tab', { name: 'Catalog' });
}

export async function signInAs(role: string) {
  launchApp();
  await signIn(await callServer('createUser', role));
}

export async function chooseCustomer(name: RegExp) {
  await pressButton(/Choose a customer/);
  await pressButton(name);
}

/** Leaves the catalog open, with one ball valve in a draft for Rossi Srl. */
export async function startOrderAs(role: string) {
  await signInAs(role);
  if (role !== 'customer') await chooseCustomer(/Rossi Srl/);
  await pressButton('Add: Ball valve');
  await screen.findAllByLabelText('Increase: Ball valve');
}
