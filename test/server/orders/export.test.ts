import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { companies } from '@aco/server/companies/tables';
import { completeExport, listStaged, stageWaiting } from '@aco/server/erp/export/export-steps';
import { exportToDirectory } from '@aco/server/erp/export/export-to-directory';
import { eq, sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { getRelativeDay } from '../../support/sample-feeds';
import { useApiCompanyFactory } from './order-fixtures';

const createCompany = useApiCompanyFactory();

test('the order file has everything that was entered', async () => {
  const { agent, erp } = await createCompany();
  const { id } = await agent.postOrder({ discount: '5', note: 'Boxed' }, { number: 'A-0001', reference: 'PO 7' });
  const expectedLine = {
    item_code: 'VT-120',
    qty: 3,
    unit_price: '8.00',
    discount_pct: '5',
    discount: '5',
    kind: 'sale',
    price_overridden: false,
    vat_rate: '22',
    line_total: '22.80',
    note: 'Boxed',
  };
  expect(await erp.receiveOrders()).toMatchObject([
    {
      order_id: id,
      number: 'A-0001',
      export_number: 1,
      date: getRelativeDay(0),
      customer_erp_code: 'C0042',
      agent_code: 'A1',
      ship_to_code: null,
      delivery_date: null,
      reference: 'PO 7',
      notes: '',
      total_net: '22.80',
      total_vat: '5.02',
      lines: [expectedLine],
    },
  ]);
});

test('the orders of one batch are numbered in the order of their arrival', async () => {
  const { agent, context, company, getOrder } = await createCompany();
  const ids = [(await agent.postOrder()).id, (await agent.postOrder()).id, (await agent.postOrder()).id];
  const expected = ids.map((id, index) => ({ id, exportNumber: index + 1 }));
  expect((await stageWaiting(context, company, 'connector')).orders).toMatchObject(expected);
  expect(await Promise.all(ids.map((id) => getOrder(id)))).toMatchObject(expected);
});

test('a chain is exported as typed, with its exact single equivalent', async () => {
  const { agent, erp } = await createCompany();
  await agent.postOrder({ itemCode: 'CF-250', qty: '1000', unitPrice: '12.40', discount: '35+10+5+2' });
  const [order] = await erp.receiveOrders();
  expect(order.lines[0]).toMatchObject({ discount: '35+10+5+2', discount_pct: '45.5365', line_total: '6753.47' });
});

test('the CSV format keeps a formula as text', async () => {
  const { agent, context, company, erp } = await createCompany();
  await context.db.update(companies).set({ exportFormat: 'csv' }).where(eq(companies.id, company.id));
  const { id } = await agent.postOrder({}, { notes: '=1+1,\n"x"' });
  await exportToDirectory(context, company, erp.directory);
  const content = readFileSync(join(erp.directory, 'orders', `${id}.csv`), 'utf8');
  expect(Papa.parse(content, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { order_id: id, item_code: 'VT-120', line_total: '24.00', notes: `'=1+1,\n"x"` },
  ]);
});

test('concurrent exports into two directories write each of 105 orders once', async () => {
  const { agent, context, company, createDirectory } = await createCompany();
  await Promise.all(Array.from({ length: 105 }, () => agent.postOrder()));
  const directories = [createDirectory(), createDirectory()];
  await Promise.all(directories.map((directory) => exportToDirectory(context, company, directory)));
  const paths = directories.flatMap((directory) => readdirSync(directory, { recursive: true, encoding: 'utf8' }));
  const orderPaths = paths.filter((path) => path.endsWith('.json'));
  expect([orderPaths.length, new Set(orderPaths).size]).toEqual([105, 105]);
});

test('a connector is offered its staged orders until it completes them, and the directory never gets them', async () => {
  const { agent, context, company, erp } = await createCompany();
  const { id } = await agent.postOrder();
  const batch = await stageWaiting(context, company, 'connector');
  expect(await erp.receiveOrderIds()).toEqual([]);
  expect((await listStaged(context, company, 'connector')).orders).toMatchObject([{ id }]);
  await completeExport(context, company, batch);
  expect((await listStaged(context, company, 'connector')).orders).toEqual([]);
});

describe('an order reaches the ERP once after a failure', () => {
  /** Makes every commit fail that moves an order to `exportState`. Returns the function that removes the fault. */
  async function injectCommitFailure({ db }, exportState) {
    await db.execute(
      sql.raw(`
      create function fail_commit() returns trigger language plpgsql as 'begin raise division_by_zero; end';
      create constraint trigger fail_commit after update on orders initially deferred
        for each row when (new.export_state = '${exportState}') execute function fail_commit()`),
    );
    return () => db.execute(sql`drop function fail_commit cascade`);
  }

  test('between the temporary file and "staged"', async () => {
    const { agent, context, erp } = await createCompany();
    const { id } = await agent.postOrder();
    const removeFault = await injectCommitFailure(context, 'staged');
    await expect(erp.receiveOrders()).rejects.toThrow();
    await removeFault();
    expect(await erp.receiveOrderIds()).toEqual([id]);
    expect(readdirSync(erp.directory)).toEqual(['customers', 'orders']);
  });

  test('between "staged" and the rename, even if the next export is to another directory', async () => {
    const { agent, context, company, createDirectory, erp } = await createCompany();
    const { id } = await agent.postOrder();
    writeFileSync(join(erp.directory, 'orders'), 'a file where the directory belongs');
    await expect(erp.receiveOrders()).rejects.toThrow();
    rmSync(join(erp.directory, 'orders'));
    await exportToDirectory(context, company, createDirectory());
    expect(await erp.receiveOrderIds()).toEqual([id]);
  });

  test('between the rename and "done", when the ERP has consumed the file', async () => {
    const { agent, context, erp, getOrder } = await createCompany();
    const { id } = await agent.postOrder();
    const removeFault = await injectCommitFailure(context, 'done');
    await expect(erp.receiveOrders()).rejects.toThrow();
    await removeFault();
    rmSync(join(erp.directory, 'orders', `${id}.json`));
    expect(await erp.receiveOrderIds()).toEqual([]);
    expect((await getOrder(id)).exportState).toBe('done');
  });
});
