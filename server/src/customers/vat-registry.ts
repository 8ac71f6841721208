import type { VatLookupResult } from '@aco/domain/protocol/customers';

export interface VatRegistry {
  /** `vatNumber` is normalized. Never rejects: any failure is the status `unavailable`. */
  lookUp(vatNumber: string): Promise<VatLookupResult>;
}
