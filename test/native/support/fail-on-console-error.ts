import { format } from 'node:util';

const messages: string[] = [];

/** Reanimated finds no native view in Jest. */
const EXPECTED_WARNING = 'animatedRef is not initialized';

beforeAll(() => {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  expect(messages.splice(0).filter((message) => !message.includes(EXPECTED_WARNING))).toEqual([]);
});
