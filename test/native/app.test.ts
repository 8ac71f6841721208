// The suites share one file, because Jest loads the whole app again for each file.
import './support/phone';
import { startServer, stopServer } from './support/test-server';

const suiteNames = ['adapters', 'sign-in', 'biometric-lock', 'screens', 'order', 'sheets', 'exports', 'map'];

beforeAll(startServer);
afterAll(stopServer);

describe.each(suiteNames)('%s', (suiteName) => {
  jest.requireActual(`./suites/${suiteName}`);
});
