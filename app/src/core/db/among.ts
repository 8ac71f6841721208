import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, but with one parameter however long the list is. */
export const among = (column: SQLWrapper, values: readonly (string | number)[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
