import { buildEmailUrl, buildPhoneUrl } from '@aco/domain/contact-links';
import { isValidVatNumber, normalizeVatNumber } from '@aco/domain/vat-number';
import { parseViesAddress } from '@aco/server/adapters/vies-address';
import { issueTokens, verifyToken } from '@aco/server/auth/tokens';
import { serializeDocument } from '@aco/server/erp/export/serialize-document';
import { InputError } from '@aco/server/input-error';
import { readCursor, writeCursor, type CursorKey } from '@aco/server/pull/cursor';
import { parseSettings } from '@aco/server/settings';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { buildFileName } from '../../../app/src/core/exports/export-job';
import { parseServerUrl } from '../../../app/src/core/session/server-address';

/** Generates text from `fragments` and arbitrary characters, so that most of it gets past a parser's first check. */
const createTextArbitrary = (...fragments: string[]) =>
  fc.string({
    unit: fc.oneof(
      { arbitrary: fc.constantFrom(...fragments), weight: 9 },
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
  });

/** Generates copies of `text` with one character replaced. */
const createAlterationArbitrary = (text: string) =>
  fc
    .tuple(fc.nat(text.length - 1), fc.string({ maxLength: 2 }))
    .map(([index, replacement]) => text.slice(0, index) + replacement + text.slice(index + 1))
    .filter((altered) => altered !== text);

const assertForAll = (arbitrary: fc.Arbitrary<string>, check: (text: string) => void) =>
  fc.assert(
    fc.property(arbitrary, (text) => void check(text)),
    { seed: 1, numRuns: 500 },
  );

test('an altered cursor starts a first download', () => {
  const snapshot = { xmax: 10, xip: [], at: 0 };
  const key = { secret: 'secret', epoch: 'epoch', viewer: {} } as CursorKey;
  const cursor = writeCursor({ since: snapshot }, key);
  expect(readCursor(cursor, key, snapshot)).toEqual({ since: snapshot });
  assertForAll(createAlterationArbitrary(cursor), (altered) =>
    expect(readCursor(altered, key, snapshot)).toEqual({ since: null }),
  );
});

test('a token with an altered claim or signature fails verification', () => {
  const signedClaim = issueTokens('secret', 'key', 0, new Date(0)).accessToken.replace('secret.', '');
  assertForAll(createAlterationArbitrary(signedClaim), (altered) =>
    expect(verifyToken('access', `secret.${altered}`, 'key')).toBe(false),
  );
});

test.each(['PORT', 'PUBLIC_URL', 'TRUSTED_PROXIES', 'SMTP_URL', 'VIES_URL'])(
  'any value of %s is accepted or refused with an InputError',
  (name) => {
    assertForAll(createTextArbitrary('https://', 'smtp://', '10.0.0.1', 'host', '80', ...':/@[,%. '), (value) => {
      try {
        parseSettings({ DATABASE_URL: 'postgres://localhost/orders', [name]: value });
      } catch (error) {
        expect(error).toBeInstanceOf(InputError);
      }
    });
  },
);

test('a valid VAT number is unchanged when the server normalizes it again', () => {
  const fragments = ['IT', 'GR', 'BE', 'CHE', 'NL', 'MWST', 'B01', '12345670017', '094259216', ...'0 .-'];
  assertForAll(createTextArbitrary(...fragments), (text) => {
    const vatNumber = normalizeVatNumber(text, 'IT');
    if (isValidVatNumber(vatNumber)) expect(normalizeVatNumber(vatNumber, 'IT')).toBe(vatNumber);
  });
});

test('a registry address keeps all its digits', () => {
  assertForAll(createTextArbitrary('Via Roma 1', '00144 ', 'ROMA', ' RM', '\n', ',', '  '), (text) => {
    const { address, postcode, city } = parseViesAddress(text, 'IT');
    expect((address + postcode + city).replace(/\D/g, '')).toBe(text.replace(/\D/g, ''));
  });
});

test('a server address gives null or a bare HTTP origin', () => {
  assertForAll(createTextArbitrary('https://', 'file://', 'orders.example', ':8443', ...'/@?#\\ '), (text) =>
    expect(String(parseServerUrl(text))).toMatch(/^(null|https?:\/\/[^/@?#]+)$/),
  );
});

test('a phone link has only digits', () => {
  assertForAll(createTextArbitrary('051', '123456', ...'+()/-*#;, '), (text) =>
    expect(String(buildPhoneUrl(text))).toMatch(/^(null|tel:\+?\d+)$/),
  );
});

test('an email link has one recipient and no parameters', () => {
  assertForAll(createTextArbitrary('a@b.example', '?bcc=', '&body=', ...'%;,<\n '), (text) =>
    expect(String(buildEmailUrl(text))).toMatch(/^(null|mailto:[^?&,@\s]*@[^?&,@\s]*)$/),
  );
});

test('an export’s file name has no separator or control character', () => {
  assertForAll(createTextArbitrary('..', 'Rossi', ...'/\\:"\n\0'), (text) =>
    expect(buildFileName(['Statement', text], 'pdf')).toMatch(/^Statement[\p{L}\p{N} -]*\.pdf$/u),
  );
});

test('text in an exported CSV stays in its cell and does not start a formula', () => {
  assertForAll(createTextArbitrary('SUM(A1)', '1', ...'=+-@",;\t\r\n'), (name) => {
    const csv = serializeDocument({ name, city: 'Roma' } as never, 'csv');
    const [, cells] = Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data;
    expect(cells).toEqual([expect.toBeOneOf([name, `'${name}`]), 'Roma']);
    expect(cells[0]).not.toMatch(/^([=@]|[+-].*SUM)/s);
  });
});
