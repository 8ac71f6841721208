import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';

const { SharedObject } = globalThis.expo;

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
        // As on Android, reading a truncated body never settles.
        this.response.bodyBytes = buffer(message).catch(() => new Promise(() => {}));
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
