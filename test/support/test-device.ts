import { recordNames, recordType } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';
import { sql } from 'drizzle-orm';
import type { Query } from '../../app/src/core/db/store';
import { addItems } from '../../app/src/core/drafts/add-items';
import type { DraftResult } from '../../app/src/core/drafts/draft-result';
import { submitDraft } from '../../app/src/core/orders/submit-draft';
import type { Account } from '../../app/src/core/session/account';
import { resumeAccount, signIn, signOut, type Credentials } from '../../app/src/core/session/sign-in';
import { createNodeDevice } from './node-device';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Returns the value of a successful `result`, and throws on a refusal. */
export function unwrapResult<T>(result: DraftResult<T>): T {
  if (!result.ok) throw new Error(`Unexpected refusal: ${JSON.stringify(result.problem)}`);
  return result.value;
}

/** Creates the app's real core on a Node device. It starts signed out. */
export function createTestDevice(directory: string) {
  const { device, controls } = createNodeDevice(directory);
  let account: Account | null = null;

  function getAccount(): Account {
    if (!account) throw new Error('The test device is signed out');
    return account;
  }

  return {
    device,
    controls,
    /** The signed-in account. `restart` and `signIn` replace it. */
    get account() {
      return getAccount();
    },
    getStatus: () => getAccount().status.get(),
    read: <T>(query: Query<T>) => getAccount().store.read(query),
    sync: () => getAccount().sync(),
    goOffline: () => controls.setOnline(false),
    goOnline: () => controls.setOnline(true),

    async signIn(credentials: Credentials) {
      const result = await signIn(device, credentials, account ?? undefined);
      if (result.ok) account = result.account;
      return result;
    },

    async signOut() {
      await signOut(getAccount());
      account = null;
    },

    /** Adds `lines` to the customer's draft and queues it, without syncing. Returns the order id. */
    async submitOrder(customerRef: string, lines: [itemCode: string, qty: string][]) {
      const additions = lines.map(([itemCode, qty]) => ({ itemCode, qty }));
      const [{ draftId }] = (await addItems(getAccount(), { customerRef }, additions)).map(unwrapResult);
      return unwrapResult(await submitDraft(getAccount(), draftId)).id;
    },

    async restart() {
      await account?.store.close();
      account = await resumeAccount(device);
    },

    /** The server processes the next request to `path`, but the device never receives the response. */
    dropNextResponse(path: string) {
      controls.interceptor = async (requestPath, forward) => {
        if (requestPath !== path) return forward();
        controls.interceptor = null;
        await (await forward()).arrayBuffer();
        throw new TypeError('Network request failed');
      };
    },

    /** Returns the raw rows of every mirror table, in key order. */
    dumpMirror: () =>
      getAccount().store.read(async (db) => {
        const tables: Record<string, unknown[][]> = {};
        for (const name of recordNames) {
          const keyColumns = recordType(name).key.map((field) => `"${snakeCase(field)}"`);
          tables[name] = await db.values(sql.raw(`select * from ${snakeCase(name)} order by ${keyColumns.join()}`));
        }
        return tables;
      }),

    async close() {
      controls.setOnline(false);
      await account?.store.close();
      account = null;
    },
  };
}
