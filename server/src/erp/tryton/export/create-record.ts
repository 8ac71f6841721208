import type { TrytonClient } from '../rpc/client';
import { isTrytonError } from '../tryton-error';

type CreateResult = { ok: true; id: number } | { ok: false; reason: string };

/** A business error is returned, since nothing was created. Any other failure throws, since the record may exist. */
export async function createRecord(client: TrytonClient, model: string, values: object): Promise<CreateResult> {
  try {
    return { ok: true, id: await client.create(model, values) };
  } catch (error) {
    if (!isTrytonError(error, 'user-error')) throw error;
    return { ok: false, reason: error.detail };
  }
}
