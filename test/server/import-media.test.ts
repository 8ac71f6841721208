import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { findDocumentPdfPath } from '@aco/server/media/document-pdfs';
import { hashContent } from '@aco/server/media/media-store';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createPng, useImportCompanies } from '../support/import-fixtures';

const createCompany = useImportCompanies();

async function downloadFile({ server, createUser }, kind, content) {
  const { email, password } = await createUser('manager');
  const { accessToken } = (await server.inject().post('/auth/login').body({ email, password })).json();
  return server.inject({
    url: `/files/${kind}/${await hashContent(Buffer.from(content))}`,
    headers: { authorization: `Bearer ${accessToken}` },
  });
}

test.each([
  ['thumbnails', 320],
  ['pictures', 1280],
])('%s are baseline JPEGs of at most %i pixels', async (kind, width) => {
  const image = await createPng(1600, 800);
  const response = await downloadFile(await createCompany({ 'images/A.png': image }), kind, image);
  expect(await sharp(response.rawPayload).metadata()).toMatchObject({
    format: 'jpeg',
    isProgressive: false,
    width,
    height: width / 2,
  });
});

test('a file is not served without a session', async () => {
  const image = await createPng(8, 8);
  const { server } = await createCompany({ 'images/A.png': image });
  expect((await server.inject(`/files/pictures/${await hashContent(image)}`)).statusCode).toBe(401);
});

test('a file is not served to another company', async () => {
  const image = await createPng(8, 8);
  await createCompany({ 'images/A.png': image });
  expect((await downloadFile(await createCompany(), 'pictures', image)).statusCode).toBe(404);
});

test('an HTML attachment is served as bytes that a browser does not render', async () => {
  const html = '<script>alert(1)</script>';
  const response = await downloadFile(await createCompany({ 'attachments/A/manual.html': html }), 'attachments', html);
  expect([response.body, response.headers['content-type']]).toEqual([html, 'application/octet-stream']);
});

test('only a picture with new content counts as changed, and a missing one stays', async () => {
  const image = await createPng(8, 8);
  const { importFeeds } = await createCompany({ 'images/A.png': image, 'images/B.png': image, 'images/C.png': image });
  const result = await importFeeds({ 'images/A.png': image, 'images/B.png': await createPng(8, 8, 'red') });
  expect(result).toMatchObject({ added: 0, changed: 1, removed: 0 });
});

test('an image of another format is reported, and the rest of the batch is published', async () => {
  const { importFeeds } = await createCompany();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';
  const result = await importFeeds({ 'images/A.png': svg, 'images/B.png': await createPng(8, 8) });
  expect(result).toMatchObject({ status: 'published', added: 1, problems: [{ file: 'images/A.png' }] });
});

test('an image over 50 megapixels is refused by its header', async () => {
  const image = await createPng(8, 8);
  // Width, height and checksum of the PNG's IHDR chunk.
  image.writeUInt32BE(10_000, 16);
  image.writeUInt32BE(5_001, 20);
  image.writeUInt32BE(crc32(image.subarray(12, 29)), 29);
  const { importFeeds } = await createCompany();
  expect((await importFeeds({ 'images/A.png': image })).problems[0].message.en).toMatch(/50 megapixels/);
});

test('a document’s PDF is found by its name only', async () => {
  const { context, company } = await createCompany({ 'documents/2027/1.pdf': '%PDF-1.4' });
  expect(readFileSync(await findDocumentPdfPath(context, company, '2027\\1.pdf'), 'utf8')).toBe('%PDF-1.4');
  expect(await findDocumentPdfPath(context, company, '../documents/2027/1.pdf')).toBeNull();
});
