// Hosts a test environment in plain Node, because Jest's React Native runtime cannot load the server.
import { createPasswordLinkByEmail } from '@aco/server/auth/passwords';
import { getRelativeDay, parseRows, sampleFeeds } from '../../support/sample-feeds';
import { startTestEnvironment } from '../../support/test-environment';

const invoiceDay = getRelativeDay(0);

/** With an item that has only a list price, a backordered one, and an invoice for the charts and history lists. */
const feeds = {
  ...sampleFeeds,
  items: [...sampleFeeds.items, { code: 'GA-010', name: 'Gasket', unit: 'pcs', vat_rate: '22' }],
  price_list_rows: [
    ...sampleFeeds.price_list_rows,
    { price_list: 'L1', item_code: 'GA-010', price: '1.50', min_qty: '1' },
  ],
  stock: [...sampleFeeds.stock, { item_code: 'TE-100', warehouse_code: 'A', on_hand: '0', backordered: '24' }],
  documents: parseRows(`
    type,number,date,customer_code,total
    invoice,FT-3,${invoiceDay},C0042,97.60`),
  sales_lines: parseRows(`
    date,customer_code,item_code,qty,amount,doc_no
    ${invoiceDay},C0042,EL-090,40,80.00,FT-3`),
  commissions: parseRows(`
    agent_code,doc_no,doc_date,base,rate,amount,customer_code
    A1,FT-3,${invoiceDay},80.00,5,4.00,C0042`),
};

const environment = await startTestEnvironment({ feeds });
const createPasswordLink = (email: string) =>
  createPasswordLinkByEmail({ ...environment.context, publicUrl: environment.serverUrl }, email);
const { createUser, importFeeds } = environment;
const methods = { createUser, importFeeds, createPasswordLink, ...environment.erp };

process.on('message', async ({ method, args }) => process.send(await methods[method](...args)));
process.once('disconnect', environment.stop);
process.send('ready');
