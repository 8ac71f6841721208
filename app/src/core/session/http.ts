import {
  headers,
  PROTOCOL,
  refusal,
  type BodyOf,
  type Endpoint,
  type Refusal,
  type ReplyOf,
} from '@aco/domain/protocol/endpoint';
import type { Network } from '../device';

/** Why a call got no verdict. `unreachable` covers all that is not our server's answer: a timeout, a proxy, a Wi-Fi portal. */
export type Trouble = 'offline' | 'unreachable' | 'signed-out' | 'update-needed' | 'too-many-tries';

export type Answer<T> =
  | { ok: true; value: T }
  /** `errorCode` is the `error` of the server's response, if there was one. */
  | { ok: false; why: Trouble; errorCode?: string }
  | { ok: false; why: 'refused'; refusal: Refusal };

/** For a call that our server never refuses, where a refusal means that something else has answered. */
export const getTrouble = <Why extends Trouble>(why: Why | 'refused'): Why | 'unreachable' =>
  why === 'refused' ? 'unreachable' : why;

export interface Request<T> {
  path: string;
  /** Sent as JSON with POST. Without it the request is a GET. */
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs: number;
  /** Reads a successful response, and throws if it is not what our server would send. */
  read(response: Response): Promise<T>;
}

export const jsonRequest = <E extends Endpoint>(endpoint: E, body: BodyOf<E>): Request<ReplyOf<E>> => ({
  path: endpoint.path,
  body,
  timeoutMs: 15_000,
  read: async (response) => endpoint.reply.parse(await response.json()) as ReplyOf<E>,
});

const troubleByStatus: Record<number, Trouble> = {
  401: 'signed-out',
  408: 'unreachable',
  426: 'update-needed',
  429: 'too-many-tries',
};

export async function send<T>(network: Network, serverUrl: string, request: Request<T>): Promise<Answer<T>> {
  if (!(await network.isOnline())) return { ok: false, why: 'offline' };

  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), request.timeoutMs);
  const posts = request.body !== undefined;
  try {
    const response = await network.fetch(serverUrl + request.path, {
      method: posts ? 'POST' : 'GET',
      headers: {
        [headers.protocol]: String(PROTOCOL),
        ...(posts && { 'content-type': 'application/json' }),
        ...request.headers,
      },
      body: JSON.stringify(request.body),
      // A token goes only to our own server.
      redirect: 'error',
      signal: abort.signal,
    });
    if (response.ok) return { ok: true, value: await request.read(response) };

    const refused = refusal.parse(await response.json());
    const why = response.status >= 500 ? 'unreachable' : troubleByStatus[response.status];
    return why ? { ok: false, why, errorCode: refused.error } : { ok: false, why: 'refused', refusal: refused };
  } catch {
    return { ok: false, why: (await network.isOnline()) ? 'unreachable' : 'offline' };
  } finally {
    clearTimeout(timer);
  }
}
