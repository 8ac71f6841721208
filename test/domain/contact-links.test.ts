import { buildEmailUrl, buildNavigationUrl, buildPhoneUrl } from '@aco/domain/contact-links';
import { expect, test } from 'vitest';

const address = { address: 'Via A&B 1', postcode: '40121', city: 'Bologna', province: 'BO', country: 'IT' };

test.each([
  ['+39 051 000001', 'tel:+39051000001'],
  ['051/123456', 'tel:051123456'],
  ['051 123456 / 333 1234567', 'tel:051123456'],
  ['02 123456 / 333 1234567', 'tel:02123456'],
  ['051 123456-333 1234567', 'tel:051123456'],
  ['051 123456-654321', 'tel:051123456'],
  ['051 123456/7', 'tel:051123456'],
  ['+39 02 123456/7', 'tel:+3902123456'],
  ['02 123456/7', 'tel:02123456'],
  ['0039 02 123456 - 57', 'tel:003902123456'],
  ['02 123456-654321', 'tel:02123456'],
  ['089 2180-123456', 'tel:0892180123456'],
  ['02/123456', 'tel:02123456'],
  ['051-123-456', 'tel:051123456'],
  ['0039 0541-123456', 'tel:00390541123456'],
  ['01/23/45/67/89', 'tel:0123456789'],
  ['+49 30 1234567-12', 'tel:+4930123456712'],
  ['Tel. +49 (0)30 1234567 ext. 2', 'tel:+49301234567'],
  ['none', null],
])('phone "%s" gives %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});

test.each([
  ['a@rossi.example; b@rossi.example', 'mailto:a@rossi.example'],
  ['a@rossi.example?body=x', 'mailto:a@rossi.example%3Fbody%3Dx'],
  ['', null],
])('email "%s" gives %s', (email, expected) => {
  expect(buildEmailUrl(email)).toBe(expected);
});

test('navigation uses the address when there is no exact position', () => {
  const url = new URL(buildNavigationUrl(address, null, 'ios'));

  expect(url.searchParams.get('daddr')).toBe('Via A&B 1, 40121 Bologna BO, IT');
});

test('navigation prefers an exact position', () => {
  expect(buildNavigationUrl(address, { lat: 44.5, lng: 11.3 }, 'android')).toBe('geo:0,0?q=44.5,11.3');
});

test('a country alone is no destination', () => {
  const countryOnly = { address: '', postcode: '', city: '', province: '', country: 'IT' };

  expect(buildNavigationUrl(countryOnly, null, 'web')).toBeNull();
});
