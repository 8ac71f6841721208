import { Readable } from 'node:stream';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import type { Context } from '../../../context';
import type { Server } from '../../../http/server-type';
import { getExportChannel } from '../../connections/export-channel';
import { getErpCaller, type ErpCaller } from '../../http/require-api-key';
import type { BatchFile } from '../../import/connector';
import { importBatch } from '../../import/import-batch';
import { serializeOrders, stageRequestedOrders } from '../export/download-orders';
import { CATALOG_ROOT, findEasyfattRoot } from '../format';
import { EASYFATT } from '../settings';
import { importImage, saveImageNames } from './images';
import { receiveFile } from './receive-file';
import { requirePassword } from './require-password';

// Easyfatt shows any reply to an upload other than `OK` to its operator, so those are sentences in Italian.

export const EASYFATT_PATH = '/erp/easyfatt';
const IMAGES_PATH = `${EASYFATT_PATH}/images`;
const IMAGES_FINISHED_PATH = `${IMAGES_PATH}/finished`;
const CATALOG_FILE_NAME = 'easyfatt-catalog.xml';
const MAX_ORDER_NUMBER = 2 ** 31 - 1;

/** An empty parameter counts as absent. */
const allowEmpty = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => value || undefined, schema.optional());
const orderNumber = z.coerce
  .number()
  .int()
  .min(0)
  .transform((value) => Math.min(value, MAX_ORDER_NUMBER));

const ordersQuery = z.object({
  firstdate: allowEmpty(z.iso.date()),
  lastdate: allowEmpty(z.iso.date()),
  firstnum: allowEmpty(orderNumber),
  lastnum: allowEmpty(orderNumber),
});

const describeRoute = (summary: string) => ({
  tags: ['Easyfatt'],
  summary,
  description: 'The Basic password is an API key.',
});

async function importCatalog(context: Context, { company, keyName }: ErpCaller, path: string): Promise<string> {
  const catalog: BatchFile = { name: CATALOG_FILE_NAME, path };
  if (findEasyfattRoot(catalog) !== CATALOG_ROOT) return 'Il file non è un catalogo di Easyfatt.';
  const { status, problems } = await importBatch(context, company, [path], { channel: EASYFATT, actor: keyName });
  if (status === 'refused') return `Il catalogo è stato rifiutato. ${problems[0]?.message.it}`;
  if (status === 'held') {
    return `Il catalogo ritira o cambia troppi articoli o prezzi ed è in sospeso. Confermalo in ${context.publicUrl}/office/imports e ripeti l’invio.`;
  }
  await saveImageNames(context.db, company.id, catalog);
  return `OK\nImageSendURL=${context.publicUrl}${IMAGES_PATH}\nImageSendFinishURL=${context.publicUrl}${IMAGES_FINISHED_PATH}\n`;
}

export async function registerEasyfattRoutes(server: Server, context: Context): Promise<void> {
  requirePassword(server, context);
  await server.register(multipart);
  // The request that ends the pictures has no body that matters, whatever its type.
  server.addContentTypeParser('*', (_request, _body, done) => done(null));

  server.post(EASYFATT_PATH, { schema: describeRoute('Import the catalog in the multipart field `file`') }, (request) =>
    receiveFile(context, request, CATALOG_FILE_NAME, ({ path }) => importCatalog(context, getErpCaller(request), path)),
  );

  server.post(
    IMAGES_PATH,
    { schema: describeRoute('Import the picture in the multipart fields `file` and `fileName`') },
    (request) =>
      receiveFile(
        context,
        request,
        'image',
        async (image) => (await importImage(context, getErpCaller(request), image)) ?? 'OK',
      ),
  );

  server.route({
    method: ['GET', 'POST'],
    url: IMAGES_FINISHED_PATH,
    schema: describeRoute('End the pictures'),
    handler: () => 'OK',
  });

  const schema = { ...describeRoute('Download orders with their customers'), querystring: ordersQuery };
  server.get(EASYFATT_PATH, { schema, exposeHeadRoute: false }, async (request, reply) => {
    const { company } = getErpCaller(request);
    if ((await getExportChannel(context.db, company.id)) !== EASYFATT) {
      return reply
        .code(409)
        .send(`Gli ordini seguono un’altra strada. Scegli Easyfatt in ${context.publicUrl}/office/connections`);
    }
    const { firstdate = '', lastdate = '9999-12-31', firstnum = 0, lastnum } = request.query;
    const range = {
      firstDate: firstdate,
      lastDate: lastdate,
      firstNumber: firstnum,
      lastNumber: lastnum || MAX_ORDER_NUMBER,
    };
    await stageRequestedOrders(context, company, range);
    return reply
      .type('application/xml; charset=utf-8')
      .send(Readable.from(serializeOrders(context, company, range), { objectMode: false }));
  });
}
