import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unwrapSignature } from '@aco/server/erp/fatturapa/unwrap-signature';
import { BrokenFileError } from '@aco/server/erp/import/problems';
import { readXmlRecords } from '@aco/server/erp/xml/read-xml-records';
import { serializeElement } from '@aco/server/erp/xml/write-xml';
import { createElement } from '@aco/server/erp/xml/xml-element';
import { createBufferSource, createFileSource } from '@aco/server/erp/xml/xml-source';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildInvoice, wrapInEnvelope } from './invoice-fixtures';

const runOptions = { seed: 20270108, numRuns: 100 };

async function readSourceTexts(source) {
  const texts = [];
  for await (const { element } of readXmlRecords(source, ['b'])) texts.push(element.text);
  return texts;
}
const readTexts = (content) => readSourceTexts(createBufferSource('test.xml', Buffer.from(content)));
const buildNested = (depth) => `${'<a>'.repeat(depth - 1)}<b>x</b>${'</a>'.repeat(depth - 1)}`;

describe('the XML reader', () => {
  test.each([
    ['a namespace prefix', '<p:a xmlns:p="u"><p:b>€ è</p:b></p:a>'],
    ['CDATA and character references', '<a><b>&#8364;<![CDATA[ è]]></b></a>'],
    ['a byte order mark', '\ufeff<?xml version="1.0"?><a><b>€ è</b></a>'],
    ['an empty first line', '\r\n<?xml version="1.0"?><a><b>€ è</b></a>'],
    ['UTF-16', Buffer.from('\ufeff<a><b>€ è</b></a>', 'utf16le')],
    ['windows-1252', Buffer.from('<?xml version="1.0" encoding="windows-1252"?><a><b>\x80 è</b></a>', 'latin1')],
  ])('reads %s', async (_name, content) => {
    expect(await readTexts(content)).toEqual(['€ è']);
  });

  test.each([
    ['has a DTD', () => '<!DOCTYPE a [<!ENTITY x "y">]><a><b>&x;</b></a>'],
    ['over 64 levels', () => buildNested(65)],
    ['empty or cut off', () => ''],
    ['damaged at line 1, column 10.', () => '<a><b></a>'],
    ['over 32 MB', () => `<a><b>${'x'.repeat(33 * 1024 ** 2)}</b></a>`],
    ['“utf-8”', () => Buffer.from('<a><b>caffè</b></a>', 'latin1')],
    ['“unknown”', () => '<?xml version="1.0" encoding="unknown"?><a/>'],
  ])('refuses a file with the reason: %s', async (reason, buildContent) => {
    await expect(readTexts(buildContent())).rejects.toThrow(reason);
  });

  test('accepts a depth of 64', async () => {
    expect(await readTexts(buildNested(64))).toEqual(['x']);
  });

  test('refuses a file over 200 MB', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'aco-xml-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const file = { name: 'large.xml', path: join(directory, 'large.xml') };
    writeFileSync(file.path, '<a>');
    truncateSync(file.path, 200 * 1024 ** 2 + 1);

    await expect(readSourceTexts(createFileSource(file))).rejects.toThrow('200 MB');
  });

  test('reads back any written text, wherever the chunks split', async () => {
    const property = fc.asyncProperty(
      fc.string({ unit: 'grapheme' }),
      fc.string(),
      fc.nat(),
      async (first, second, offset) => {
        const bytes = Buffer.from(serializeElement(createElement('a', [createElement('b', first + second)]), 0));
        const splitIndex = offset % bytes.length;
        const readChunks = () => [bytes.subarray(0, splitIndex), bytes.subarray(splitIndex)];
        expect(await readSourceTexts({ fileName: 'test.xml', readChunks })).toEqual([first + second]);
      },
    );
    await fc.assert(property, runOptions);
  });

  test('refuses a file that is cut off at any point', async () => {
    const invoice = buildInvoice().trimEnd();
    const property = fc.asyncProperty(fc.nat(invoice.length - 1), async (length) => {
      await expect(readTexts(invoice.slice(0, length))).rejects.toThrow(BrokenFileError);
    });
    await fc.assert(property, runOptions);
  });
});

test('the XML writer replaces characters that XML cannot hold', async () => {
  expect(await readTexts(serializeElement(createElement('a', [createElement('b', 'x\u000by')]), 0))).toEqual(['x y']);
});

describe('a signature envelope', () => {
  const invoice = buildInvoice();
  const base64 = wrapInEnvelope(invoice).toString('base64').replace(/.{64}/g, '$&\r\n');

  test.each([
    ['DER', wrapInEnvelope(invoice)],
    ['base64', base64],
    ['PEM', `-----BEGIN PKCS7-----\n${base64}\n-----END PKCS7-----\n`],
    ['another envelope', wrapInEnvelope(wrapInEnvelope(invoice))],
  ])('is unwrapped from %s', (_name, envelope) => {
    expect(unwrapSignature('a.p7m', Buffer.from(envelope)).toString()).toBe(invoice);
  });

  test('is unwrapped from chunks of any size', () => {
    const property = fc.property(fc.integer({ min: 20, max: 3000 }), (chunkSize) => {
      expect(unwrapSignature('a.p7m', wrapInEnvelope(invoice, chunkSize)).toString()).toBe(invoice);
    });
    fc.assert(property, runOptions);
  });

  test('is refused when cut off at any point', () => {
    const envelope = wrapInEnvelope(invoice, 500);
    const property = fc.property(fc.nat(envelope.length - 1), (length) => {
      expect(() => unwrapSignature('a.p7m', envelope.subarray(0, length))).toThrow(BrokenFileError);
    });
    fc.assert(property, runOptions);
  });
});
