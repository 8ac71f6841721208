import { createReadStream, existsSync } from 'node:fs';
import { DOCUMENT_PDF_PATH, documentKey } from '@aco/domain/protocol/documents';
import { roles } from '@aco/domain/records/company';
import type { Context } from '../context';
import { HttpRefusal, sendRefusal } from '../http/refusals';
import { getCaller, requireRoles } from '../http/require-roles';
import { bearerSecurity } from '../http/serve-endpoint';
import type { Server } from '../http/server-type';
import { findDocumentPdfPath } from '../media/document-pdfs';
import { buildCourtesyCopy } from './courtesy-copy';
import { findVisibleDocument } from './find-visible-document';
import { findDocumentDetail, readContentFromSales } from './read-document-content';

export function registerDocumentRoutes(server: Server, context: Context): void {
  const schema = {
    summary: "Download the PDF of one of the user's documents, or a courtesy copy if the ERP sent none",
    querystring: documentKey,
    security: bearerSecurity,
  };
  server.get(DOCUMENT_PDF_PATH, { ...requireRoles(context, roles), schema }, async (request, reply) => {
    const caller = getCaller(request);
    const document = await findVisibleDocument(context.db, caller, request.query);
    if (!document)
      return sendRefusal(reply, new HttpRefusal(404, 'document-not-found', 'No visible document has this key'));

    reply.type('application/pdf');
    const detail = await findDocumentDetail(context.db, caller.company.id, document);
    for (const pdfName of [document.pdf, detail?.pdf]) {
      const path = pdfName && (await findDocumentPdfPath(context, caller.company, pdfName));
      if (path && existsSync(path)) return reply.send(createReadStream(path));
    }
    const content = detail?.content ?? (await readContentFromSales(context.db, caller.company.id, document));
    return reply.send(await buildCourtesyCopy(context, caller, document, content));
  });
}
