import helmet from 'helmet';
import type { Server } from './server-type';

/** The browser app loads nothing from other origins. SQLite and the barcode reader are WebAssembly. */
export function registerSecurityHeaders(server: Server): void {
  // @fastify/helmet would validate and serialize these options again for each request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web inserts its style rules at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        // A PDF opened from a blob URL inherits this policy, and the browser's viewer is an embedded object.
        objectSrc: ['blob:'],
        frameSrc: ['blob:'],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  server.addHook('onRequest', (request, reply, done) => {
    // The HTTP cache of a browser or a phone outlives a sign-out. Routes that serve public files override this.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}
