// The suites share one file, because Jest loads the whole app again for each file.
import './support/phone';
import { Platform } from 'react-native';
import { startServer, stopServer } from './support/test-server';

const suiteNames = [
  'adapters',
  'scanner',
  'sign-in',
  'biometric-lock',
  'screens',
  'catalog',
  'forms',
  'order',
  'sheets',
  'exports',
  'map',
];

beforeAll(startServer);
afterAll(stopServer);

test("modules resolve for the project's platform, which requires a single Jest worker", () => {
  expect(Platform.OS).toBe(process.env.EXPO_OS);
});

describe.each(suiteNames)('%s', (suiteName) => {
  jest.requireActual(`./suites/${suiteName}`);
});
