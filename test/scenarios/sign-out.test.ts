import { createStore } from 'jotai';
import { expect, test } from 'vitest';
import { SHARE_DIRECTORY } from '../../app/src/core/device';
import { accountAtom } from '../../app/src/hooks/account';
import { signOutAtom } from '../../app/src/hooks/sign-out';
import { updateRows } from '../support/feed-files';
import { sampleFeeds } from '../support/sample-feeds';
import { useTestEnvironment } from '../support/use-test-environment';

async function signOutWithQueuedOrder() {
  const environment = await useTestEnvironment();
  const agent = await environment.signIn('agent');
  const orderId = await agent.submitOrder('C0042', [['VT-120', '3']]);
  await agent.signOut();
  return { ...environment, agent, orderId };
}

test('signing out removes the downloaded data', async () => {
  const { agent } = await signOutWithQueuedOrder();
  await agent.signIn(agent.user);

  expect(Object.values(await agent.dumpMirror()).flat()).toEqual([]);
});

test('signing out removes the last shared file', async () => {
  const agent = await (await useTestEnvironment()).signIn('agent');
  await agent.device.files.write(`${SHARE_DIRECTORY}/invoice.pdf`, Uint8Array.of(1));
  await agent.signOut();

  expect(await agent.device.files.list(SHARE_DIRECTORY)).toEqual([]);
});

test('a queued order is sent when the same user signs in again', async () => {
  const { agent, erp, orderId } = await signOutWithQueuedOrder();
  await agent.signIn(agent.user);
  await agent.sync();

  expect(await erp.receiveOrderIds()).toEqual([orderId]);
});

test('another user of the device does not inherit the queued order', async () => {
  const { agent, createUser } = await signOutWithQueuedOrder();
  await agent.signIn(await createUser('manager'));

  expect(agent.getStatus().pending).toBe(0);
});

test('a pull that completes during the sign-out does not save its cursor', async () => {
  const { signIn, importFeeds } = await useTestEnvironment();
  const agent = await signIn('agent');
  await importFeeds({ items: updateRows(sampleFeeds.items, { code: 'TE-100' }, { name: 'Renamed tee' }) });
  let signingOut;
  agent.controls.interceptor = async (_path, forward) => {
    agent.controls.interceptor = null;
    const response = await forward();
    // Blocks the store until the pull reports progress, by which time its write is queued behind the sign-out's.
    void agent.read(() => new Promise((resolve) => agent.account.status.subscribe(resolve)));
    signingOut = agent.signOut();
    return response;
  };
  await agent.sync();
  await signingOut;
  await agent.signIn(agent.user);
  await agent.sync();

  expect((await agent.dumpMirror()).items).toHaveLength(sampleFeeds.items.length);
});

test('a sign-out that cannot erase the data does not look complete', async () => {
  const agent = await (await useTestEnvironment()).signIn('agent');
  const atoms = createStore();
  atoms.set(accountAtom, agent.account);
  agent.controls.beforeSql = (statement) => {
    if (statement === 'commit') throw new Error('The disk is full');
  };

  await expect(atoms.set(signOutAtom)).rejects.toThrow('The disk is full');
  expect(atoms.get(accountAtom)).toBe(agent.account);
});
