import { signInFailures } from '@aco/server/auth/tables';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { callRoute, encodeRequest, sendRequest, type RouteResponse } from '../../support/routes/route-client';
import { buildRouteTable, getRouteInput } from '../../support/routes/route-table';
import { useSeededCompanies } from '../../support/routes/use-seeded-companies';
import { applyMutation, createMutationArbitrary } from './request-mutations';

const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 20);
/** Grows with `RUN_COUNT`, because each request to an upload route runs an import. */
const TIMEOUT_MS = 60_000 + RUN_COUNT * 3_000;
const SEED = Number(process.env.FUZZ_SEED ?? 1);

const getFixture = useSeededCompanies();

function isRefusal([{ url, statusCode, headers, text }]: RouteResponse[]): boolean {
  const hasErrorNotice = /office_notice=[^;]*%22bad%22/.test(String(headers['set-cookie']));
  const isEasyfattMessage = url.startsWith('/erp/easyfatt') && !/^(OK|<\?xml)/.test(text);
  return statusCode >= 400 || hasErrorNotice || isEasyfattMessage;
}

/** A refused batch may leave media files that no row refers to, which the cleanup job deletes. */
async function readStateWithoutMedia(company) {
  const state = await getFixture().readState(company);
  return { ...state, filePaths: state.filePaths.filter((path) => !/[\\/]media[\\/]/.test(path)) };
}

function expectNoServerError(responses: RouteResponse[]) {
  const lastError = getFixture().logLines.findLast((line) => line.startsWith('{"level":50'));
  expect(Math.max(...responses.map(({ statusCode }) => statusCode)), lastError).toBeLessThan(500);
}

test.each(buildRouteTable().map((entry) => [entry.route, entry] as const))(
  '%s answers a mutated request without a 500, and changes nothing if it refuses',
  async (route, { admittedKinds, input }) => {
    const { server, first, second, anonymous } = getFixture();
    const { company, callers, targets } = route.includes('easyfatt') ? second : first;
    const caller = admittedKinds.includes('anonymous')
      ? anonymous
      : callers[admittedKinds.includes('agent') ? 'agent' : admittedKinds[0]];
    let previousState = await readStateWithoutMedia(company);

    const property = fc.asyncProperty(createMutationArbitrary(input), async (mutation) => {
      const validInput = getRouteInput(route, targets);
      const request = applyMutation(validInput, mutation, (mutated) => encodeRequest(route, mutated, caller));
      const responses = await sendRequest(server, caller, request);
      const state = await readStateWithoutMedia(company);

      expectNoServerError(responses);
      if (isRefusal(responses)) expect(state).toEqual(previousState);
      previousState = state;
    });
    const numRuns = Object.keys(input).length > 0 ? RUN_COUNT : 2;
    // Earlier requests have changed the state, so a failure cannot be shrunk by repeating it.
    await fc.assert(property, { seed: SEED + route.length, numRuns, endOnFailure: true });
  },
  TIMEOUT_MS,
);

test('a pin that is dated in the year 0 is answered', async () => {
  const { server, second } = getFixture();
  const json = { ...(getRouteInput('POST /pins', second.targets).json as object), placedAt: '0000-01-01T00:00:00Z' };
  expectNoServerError(await callRoute(server, second.callers.agent, 'POST /pins', { json }));
});

test('every page still renders the values that those requests stored', async () => {
  const { server, first } = getFixture();
  for (const { route, input } of buildRouteTable(first.targets)) {
    if (route.startsWith('GET /office'))
      expectNoServerError(await callRoute(server, first.callers.admin, route, input));
  }
});

test('a device still pulls the values that those requests stored', async () => {
  // A long run sends enough wrong passwords to reach the agent's sign-in limit.
  await getFixture().environment.context.db.delete(signInFailures);
  const device = getFixture().environment.createDevice();
  await device.signIn(getFixture().first.getCredentials('agent'));
  await device.sync();
  expect(device.getStatus().trouble).toBeNull();
});
