import { expect, test } from 'vitest';
import { parsePasswordLink, parseServerUrl } from '../../app/src/core/session/server-address';

test.each([
  [' Orders.Example.com ', 'https://orders.example.com'],
  ['orders.example.com:8443/', 'https://orders.example.com:8443'],
  ['https://orders.example.com/app/catalog?item=1', 'https://orders.example.com'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['', null],
  ['two words', null],
  ['anna@example.com', null],
  ['ftp://orders.example.com', null],
])('the server address "%s" parses to %s', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

test('a password link supplies the server and the token', () => {
  expect(parsePasswordLink('https://orders.example.com/invitation?token=a-b_c')).toEqual({
    serverUrl: 'https://orders.example.com',
    token: 'a-b_c',
  });
});

test('a link without a token is not a password link', () => {
  expect(parsePasswordLink('https://orders.example.com/invitation')).toBeNull();
});
