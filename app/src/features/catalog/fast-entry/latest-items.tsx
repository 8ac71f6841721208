import { readCatalogRows } from '../../../core/catalog/catalog-rows';
import type { Buyer } from '../../../core/customers/find-customer';
import { findCurrentDraftId, readDraftQuantities, readLatestLines } from '../../../core/drafts/read-draft';
import { saleTo } from '../../../core/prices/terms';
import { useAccount } from '../../../hooks/account';
import { useQuery } from '../../../hooks/use-query';
import { ItemRow } from '../list/item-row';
import { useOpenItem } from '../use-open-item';

const LATEST_LINE_COUNT = 5;

/** The draft's newest items with their steppers, for correcting a quantity between scans. */
export function LatestItems({ customer }: { customer: Buyer }) {
  const account = useAccount();
  const openItem = useOpenItem();
  const latest = useQuery(
    async (db) => {
      const draftId = await findCurrentDraftId(db, customer.ref);
      const lines = draftId ? await readLatestLines(db, draftId, LATEST_LINE_COUNT) : [];
      const itemCodes = [...new Set(lines.map((line) => line.itemCode))];
      return {
        rows: await readCatalogRows(db, saleTo(account, customer), itemCodes),
        quantities: await readDraftQuantities(db, customer.ref, itemCodes),
      };
    },
    [account, customer],
  );
  return latest?.rows.map((row) => (
    <ItemRow key={row.item.code} row={row} draftQty={latest.quantities.get(row.item.code)} onOpen={openItem} />
  ));
}
