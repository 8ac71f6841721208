import assert from 'node:assert/strict';
import { sessions } from '@aco/server/auth/tables';
import { DAY_MS } from '@aco/server/durations';
import { eq, sql } from 'drizzle-orm';
import type { Random } from '../../dev/demo/random';
import type { RequestInterceptor } from '../support/node-device';
import type { TestEnvironment } from '../support/test-environment';
import { MARKER_CODE } from './erp-data';
import { countEvent, type EventCounts } from './event-counts';
import { actionsByRole, createHistory } from './user-actions';

export type SimulatedUser = ReturnType<typeof createSimulatedUser>;

interface UserOptions {
  credentials: Awaited<ReturnType<TestEnvironment['createUser']>>;
  random: Random;
  interceptor: RequestInterceptor;
  counts: EventCounts;
}

const DEVICE_FAULT_PROBABILITY = 0.2;
const crashError = new Error('Simulated device crash');

/** Creates one user on one device. */
export function createSimulatedUser(
  environment: TestEnvironment,
  { credentials, random, interceptor, counts }: UserOptions,
) {
  const device = environment.createDevice();
  const { controls } = device;
  const actor = { device, random, history: createHistory() };
  let isSignedIn = false;
  controls.interceptor = interceptor;

  const deviceFaults = {
    async 'crash during a sync'() {
      let remainingStatements = random.nextInteger(0, 60);
      controls.beforeSql = () => {
        if (remainingStatements === 0) throw crashError;
        remainingStatements -= 1;
      };
      await device.sync();
      controls.beforeSql = null;
      await device.restart();
    },
    'clock change'() {
      controls.clockSkewMs = random.nextInteger(-10, 10) * 365 * DAY_MS;
    },
    async 'sign-out'() {
      await device.signOut();
      isSignedIn = false;
    },
    async 'revoked session'() {
      await environment.context.db.delete(sessions).where(eq(sessions.userId, credentials.id));
    },
  };

  async function signInIfNeeded() {
    if (isSignedIn && device.getStatus().trouble !== 'signed-out') return;
    if ((await device.signIn(credentials)).ok) isSignedIn = true;
  }

  async function runActions(actionCount: number) {
    for (let remaining = actionCount; remaining > 0 && device.getStatus().profile; remaining -= 1) {
      const action = random.pickOne(actionsByRole[device.account.profile().user.role]);
      if (await action(actor)) countEvent(counts, `user: ${action.name}`);
    }
  }

  async function syncAndCheck() {
    await device.sync();
    const exportNames = await device.read((db) =>
      db.values(sql`select name from items where code = ${MARKER_CODE} union select value from item_specs`),
    );
    assert.ok(exportNames.length <= 1, `The mirror mixes ${exportNames.join(' and ')}`);
    assert.deepEqual(
      controls.reportedErrors.filter((error: Error) => error !== crashError && error.cause !== crashError),
      [],
    );
  }

  return {
    ...actor,
    credentials,

    async connectAndSync() {
      device.goOnline();
      await signInIfNeeded();
      if (isSignedIn) await syncAndCheck();
    },

    /** The user works while a sync runs. Then the device either syncs again or fails. */
    async runRound(maxActionCount: number) {
      controls.setOnline(random.nextBoolean(0.8));
      await signInIfNeeded();
      if (!isSignedIn) return;
      await Promise.all([syncAndCheck(), runActions(random.nextInteger(1, maxActionCount))]);
      if (!random.nextBoolean(DEVICE_FAULT_PROBABILITY)) return syncAndCheck();

      const name = random.pickOne(Object.keys(deviceFaults));
      countEvent(counts, `device: ${name}`);
      await deviceFaults[name]();
    },
  };
}
