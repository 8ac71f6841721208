import { setTimeout as delay } from 'node:timers/promises';
import { VAT_LOOKUP_TIMEOUT_MS, vatLookupResult, type VatLookupResult } from '@aco/domain/protocol/customers';
import { getVatCountry } from '@aco/domain/vat-number';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { VatRegistry } from '../customers/vat-registry';
import { parseViesAddress } from './vies-address';

const SERVED_PREFIXES = 'AT BE BG CY CZ DE DK EE EL ES FI FR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK XI'.split(
  ' ',
);
const TRANSIENT_ERROR = /^(SERVICE_UNAVAILABLE|MS_UNAVAILABLE|TIMEOUT|(GLOBAL|MS)_MAX_CONCURRENT_REQ(_TIME)?)$/;
const ABSENT_VALUES = ['---', 'N/A'];

const optionalText = z
  .string()
  .trim()
  .nullish()
  .transform((text) => (!text || ABSENT_VALUES.includes(text) ? '' : text));

const viesResponse = z.union([
  z.object({ errorWrappers: z.array(z.object({ error: z.string() })).min(1) }),
  z.object({ valid: z.boolean(), name: optionalText, address: optionalText }),
]);
type ViesResponse = z.infer<typeof viesResponse>;

interface ViesOptions {
  /** The full URL of the `check-vat-number` operation. */
  url: string;
  log: Logger;
  /** For the whole lookup, retry included. */
  timeoutMs?: number;
  retryDelayMs?: number;
}

async function postCheck(url: string, vatNumber: string, signal: AbortSignal): Promise<ViesResponse> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ countryCode: vatNumber.slice(0, 2), vatNumber: vatNumber.slice(2) }),
    redirect: 'error',
    signal,
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`VIES responded with HTTP ${response.status}`);
  return viesResponse.parse(JSON.parse(body));
}

const isTransientFailure = (response: ViesResponse): boolean =>
  'errorWrappers' in response && response.errorWrappers.some(({ error }) => TRANSIENT_ERROR.test(error));

function toLookupResult(response: ViesResponse, country: string): VatLookupResult {
  if ('errorWrappers' in response) {
    throw new Error(`VIES responded with ${response.errorWrappers.map(({ error }) => error).join(', ')}`);
  }
  if (!response.valid) return { status: 'not-found' };

  // Greece appends the trading name after `||`.
  const name = response.name.replace(/\|\|.*/s, '').replace(/\s+/g, ' ');
  return vatLookupResult.parse({ status: 'found', company: { name, ...parseViesAddress(response.address, country) } });
}

/** The European Commission's VAT registry. */
export function createViesRegistry(options: ViesOptions): VatRegistry {
  const { url, log, timeoutMs = VAT_LOOKUP_TIMEOUT_MS, retryDelayMs = 1_000 } = options;
  return {
    async lookUp(vatNumber) {
      if (!SERVED_PREFIXES.includes(vatNumber.slice(0, 2))) return { status: 'not-found' };

      const signal = AbortSignal.timeout(timeoutMs);
      try {
        let response = await postCheck(url, vatNumber, signal);
        if (isTransientFailure(response)) {
          await delay(retryDelayMs, undefined, { signal });
          response = await postCheck(url, vatNumber, signal);
        }
        return toLookupResult(response, getVatCountry(vatNumber));
      } catch (error) {
        log.warn({ err: error }, 'VAT registry lookup failed');
        return { status: 'unavailable' };
      }
    },
  };
}
