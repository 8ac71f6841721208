import { VAT_LOOKUP_TIMEOUT_MS, vatLookup, type VatLookupResult } from '@aco/domain/protocol/customers';
import type { Account } from '../session/account';
import { jsonRequest } from '../session/http';

const NETWORK_MARGIN_MS = 5_000;

/** `vatNumber` is normalized. Being offline, like any other failure, gives the status `unavailable`. */
export async function lookUpVatNumber({ api }: Account, vatNumber: string): Promise<VatLookupResult> {
  const timeoutMs = VAT_LOOKUP_TIMEOUT_MS + NETWORK_MARGIN_MS;
  const response = await api.request({ ...jsonRequest(vatLookup, { vatNumber }), timeoutMs });
  return response.ok ? response.value : { status: 'unavailable' };
}
