import { createReadStream, existsSync } from 'node:fs';
import { DOCUMENT_PDF_PATH, documentKey } from '@aco/domain/protocol/documents';
import { roles } from '@aco/domain/records/company';
import type { Context } from '../context';
import { HttpRefusal, sendRefusal } from '../http/refusals';
import { getCaller, requireRoles } from '../http/require-roles';
import { bearerSecurity } from '../http/serve-endpoint';
import type { Server } from '../http/server-type';
import { findDocumentPdfPath } from '../media/document-pdfs';
import { findVisibleDocument } from './find-visible-document';

export function registerDocumentRoutes(server: Server, context: Context): void {
  const schema = {
    summary: "Download the PDF of one of the user's documents",
    querystring: documentKey,
    security: bearerSecurity,
  };
  server.get(DOCUMENT_PDF_PATH, { ...requireRoles(context, roles), schema }, async (request, reply) => {
    const caller = getCaller(request);
    const document = await findVisibleDocument(context.db, caller, request.query);
    if (!document)
      return sendRefusal(reply, new HttpRefusal(404, 'document-not-found', 'No visible document has this key'));

    const path = await findDocumentPdfPath(context, caller.company, document.pdf);
    if (!path || !existsSync(path)) {
      return sendRefusal(reply, new HttpRefusal(404, 'pdf-not-found', `Document ${document.number} has no stored PDF`));
    }
    return reply.type('application/pdf').header('cache-control', 'no-store').send(createReadStream(path));
  });
}
