import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

const { SharedObject } = globalThis.expo;

async function readBody(message: IncomingMessage): Promise<Buffer> {
  // As on Android, reading a truncated body never settles.
  const bytes = await buffer(message).catch(() => new Promise<never>(() => {}));
  return message.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes;
}

class NativeResponse extends SharedObject {
  message: IncomingMessage;
  bodyBytes: Promise<Buffer>;

  get status() {
    return this.message.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }

  async text() {
    return (await this.bodyBytes).toString();
  }

  async arrayBuffer() {
    return new Uint8Array(await this.bodyBytes).buffer;
  }
}

class NativeRequest extends SharedObject {
  response: NativeResponse;
  clientRequest?: ClientRequest;

  constructor(response: NativeResponse) {
    super();
    this.response = response;
  }

  start(url: string, { method, headers }, body: Uint8Array | null) {
    return new Promise<void>((resolve, reject) => {
      this.clientRequest = request(url, { method, headers: Object.fromEntries(headers), agent: false }, (message) => {
        this.response.message = message;
        this.response.bodyBytes = readBody(message);
        resolve();
      });
      this.clientRequest.on('error', reject).end(body && Buffer.from(body));
    });
  }

  cancel() {
    this.clientRequest?.destroy();
  }
}

/** The native half of expo/fetch, on real HTTP. */
export const fakeFetchModule = { NativeRequest, NativeResponse };
