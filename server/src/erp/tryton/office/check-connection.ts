import { z } from 'zod';
import type { Message } from '../../import/problems';
import { withTrytonSession } from '../session';
import type { TrytonSettings } from '../tables';
import { TrytonError } from '../tryton-error';

export type ConnectionCheck =
  { ok: true; companyName: string; roundsTaxPerLine: boolean } | { ok: false; failure: Message };

export async function checkConnection(settings: TrytonSettings, currency: string): Promise<ConnectionCheck> {
  try {
    return await withTrytonSession(settings, currency, async ({ client, company }) => {
      const configuration = await client.readOne('account.configuration', 1, z.object({ tax_rounding: z.string() }));
      return { ok: true, companyName: company.name, roundsTaxPerLine: configuration.tax_rounding === 'line' };
    });
  } catch (error) {
    if (!(error instanceof TrytonError)) throw error;
    return { ok: false, failure: error.description };
  }
}
