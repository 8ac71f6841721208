import { z } from 'zod';
import { newCustomer, newCustomerDetails } from '../records/customers';
import * as f from '../records/fields';
import type { Endpoint } from './endpoint';

export const submitCustomer = {
  path: '/customers',
  summary: 'Submit a new customer. One whose VAT number is taken is stored as rejected.',
  body: z.object({ id: f.id.schema, ...f.shapeOf(newCustomerDetails) }),
  reply: z.object({ id: z.string(), status: newCustomer.status.schema, reason: z.string() }),
} satisfies Endpoint;
