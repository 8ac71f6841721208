import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CustomerRef } from '../customers/find-customer';
import { selectSubmissionIds } from '../customers/submission-ids';

type CustomerFields<Value> = { customerCode: Value; newCustomerId: Value };

export const getCustomerRef = (order: CustomerFields<string>): CustomerRef => order.customerCode || order.newCustomerId;

/** Matches the rows of one customer, whether they were entered before or after it received its ERP code. */
export const matchCustomer = (columns: CustomerFields<SQLWrapper>, customerRef: CustomerRef): SQL => sql`(
  ${columns.customerCode} in (select ${customerRef} union select erp_code from new_customers where id = ${customerRef} and erp_code <> '')
  or ${columns.newCustomerId} in ${selectSubmissionIds(customerRef)})`;
