import { launchApp, openLink, pressButton, resetPhone, signIn } from './support/phone';
import { screen, waitFor, within } from '@testing-library/react-native/pure';
import { stackScreens, tabScreens } from '../../app/src/shell/screens';
import { connections } from './support/fake-sqlite-module';
import { useTestServer } from './support/test-server';

const callServer = useTestServer();

const getDraftId = () => connections.at(-1).engine.prepare('select id from drafts').pluck().get();

/** The query string of each route that requires a parameter. */
const getRouteQueries = () => ({
  Item: 'item=VT-120',
  Order: `order=${getDraftId()}`,
  Customer: 'customer=C0042',
  Documents: 'customer=C0042',
  Statement: 'customer=C0042',
});

describe.each(['agent', 'manager', 'customer'] as const)('%s', (role) => {
  const routes = Object.entries({ ...tabScreens, ...stackScreens }).filter(([, { roles }]) => roles.includes(role));

  beforeAll(async () => {
    launchApp();
    await signIn(await callServer('createUser', role));
    if (role !== 'customer') {
      await pressButton(/Choose a customer/);
      await pressButton(/Rossi Srl/);
    }
    await pressButton('Add: Ball valve');
    await screen.findByLabelText('Increase: Ball valve');
  });

  afterAll(resetPhone);

  test.each(routes)('opens %s by its link', async (name, { path, component }) => {
    openLink(`agentcatalog://app/${path}?${getRouteQueries()[name] ?? ''}`);

    await waitFor(() => {
      const openedScreen = within(screen.UNSAFE_getByType(component));
      expect(openedScreen.getAllByRole('heading')).not.toHaveLength(0);
      expect(openedScreen.queryByLabelText('Loading')).toBeNull();
    });
  });
});
