import { GeoJSONSource, Map as NativeMap } from '@maplibre/maplibre-react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { View } from 'react-native';
import { mapEngine } from '../../../app/src/adapters/native/map-engine';
import { launchApp, openLink, pressButton, resetPhone, signIn } from '../support/phone';
import { callServer } from '../support/test-server';

afterEach(resetPhone);

async function openAsAgent(path: string) {
  launchApp({ locate: async () => null });
  await signIn(await callServer('createUser', 'agent'));
  openLink(`agentcatalog://app/${path}`);
}

/** Reports a layout, without which the library mounts no native view, and returns the source `id`. */
async function findSource(id: string) {
  const map = await waitFor(() => screen.UNSAFE_getByType(NativeMap.type));
  fireEvent(map.findByType(View), 'layout');
  return waitFor(() => map.find((node) => node.type === GeoJSONSource.type && node.props.id === id));
}

test('pressing a pin opens its customer', async () => {
  await openAsAgent('map');
  const source = await findSource('pins');
  const { features } = JSON.parse(source.props.data);

  source.props.onPress({ nativeEvent: { features, lngLat: [11.3, 44.5] } });

  expect(await screen.findByRole('heading', { name: 'Rossi Srl' })).toBeTruthy();
});

test('a new tour is drawn as a line with its stops', async () => {
  await openAsAgent('new-tour');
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
