import { readCatalogRows } from '../../../core/catalog/catalog-rows';
import type { Buyer } from '../../../core/customers/find-customer';
import { findCurrentDraftId, readLatestLines } from '../../../core/drafts/read-draft';
import { saleTo } from '../../../core/prices/terms';
import { useAccount } from '../../../hooks/account';
import { useDraftQuantities } from '../../../hooks/use-draft-quantities';
import { useQuery } from '../../../hooks/use-query';
import { ItemRow } from '../list/item-row';
import { useOpenItem } from '../use-open-item';

const LATEST_LINE_COUNT = 5;

/** The draft's newest items with their steppers, for correcting a quantity between scans. */
export function LatestItems({ customer }: { customer: Buyer }) {
  const account = useAccount();
  const openItem = useOpenItem();
  const rows = useQuery(
    async (db) => {
      const draftId = await findCurrentDraftId(db, customer.ref);
      const lines = draftId ? await readLatestLines(db, draftId, LATEST_LINE_COUNT) : [];
      return readCatalogRows(db, saleTo(account, customer), [...new Set(lines.map((line) => line.itemCode))]);
    },
    [account, customer],
  );
  const draftQuantities = useDraftQuantities(rows?.map(({ item }) => item.code) ?? []);
  return rows?.map((row) => (
    <ItemRow key={row.item.code} row={row} draftQty={draftQuantities.get(row.item.code)} onOpen={openItem} />
  ));
}
