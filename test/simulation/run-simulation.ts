import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { companies } from '@aco/server/companies/tables';
import { MINUTE_MS } from '@aco/server/durations';
import { createRandom } from '../../dev/demo/random';
import { startTestEnvironment, type TestEnvironment } from '../support/test-environment';
import { countEvent, type EventCounts } from './event-counts';
import { createFaultyNetwork } from './faulty-network';
import { checkInvariants } from './invariants';
import { startRestartableServer } from './restartable-server';
import { createSimulatedErp } from './simulated-erp';
import { createSimulatedUser } from './simulated-user';

interface SimulationOptions {
  seed: number;
  roundCount: number;
  /** For one user in one round. */
  maxActionCount: number;
}

/** By the server's clock, so that access tokens expire every few rounds. */
const ROUND_DURATION_MS = 15 * MINUTE_MS;

/** The longest chain: a refused session, sign-in and upload, a customer's reply, its order's reply, the last pull. */
const HEALING_ROUND_COUNT = 5;

/** One entry for each device. The first agent has two. */
async function createAccounts({ createUser }: TestEnvironment) {
  const firstAgent = await createUser('agent', { agentCode: 'A1' });
  return [
    firstAgent,
    firstAgent,
    await createUser('agent', { agentCode: 'A2' }),
    await createUser('agent', { agentCode: 'A3' }),
    await createUser('manager'),
    await createUser('customer', { customerCode: 'C1' }),
  ];
}

/**
 * Runs `roundCount` rounds with faults, heals, and throws if an invariant is broken. `seed` determines each party's
 * random numbers. Within a round all parties run concurrently, so their interleaving differs between runs.
 */
export async function runSimulation({ seed, roundCount, maxActionCount }: SimulationOptions): Promise<EventCounts> {
  const counts: EventCounts = {};
  const random = createRandom(seed, 'rounds');
  let clockOffsetMs = 0;
  const environment = await startTestEnvironment({
    feeds: {},
    context: { now: () => new Date(Date.now() + clockOffsetMs) },
  });
  await environment.context.db.update(companies).set({ maxDiscountPct: '20' });
  const server = await startRestartableServer(environment);
  const network = createFaultyNetwork(server.fetchPath, counts);
  const erp = createSimulatedErp(environment, createRandom(seed, 'erp'));
  const users = (await createAccounts(environment)).map((credentials, index) => {
    const interceptor = network.createInterceptor(createRandom(seed, 'network', index));
    return createSimulatedUser(environment, {
      credentials,
      random: createRandom(seed, 'user', index),
      interceptor,
      counts,
    });
  });

  async function runExchange() {
    erp.exchangeFiles();
    await erp.runServerExchange(server.getContext());
  }

  async function runExchangeWithCrash() {
    countEvent(counts, 'server: crash and restart');
    const interruptedExchange = Promise.allSettled([runExchange()]);
    await sleep(random.nextInteger(0, 400));
    await server.restart(interruptedExchange);
    await erp.runServerExchange(server.getContext());
  }

  async function runFaultyRound() {
    clockOffsetMs += ROUND_DURATION_MS;
    erp.changeRows();
    countEvent(counts, 'server: import and export');
    await Promise.all([
      random.nextBoolean(0.15) ? runExchangeWithCrash() : runExchange(),
      network.deliverLateRequests(random, 0.5),
      ...users.map((user) => user.runRound(maxActionCount)),
    ]);
  }

  const syncAllDevices = () => Promise.all(users.map((user) => user.connectAndSync()));

  try {
    await runExchange();
    await syncAllDevices();
    for (let round = 0; round < roundCount; round += 1) await runFaultyRound();

    network.heal();
    await network.deliverLateRequests(random, 1);
    for (let round = 0; round < HEALING_ROUND_COUNT; round += 1) {
      await runExchange();
      await syncAllDevices();
    }
    await checkInvariants(environment, users, erp, counts);
    assert.deepEqual(server.loggedErrors, []);
    return counts;
  } finally {
    await server.stop();
    await environment.stop();
  }
}
