import { expect, test } from 'vitest';
import { insertEmailBreaks } from '../../app/src/ui/insert-email-breaks';

test('an email address can wrap before its @ and its dots', () => {
  const parts = insertEmailBreaks('Sent to anna.ferri@acme.example.').split('\u200B');
  expect(parts).toEqual(['Sent to anna', '.ferri', '@acme', '.example.']);
});

test('a text without an email address gets no breaks', () => {
  expect(insertEmailBreaks('3 @ 7.20')).toBe('3 @ 7.20');
});
