import { useState } from 'react';
import { searchCustomers } from '../core/customers/search-customers';
import { useToday } from './account';
import { useQuery } from './use-query';

const PAGE_SIZE = 50;

/** The state of a searchable customer list. `rows` is undefined until the first result. */
export function useCustomerSearch() {
  const today = useToday();
  const [query, setQuery] = useState({ text: '', overdueOnly: false, limit: PAGE_SIZE });
  const rows = useQuery((db) => searchCustomers(db, { ...query, today }), [query, today]);
  const hasMoreRows = rows !== undefined && rows.length >= query.limit;
  return {
    rows,
    text: query.text,
    overdueOnly: query.overdueOnly,
    setText: (text: string) => setQuery({ ...query, text, limit: PAGE_SIZE }),
    setOverdueOnly: (overdueOnly: boolean) => setQuery({ ...query, overdueOnly, limit: PAGE_SIZE }),
    clearFilters: () => setQuery({ text: '', overdueOnly: false, limit: PAGE_SIZE }),
    loadMore: () => {
      // The query re-reads the rows before the new ones; doubling `limit` keeps the total work linear.
      if (hasMoreRows) setQuery({ ...query, limit: query.limit * 2 });
    },
  };
}
