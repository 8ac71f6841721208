import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { customers } from '../../db/tables';
import type { Server } from '../../http/server-type';
import { InputField } from '../kit/form';
import { listQuery, matchSearch } from '../kit/pagination';
import { useTexts } from '../page-state';
import { getAdmin } from '../session';
import { customerTexts } from './texts';

const MAX_SUGGESTION_COUNT = 20;

/** `office.js` fills the suggestions while the admin types, since a company may have thousands of customers. */
export function CustomerCodeField(props: { label: string; name: string; value?: string; error?: string }) {
  return (
    <div data-field="customer">
      <InputField
        {...props}
        hint={useTexts(customerTexts).codeHint}
        list="customer-suggestions"
        autocomplete="off"
        data-suggestions-url="/office/customer-suggestions"
      />
      <datalist id="customer-suggestions" />
    </div>
  );
}

export function registerCustomerSuggestions(server: Server, { db }: Context): void {
  server.get('/customer-suggestions', { schema: { querystring: listQuery } }, async (request) => {
    const matchesSearch = matchSearch(request.query.search, [customers.code, customers.name, customers.vatNumber]);
    return db
      .select({ value: customers.code, label: customers.name })
      .from(customers)
      .where(and(eq(customers.companyId, getAdmin(request).company.id), matchesSearch))
      .orderBy(customers.name)
      .limit(MAX_SUGGESTION_COUNT);
  });
}
