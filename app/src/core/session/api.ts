import { logout, refresh, type Tokens } from '@aco/domain/protocol/auth';
import type { BodyOf, Endpoint, ReplyOf } from '@aco/domain/protocol/endpoint';
import pLimit from 'p-limit';
import type { Device } from '../device';
import { jsonRequest, send, type Answer, type Request } from './http';
import { removeSession, saveSession, type SavedSession } from './saved-session';

/** The server, called as the signed-in user. */
export interface Api {
  call<E extends Endpoint>(endpoint: E, body: BodyOf<E>): Promise<Answer<ReplyOf<E>>>;
  download(path: string): Promise<Answer<Uint8Array>>;
  request<T>(request: Request<T>): Promise<Answer<T>>;
  replaceTokens(tokens: Tokens): Promise<void>;
  /** Forgets the tokens, and tells the server if it can be reached. */
  endSession(): Promise<void>;
}

async function readFile(response: Response) {
  // A Wi-Fi portal's page must not be cached as a picture or a PDF.
  if (response.headers.get('content-type')?.includes('text/html')) throw new Error('Not a file');
  return new Uint8Array(await response.arrayBuffer());
}

export function createApi({ network, secrets }: Device, initial: SavedSession): Api {
  const { serverUrl } = initial;
  const inTurn = pLimit(1);
  let session: SavedSession | null = initial;

  async function keep({ accessToken, refreshToken }: Tokens) {
    // Saved before use, because using the new tokens ends the old ones.
    const renewed = { ...initial, accessToken, refreshToken };
    await saveSession(secrets, renewed);
    session = renewed;
  }

  /** Calls that were refused together share one refresh. */
  const renew = (refused: Tokens) =>
    inTurn(async (): Promise<Answer<Tokens>> => {
      if (!session) return { ok: false, why: 'signed-out' };
      if (session !== refused) return { ok: true, value: session };
      const answer = await send(network, serverUrl, jsonRequest(refresh, { refreshToken: session.refreshToken }));
      if (answer.ok) await keep(answer.value);
      return answer;
    });

  async function request<T>(call: Request<T>): Promise<Answer<T>> {
    const sendWith = ({ accessToken }: Tokens) =>
      send(network, serverUrl, { ...call, headers: { ...call.headers, authorization: `Bearer ${accessToken}` } });

    const used = session;
    if (!used) return { ok: false, why: 'signed-out' };
    const answer = await sendWith(used);
    if (answer.ok || answer.why !== 'signed-out') return answer;
    const renewed = await renew(used);
    return renewed.ok ? sendWith(renewed.value) : renewed;
  }

  return {
    request,
    call: (endpoint, body) => request(jsonRequest(endpoint, body)),
    download: (path) => request({ path, timeoutMs: 120_000, read: readFile }),
    replaceTokens: (tokens) => inTurn(() => keep(tokens)),
    endSession: () =>
      inTurn(async () => {
        await removeSession(secrets);
        if (session) void send(network, serverUrl, jsonRequest(logout, { refreshToken: session.refreshToken }));
        session = null;
      }),
  };
}
