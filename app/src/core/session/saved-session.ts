import type { Tokens } from '@aco/domain/protocol/auth';
import type { Secrets } from '../device';

/** Who is signed in on this device. */
export interface SavedSession extends Tokens {
  serverUrl: string;
  userId: string;
  email: string;
}

const KEY = 'session';

export async function loadSession(secrets: Secrets): Promise<SavedSession | null> {
  return JSON.parse((await secrets.get(KEY)) ?? 'null') as SavedSession | null;
}

export const saveSession = (secrets: Secrets, session: SavedSession) => secrets.set(KEY, JSON.stringify(session));

export const removeSession = (secrets: Secrets) => secrets.remove(KEY);

/** Names the database and the folder of one user on one server. */
export const storageName = ({ serverUrl, userId }: SavedSession): string =>
  `${serverUrl.replace(/^\w+:\/\//, '')}-${userId}`.replace(
    /[^a-z0-9-]/gi,
    (sign) => `_${sign.charCodeAt(0).toString(16)}`,
  );
