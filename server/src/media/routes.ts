import { createReadStream, existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { roles } from '@aco/domain/records/company';
import { z } from 'zod';
import type { Context } from '../context';
import { HttpRefusal, sendRefusal } from '../http/refusals';
import { getCaller, requireRoles } from '../http/require-roles';
import { bearerSecurity } from '../http/serve-endpoint';
import type { Server } from '../http/server-type';
import { getMediaPath, HASH_PATTERN } from './media-store';

const servedKinds = [
  { kind: 'thumbnails', contentType: 'image/jpeg', summary: 'Download the thumbnail of a picture or logo' },
  { kind: 'pictures', contentType: 'image/jpeg', summary: 'Download a picture or logo at screen size' },
  // An attachment may be HTML or SVG, which a browser must not render on this origin.
  { kind: 'attachments', contentType: 'application/octet-stream', summary: 'Download an item’s attachment' },
] as const;

export function registerMediaRoutes(server: Server, context: Context): void {
  const params = z.object({ hash: z.string() });
  for (const { kind, contentType, summary } of servedKinds) {
    const options = {
      ...requireRoles(context, roles),
      compress: false as const,
      schema: { summary, params, security: bearerSecurity },
    };
    server.get(`/files/${kind}/:hash`, options, async (request, reply) => {
      const { hash } = params.parse(request.params);
      const path = HASH_PATTERN.test(hash) && getMediaPath(context, getCaller(request).company, kind, hash);
      if (!path || !existsSync(path))
        return sendRefusal(reply, new HttpRefusal(404, 'file-not-found', 'No file has this hash'));
      return reply
        .type(contentType)
        .header('content-length', (await stat(path)).size)
        .send(createReadStream(path));
    });
  }
}
