import { GeoJSONSource, Map as NativeMap } from '@maplibre/maplibre-react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { getCurrentPositionAsync } from 'expo-location';
import { Linking, View } from 'react-native';
import { mapEngine } from '../../../app/src/adapters/native/map-engine';
import { fakeMapLibreModules } from '../support/fake-maplibre-modules';
import { launchApp, openLink, pressButton, resetPhone, signInAs } from '../support/phone';

beforeAll(() => signInAs('agent'));
afterAll(resetPhone);

const withoutLocation = { locate: async () => null };

async function launchAt(path: string, platformOverrides = {}) {
  launchApp(platformOverrides);
  await screen.findByRole('tab', { name: 'Catalog' });
  openLink(`agentcatalog://app/${path}`);
}

/** Reports a layout, without which the library mounts no native view, and returns the source `id`. */
async function findSource(id: string) {
  const map = await waitFor(() => screen.UNSAFE_getByType(NativeMap.type));
  fireEvent(map.findByType(View), 'layout');
  return waitFor(() => map.find((node) => node.type === GeoJSONSource.type && node.props.id === id));
}

test('pressing a pin opens its customer', async () => {
  await launchAt('map', withoutLocation);
  const source = await findSource('pins');
  const { features } = JSON.parse(source.props.data);

  source.props.onPress({ nativeEvent: { features, lngLat: [11.3, 44.5] } });

  expect(await screen.findByRole('heading', { name: 'Rossi Srl' })).toBeTruthy();
});

test.each([
  [10, /^The pin starts at your location/],
  [2_000, /^Your precise location is not available/],
])('Set pin here with a position accurate to %i m says %s', async (accuracy, expectedHint) => {
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords: { latitude: 44.49, longitude: 11.34, accuracy } });
  await launchAt('map?customer=C0042');

  await pressButton('Set pin here');

  expect(await screen.findByText(expectedHint)).toBeTruthy();
});

describe('the first position', () => {
  const { setStop } = fakeMapLibreModules.MLRNCameraModule;

  /** Starts a camera move, then delivers the position. Returns the camera's last stop. */
  async function locateAfterMove({ userInteraction }: { userInteraction: boolean }) {
    let resolvePosition;
    await launchAt('map', { locate: () => new Promise((resolve) => (resolvePosition = resolve)) });
    await findSource('pins');
    const map = screen.UNSAFE_getByType(NativeMap.type);
    fireEvent(map, 'didFinishLoadingStyle');
    fireEvent(map, 'regionWillChange', { nativeEvent: { userInteraction } });
    await act(async () => resolvePosition({ lat: 44.5, lng: 11.3, accuracyMeters: 10 }));
    const [, stop] = setStop.mock.lastCall;
    return stop;
  }

  test('centres a map that only the app has moved', async () => {
    expect(await locateAfterMove({ userInteraction: false })).toHaveProperty('center', [11.3, 44.5]);
  });

  test('does not centre a map that the user has moved', async () => {
    expect(await locateAfterMove({ userInteraction: true })).not.toHaveProperty('center');
  });
});

describe('a rejected link', () => {
  const NO_APP_MESSAGE = 'No app on this device can open that.';

  async function pressNavigate({ hasApp }: { hasApp: boolean }) {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(hasApp);
    await launchAt('customer?customer=C0042');
    const button = await screen.findByLabelText('Navigate: Rossi Srl');
    await act(async () => fireEvent.press(button));
  }

  test('is reported if the device has no app for it', async () => {
    await pressNavigate({ hasApp: false });
    expect(screen.getByText(NO_APP_MESSAGE)).toBeTruthy();
  });

  test('is not reported if the user cancelled the prompt', async () => {
    await pressNavigate({ hasApp: true });
    expect(screen.queryByText(NO_APP_MESSAGE)).toBeNull();
  });
});

test('a new tour is drawn as a line with its stops', async () => {
  await launchAt('new-tour', withoutLocation);
  await pressButton('Choose customers');
  for (const name of [/Rossi/, /Bianchi/]) fireEvent.press(await screen.findByRole('checkbox', { name }));
  await pressButton('Done (2)');
  await pressButton('Create tour');

  const { features } = JSON.parse((await findSource('route')).props.data);

  expect(features.map(({ geometry }) => geometry.type)).toEqual(['LineString', 'Point', 'Point']);
});

test('offline, streets are read from the downloaded files', () => {
  const remote = { template: 'https://orders.example/{z}/{x}/{y}', maxZoom: 15 };
  const downloaded = { directory: 'account/map-tiles', template: '{z}-{x}-{y}.mvt', maxZoom: 13 };

  expect(mapEngine.resolveTiles({ remote, downloaded, isOffline: true })).toEqual({
    template: expect.stringMatching(/^file:.*\/account\/map-tiles\/\{z\}-\{x\}-\{y\}\.mvt$/),
    maxZoom: 13,
  });
});
