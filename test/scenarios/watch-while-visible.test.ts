import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openStore } from '../../app/src/core/db/open-store';
import { watchWhileVisible } from '../../app/src/core/db/watch-while-visible';
import { readFact, writeFact } from '../../app/src/core/session/facts';
import { createNodeDevice } from '../support/node-device';

/** Watches a query until its first result, then hides it. */
async function createHiddenWatcher() {
  const directory = mkdtempSync(join(tmpdir(), 'aco-test-'));
  const store = await openStore(await createNodeDevice(directory).device.openDatabase('test'));
  onTestFinished(async () => {
    await store.close();
    rmSync(directory, { recursive: true });
  });
  const drainQueries = () => store.read(async () => {});

  let isVisible = true;
  let notifyShown;
  const visibility = {
    isVisible: () => isVisible,
    onShow(listener) {
      notifyShown = listener;
      return () => {};
    },
  };
  const results = [];
  const recordResult = (result) => results.push(result);
  watchWhileVisible(store, visibility, (db) => readFact(db, 'orderCount'), recordResult, recordResult);
  await drainQueries();
  isVisible = false;

  return {
    results,
    async write(orderCount) {
      await store.write((db) => writeFact(db, 'orderCount', orderCount));
      await drainQueries();
    },
    async show() {
      isVisible = true;
      notifyShown();
      await drainQueries();
    },
  };
}

test('writes made while hidden cause one run when shown', async () => {
  const watcher = await createHiddenWatcher();
  await watcher.write(1);
  await watcher.write(2);

  await watcher.show();

  expect(watcher.results).toEqual([null, 2]);
});

test('showing does not re-run a query whose tables are unchanged', async () => {
  const watcher = await createHiddenWatcher();

  await watcher.show();

  expect(watcher.results).toEqual([null]);
});
