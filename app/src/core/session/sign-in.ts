import { dayIn } from '@aco/domain/days';
import { login } from '@aco/domain/protocol/auth';
import { pullLine } from '@aco/domain/protocol/pull';
import { SHARE_DIRECTORY, type Device } from '../device';
import { applyStagedSteps } from '../sync/apply';
import { forgetCursor, stagePage } from '../sync/staging';
import { readSavedStatus } from '../sync/status';
import { openAccount, type Account } from './account';
import { readFact, writeFact } from './facts';
import { getTrouble, jsonRequest, send, type Trouble } from './http';
import { loadSession } from './saved-session';

export interface Credentials {
  /** Without a closing slash. */
  serverUrl: string;
  email: string;
  password: string;
}

export type SignInFailure = 'wrong-credentials' | 'office-only' | Exclude<Trouble, 'signed-out'>;
type SignInResult = { ok: true; account: Account } | { ok: false; why: SignInFailure };

/** With `open`, the account whose session has ended, the same user carries on in it without closing anything. */
export async function signIn(
  device: Device,
  { serverUrl, email, password }: Credentials,
  open?: Account,
): Promise<SignInResult> {
  const answer = await send(
    device.network,
    serverUrl,
    jsonRequest(login, { email, password, deviceName: device.name }),
  );
  if (!answer.ok) {
    if (answer.why !== 'signed-out') return { ok: false, why: getTrouble(answer.why) };
    return { ok: false, why: answer.errorCode === 'office-only' ? 'office-only' : 'wrong-credentials' };
  }

  const { user, orderSeries, ...tokens } = answer.value;
  const carriesOn = open?.serverUrl === serverUrl && open.userId === user.id;
  if (open && !carriesOn) await signOut(open);
  const account = carriesOn
    ? open
    : await openAccount(device, { serverUrl, userId: user.id, email: user.email, ...tokens });
  await account.store.write(async (db) => {
    await writeFact(db, 'orderSeries', orderSeries);
    await writeFact(db, 'sessionSeenAt', device.now().getTime());
  });
  await account.api.replaceTokens(tokens);
  account.status.update({ ...(await account.store.read(readSavedStatus)), trouble: null });
  return { ok: true, account };
}

/** The account that was signed in when the app last ran. It needs no connection. */
export async function resumeAccount(device: Device): Promise<Account | null> {
  const session = await loadSession(device.secrets);
  if (!session) return null;
  const account = await openAccount(device, session);
  if (await account.store.read((db) => readFact(db, 'orderSeries'))) return account;

  // A sign-out was cut short, or the tokens outlived their database, as an iPhone's keychain outlives a reinstall.
  await signOut(account);
  return null;
}

/** Removes what was downloaded. Drafts and the outbox stay, for when the same user signs in again. */
export async function signOut({ store, api, device, directory }: Account): Promise<void> {
  await store.close(async (db) => {
    await stagePage(db, [pullLine('reset')], '');
    await applyStagedSteps(db, dayIn('UTC', device.now()));
    await forgetCursor(db);
    for (const fact of ['lastPull', 'orderSeries', 'activeCustomer', 'isPresenting', 'baseMap', 'mapArea'] as const)
      await writeFact(db, fact, null);
  });
  await device.files.remove(directory);
  await device.files.remove(SHARE_DIRECTORY);
  await api.endSession();
}
