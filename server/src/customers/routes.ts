import { deleteCustomer, submitCustomer, vatLookup } from '@aco/domain/protocol/customers';
import { headers } from '@aco/domain/protocol/endpoint';
import { staffRoles } from '@aco/domain/records/company';
import type { Context } from '../context';
import { HttpRefusal } from '../http/refusals';
import { serveEndpoint } from '../http/serve-endpoint';
import type { Server } from '../http/server-type';
import { deleteNewCustomer } from './delete-new-customer';
import { receiveNewCustomer } from './receive-new-customer';

export function registerCustomerRoutes(server: Server, context: Context): void {
  serveEndpoint(server, context, submitCustomer, staffRoles, async (caller, body, request) => {
    const result = await receiveNewCustomer(context, caller, body, request.headers[headers.firstTriedIn]?.toString());
    if (!result.ok) return new HttpRefusal(409, result.error, `Customer ${body.id} exists with different content`);
    const { id, status, reason } = result.customer;
    return { id, status, reason };
  });

  serveEndpoint(server, context, deleteCustomer, staffRoles, async (caller, { id }) => ({
    id,
    deleted: await deleteNewCustomer(context, caller, id),
  }));

  serveEndpoint(server, context, vatLookup, staffRoles, (_caller, { vatNumber }) =>
    context.vatRegistry.lookUp(vatNumber),
  );
}
