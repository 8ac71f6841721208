import { screen, waitFor, within } from '@testing-library/react-native/pure';
import { stackScreens, tabScreens } from '../../../app/src/shell/screens';
import { connections } from '../support/fake-sqlite-module';
import { openLink, pressButton, resetPhone, setWindowSize, signInAs, startOrderAs } from '../support/phone';

const getDraftId = () => connections.at(-1).engine.prepare('select id from drafts').pluck().get();

/** The query string of each route that requires a parameter. */
const getRouteQueries = () => ({
  Item: 'item=VT-120',
  Order: `order=${getDraftId()}`,
  Customer: 'customer=C0042',
  Documents: 'customer=C0042',
  Statement: 'customer=C0042',
});

async function expectScreenLoaded(component) {
  await waitFor(() => {
    const openedScreen = within(screen.UNSAFE_getByType(component));
    expect(openedScreen.queryAllByLabelText('Loading').length).toBe(0);
    expect(openedScreen.queryAllByRole('heading').length).toBeGreaterThan(0);
  });
}

describe.each([
  ['agent', 'phone'],
  ['manager', 'tablet'],
  ['customer', 'phone'],
] as const)('%s on a %s', (role, deviceType) => {
  const routes = Object.entries({ ...tabScreens, ...stackScreens }).filter(([, { roles }]) => roles.includes(role));

  beforeAll(async () => {
    setWindowSize(deviceType);
    await startOrderAs(role);
  });
  afterAll(resetPhone);

  test.each(routes)('opens %s by its link', async (name, { path, component }) => {
    openLink(`agentcatalog://app/${path}?${getRouteQueries()[name] ?? ''}`);

    await expectScreenLoaded(component);
  });
});

describe('a link without its parameter', () => {
  beforeAll(() => signInAs('agent'));
  afterAll(resetPhone);

  test.each(['Item', 'Order', 'Customer', 'Documents', 'Statement'])('opens %s without an error', async (name) => {
    openLink(`agentcatalog://app/${stackScreens[name].path}`);
    await expectScreenLoaded(stackScreens[name].component);
  });
});

describe('presentation mode', () => {
  afterAll(resetPhone);

  test('opens from the catalog', async () => {
    await startOrderAs('agent');
    await pressButton('Presentation mode');
    await pressButton('Start presentation');
    await expectScreenLoaded(stackScreens.Presentation.component);
  });
});
