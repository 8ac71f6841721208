import { z } from 'zod';
import { TrytonError, type TrytonErrorCode } from '../tryton-error';

export interface RpcTarget {
  url: string;
  headers: Record<string, string>;
  timeoutMs: number;
}

const errorCodesByStatus: Record<number, TrytonErrorCode> = {
  401: 'login-refused',
  404: 'unknown-database',
  429: 'login-throttled',
};

// Tryton answers an exception with HTTP 200.
const userErrorBody = z.object({
  error: z.tuple([z.literal('UserError'), z.tuple([z.string(), z.string().nullable()], z.unknown())]),
});
const userWarningBody = z.object({
  error: z.tuple([z.literal('UserWarning'), z.tuple([z.string(), z.string()], z.unknown())]),
});
const exceptionBody = z.object({ error: z.tuple([z.string()], z.unknown()) });

function parseRpcError(body: unknown): TrytonError | null {
  const userError = userErrorBody.safeParse(body).data?.error[1];
  if (userError) return new TrytonError('user-error', `${userError[0]} ${userError[1] ?? ''}`.trim());
  const detail = userWarningBody.safeParse(body).data?.error[1][1] ?? exceptionBody.safeParse(body).data?.error[0];
  return detail === undefined ? null : new TrytonError('call-failed', detail);
}

const systemError = z.object({ cause: z.object({ code: z.string() }) });

async function fetchBody({ url, headers, timeoutMs }: RpcTarget, method: string, params: unknown[]): Promise<unknown> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ id: 1, method, params }),
      // Following a redirect would send the credentials to an address that nobody configured.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    if (!response.ok)
      throw new TrytonError(errorCodesByStatus[response.status] ?? 'unreachable', `HTTP ${response.status}`);
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof TrytonError || !(error instanceof Error)) throw error;
    if (error instanceof SyntaxError) throw new TrytonError('unexpected-response', method);
    throw new TrytonError('unreachable', systemError.safeParse(error).data?.cause.code ?? error.name);
  }
}

/** Makes one JSON-RPC call and validates its result. Every failure is thrown as a `TrytonError`. */
export async function postRequest<Result>(
  target: RpcTarget,
  method: string,
  params: unknown[],
  resultSchema: z.ZodType<Result>,
): Promise<Result> {
  const body = await fetchBody(target, method, params);
  const error = parseRpcError(body);
  if (error) throw error;
  const parsed = z.object({ id: z.literal(1), result: resultSchema }).safeParse(body);
  if (!parsed.success) throw new TrytonError('unexpected-response', method);
  return parsed.data.result;
}
