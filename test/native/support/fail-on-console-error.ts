import { format } from 'node:util';

const errors: string[] = [];

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...values) => errors.push(format(...values)));
});

afterEach(() => {
  expect(errors.splice(0)).toEqual([]);
});
