import { getVatCountry } from '@aco/domain/vat-number';
import type { VatRegistry } from '@aco/server/customers/vat-registry';

/** Valid Italian numbers that give each kind of answer. Every other number is found. */
export const fakeVatNumbers = { found: 'IT76543210017', notFound: 'IT11111110018', unavailable: 'IT22222220018' };

const registeredCompany = {
  name: 'TRATTORIA DEL PONTE SRL',
  address: 'VIA GIUSEPPE GARIBALDI 12',
  postcode: '10122',
  city: 'TORINO',
  province: 'TO',
};

export const fakeVatRegistry: VatRegistry = {
  lookUp(vatNumber) {
    if (vatNumber === fakeVatNumbers.notFound) return Promise.resolve({ status: 'not-found' });
    if (vatNumber === fakeVatNumbers.unavailable) return Promise.resolve({ status: 'unavailable' });
    return Promise.resolve({ status: 'found', company: { ...registeredCompany, country: getVatCountry(vatNumber) } });
  },
};
