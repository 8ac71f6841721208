import { dayIn, type Day } from '@aco/domain/days';
import type { Profile } from '@aco/domain/protocol/auth';
import { openStore } from '../db/open-store';
import type { Store } from '../db/store';
import type { Device } from '../device';
import { createLiveStatus, isReadOnly, readSavedStatus, type LiveStatus } from '../sync/status';
import { createSync } from '../sync/sync';
import { createApi, type Api } from './api';
import { storageName, type SavedSession } from './saved-session';

/** One signed-in user on one device: what every part of the core works on. */
export interface Account {
  device: Device;
  store: Store;
  api: Api;
  status: LiveStatus;
  serverUrl: string;
  userId: string;
  email: string;
  /** The directory in `device.files` for what this account downloads. Signing out removes it. */
  directory: string;
  /** Throws until the first download is complete. */
  profile: () => Profile;
  /** The server's time as the device reckons it, so that a wrong clock does not pick the wrong day's prices. */
  now: () => Date;
  /** In the company's time zone. */
  today: () => Day;
  /** While true, nothing may be entered or changed. */
  isReadOnly: () => boolean;
  sync: () => Promise<void>;
}

export async function openAccount(device: Device, session: SavedSession): Promise<Account> {
  const directory = storageName(session);
  const store = await openStore(await device.openDatabase(directory));
  const api = createApi(device, session);
  const status = createLiveStatus(await store.read(readSavedStatus));
  store.watch(readSavedStatus, status.update, (error) => device.reportFault(error));

  function estimateServerTime() {
    const { clockOffset, lastPullAt } = status.get();
    // Never before the last pull, even if the device's clock has been reset since.
    return new Date(Math.max(device.now().getTime(), lastPullAt ?? 0) + clockOffset);
  }

  function getProfile() {
    const { profile } = status.get();
    if (!profile) throw new Error('The first download is not complete');
    return profile;
  }

  const { serverUrl, userId, email } = session;
  return {
    device,
    store,
    api,
    status,
    serverUrl,
    userId,
    email,
    directory,
    profile: getProfile,
    now: estimateServerTime,
    today: () => dayIn(getProfile().company.timeZone, estimateServerTime()),
    isReadOnly: () => isReadOnly(status.get(), device.now()),
    sync: createSync(device, store, api, status),
  };
}
