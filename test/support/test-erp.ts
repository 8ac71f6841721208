import { existsSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Feeds } from './feed-files';

/** Creates the ERP's side of the file exchange. `exportTo` is the server's export into a directory. */
export function createTestErp<Report>(
  directory: string,
  exportTo: (directory: string) => Promise<unknown>,
  importFeeds: (feeds: Feeds) => Promise<Report>,
) {
  const received = { orders: [], customers: [] };

  /** Consumes the exported files as an ERP does, so a repeated export shows as a duplicate in `received`. */
  async function receiveFiles() {
    await exportTo(directory);
    for (const [kind, documents] of Object.entries(received)) {
      const kindDirectory = join(directory, kind);
      const fileNames = existsSync(kindDirectory) ? readdirSync(kindDirectory) : [];
      for (const fileName of fileNames.filter((name) => name.endsWith('.json'))) {
        documents.push(JSON.parse(readFileSync(join(kindDirectory, fileName), 'utf8')));
        rmSync(join(kindDirectory, fileName));
      }
    }
    return received;
  }

  return {
    directory,
    /** Runs the export, then returns every order that the ERP has received so far. */
    receiveOrders: async () => [...(await receiveFiles()).orders],
    receiveOrderIds: async () => (await receiveFiles()).orders.map((order) => order.order_id),
    receiveCustomers: async () => [...(await receiveFiles()).customers],
    acceptOrder: (id: string, erpNumber = 'SO-1') =>
      importFeeds({ order_replies: [{ order_id: id, status: 'accepted', erp_number: erpNumber }] }),
    rejectOrder: (id: string, reason: string) =>
      importFeeds({ order_replies: [{ order_id: id, status: 'rejected', reason }] }),
    acceptCustomer: (id: string, erpCode: string) =>
      importFeeds({ customer_replies: [{ customer_id: id, status: 'accepted', erp_code: erpCode }] }),
    rejectCustomer: (id: string, reason: string) =>
      importFeeds({ customer_replies: [{ customer_id: id, status: 'rejected', reason }] }),
  };
}
