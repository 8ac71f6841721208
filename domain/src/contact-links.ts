import type { Address } from './records/customers';

export interface Position {
  lat: number;
  lng: number;
}

/** `Via Roma 1, 40121 Bologna (BO), IT`, without the country if it is `homeCountry`. A country alone gives ''. */
export function formatAddress({ address, postcode, city, province, country }: Address, homeCountry = ''): string {
  const locality = [postcode, city, province && `(${province})`].filter(Boolean).join(' ');
  if (!address && !locality) return '';
  return [address, locality, country === homeCountry ? '' : country].filter(Boolean).join(', ');
}

const MAX_AREA_CODE_LENGTH = 6;
const MIN_LOCAL_NUMBER_LENGTH = 6;
const MIN_NUMBER_LENGTH = 8;
const COMPLETE_NUMBER_LENGTH = 9;

/** A slash, a spaced hyphen, or a hyphen between two numbers. Other hyphens group digits or mark an extension. */
const PHONE_SEPARATOR = new RegExp(
  String.raw`/| - |-(?=(?:[\s().]*\d){${MIN_LOCAL_NUMBER_LENGTH}})(?<=(?:\d\D*){${MIN_NUMBER_LENGTH}})`,
);

const TRAILING_LOCAL_NUMBER = new RegExp(String.raw`\d{${MIN_LOCAL_NUMBER_LENGTH}}\s*$`);

/** A separator follows an area code in `02/123456`, and a whole number in `02 123456/7` or `02 123456 / 333 1234567`. */
function startsAnotherNumber(dialed: string, previousPart: string, nextDigits: string): boolean {
  const nationalLength = dialed.replace(/^(\+|00)\d\d/, '').length;
  if (nationalLength >= COMPLETE_NUMBER_LENGTH) return true;
  if (nationalLength <= MAX_AREA_CODE_LENGTH) return false;
  return TRAILING_LOCAL_NUMBER.test(previousPart) || nextDigits.length >= MIN_LOCAL_NUMBER_LENGTH;
}

/** Dials the first number in `phone`, since ERPs often keep several in one field. Null if it has none. */
export function buildPhoneUrl(phone: string): string | null {
  const [firstNumber = ''] = /\+?[\d(][\d\s()./-]*/.exec(phone.replace('(0)', '')) ?? [];
  let dialed = '';
  let previousPart = '';
  for (const part of firstNumber.split(PHONE_SEPARATOR)) {
    const digits = part.replace(/[^\d+]/g, '');
    if (startsAnotherNumber(dialed, previousPart, digits)) break;
    dialed += digits;
    previousPart = part;
  }
  return /\d{3}/.test(dialed) ? `tel:${dialed}` : null;
}

/** Writes to the first address in `email`. Encoding keeps `?` and `&` from adding recipients or a body. */
export function buildEmailUrl(email: string): string | null {
  const firstAddress = email.split(/[\s,;<>]+/).find((part) => part.includes('@'));
  return firstAddress ? `mailto:${encodeURIComponent(firstAddress).replace('%40', '@')}` : null;
}

/** Only an exact position takes precedence over the address: a town or postcode pin would lead to the town centre. */
export function buildNavigationUrl(
  address: Address,
  exactPosition: Position | null,
  operatingSystem: string,
): string | null {
  const destination = exactPosition
    ? `${exactPosition.lat},${exactPosition.lng}`
    : // Android reads text in parentheses as the pin's label.
      encodeURIComponent(formatAddress(address).replace(/[()]/g, ''));
  if (!destination) return null;
  if (operatingSystem === 'ios') return `https://maps.apple.com/?daddr=${destination}`;
  if (operatingSystem === 'android') return `geo:0,0?q=${destination}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
