import { z } from 'zod';
import { address, newCustomer, newCustomerDetails } from '../records/customers';
import * as f from '../records/fields';
import { isValidVatNumber, normalizeVatNumber } from '../vat-number';
import type { Endpoint } from './endpoint';

/** The rejection reasons that the server itself writes. The app recognizes them and shows them translated. */
export const rejectionReasons = {
  duplicateVat: 'A customer with this VAT number already exists',
  priceListNotAllowed: 'This price list may not be given to a new customer',
} as const;

const trimmedText = z.string().trim().pipe(f.name.schema);
const trimmedCode = z.string().trim().pipe(f.code.schema);

/** The rules of the new-customer form, which the server applies again. The output has the VAT number normalized. */
export const newCustomerInput = z
  .object({
    ...f.shapeOf(newCustomerDetails),
    name: trimmedText.refine(Boolean, 'Expected a name'),
    address: trimmedText,
    city: trimmedText,
    postcode: trimmedCode,
    province: trimmedCode,
    country: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, 'Expected a two-letter ISO country code'),
    email: trimmedText.refine((email) => !email || z.regexes.unicodeEmail.test(email), 'Expected an email address'),
    phone: trimmedText,
  })
  .overwrite((input) => ({ ...input, vatNumber: normalizeVatNumber(input.vatNumber, input.country) }))
  .refine((input) => isValidVatNumber(input.vatNumber), {
    path: ['vatNumber'],
    error: 'Expected a VAT number that is valid for its country',
  });

export const submitCustomer = {
  path: '/customers',
  summary: 'Submit a new customer. Sending it again is safe. One whose VAT number is taken is stored as rejected.',
  body: newCustomerInput.safeExtend({ id: f.id.schema, replacesId: f.id.schema.optional() }),
  reply: z.object({ id: z.string(), status: newCustomer.status.schema, reason: z.string() }),
} satisfies Endpoint;
export type SubmittedCustomer = z.output<typeof submitCustomer.body>;

export const deleteCustomer = {
  path: '/customers/delete',
  summary: 'Delete a new customer, unless it has an ERP code or submitted orders',
  body: z.object({ id: f.id.schema }),
  reply: z.object({ id: z.string(), deleted: z.boolean() }),
} satisfies Endpoint;

/** A found company's fields are '' where the registry withholds them. */
export const vatLookupResult = z.discriminatedUnion('status', [
  z.object({ status: z.literal('found'), company: z.object(f.shapeOf({ name: f.name, ...address })) }),
  z.object({ status: z.literal(['not-found', 'unavailable']) }),
]);
export type VatLookupResult = z.infer<typeof vatLookupResult>;

export const vatLookup = {
  path: '/customers/vat-lookup',
  summary: 'Look up a VAT number, with its country prefix, in the VAT registry',
  body: z.object({ vatNumber: z.string().regex(/^[A-Z]{2}[A-Z0-9+*]{2,20}$/) }),
  reply: vatLookupResult,
} satisfies Endpoint;

/** The server answers a lookup within this time, retry included. The registry can take 12 s over a good answer. */
export const VAT_LOOKUP_TIMEOUT_MS = 25_000;
