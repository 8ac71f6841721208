import { beforeAll, describe, expect, test } from 'vitest';
import {
  appCallerKinds,
  findMarkers,
  INJECTED_TAG,
  isMarkerPermitted,
  listMarkerNames,
} from '../../support/routes/markers';
import { callRoute, type RouteCaller, type RouteResponse } from '../../support/routes/route-client';
import { buildRouteTable, getRouteInput } from '../../support/routes/route-table';
import { useSeededCompanies } from '../../support/routes/use-seeded-companies';

const getFixture = useSeededCompanies();

interface Call {
  label: string;
  route: string;
  caller: RouteCaller;
  isAdmitted: boolean;
  responses: RouteResponse[];
  /** The headers and bodies of all responses. */
  text: string;
}

const calls: Call[] = [];
const states: Record<string, unknown> = {};

/** Calls each route that `isSelected` accepts for each caller, always naming the first company's records. */
async function callRoutes(isSelected: (call: Pick<Call, 'route' | 'caller' | 'isAdmitted'>) => boolean) {
  const { server, callers, first, second } = getFixture();
  for (const { route, admittedKinds } of buildRouteTable()) {
    for (const caller of callers) {
      const call = { route, caller, isAdmitted: admittedKinds.includes(caller.kind) };
      if (!isSelected(call)) continue;
      const responses = await callRoute(server, caller, route, getRouteInput(route, first.targets));
      const text = responses.map((response) => JSON.stringify(response.headers) + response.text).join('\n');
      calls.push({ ...call, label: `${route} as ${caller.companyCode} ${caller.kind}`, responses, text });
    }
    await Promise.all([first.restoreOfficeSession(), second.restoreOfficeSession()]);
  }
}

const isRead = ({ route }) => route.startsWith('GET ') || route === 'POST /pull';
const isByOwner = ({ caller, isAdmitted }) => isAdmitted && caller.companyCode === 'first';

// The owners write last, because their requests remove the records that the other calls aim at.
beforeAll(async () => {
  const { readState, first } = getFixture();
  await callRoutes(isRead);
  states.beforeOutsiders = await readState(first.company);
  await callRoutes((call) => !isRead(call) && !isByOwner(call));
  states.afterOutsiders = await readState(first.company);
  await callRoutes((call) => !isRead(call) && isByOwner(call));
  states.afterOwners = await readState(first.company);
});

const listLabels = (isFaulty: (call: Call) => boolean) => calls.filter(isFaulty).map(({ label }) => label);

function findReceivedMarkers(caller: RouteCaller) {
  const texts = calls.filter((call) => call.caller === caller).map(({ text }) => text);
  return findMarkers(getFixture().markers, texts.join('\n'));
}

test('the route table lists exactly the registered routes', () => {
  const listedRoutes = buildRouteTable().map(({ route }) => route);
  expect(listedRoutes.toSorted()).toEqual(getFixture().registeredRoutes.toSorted());
});

describe('access', () => {
  const isRefused = ({ responses: [{ statusCode, headers }] }: Call) =>
    statusCode === 401 || statusCode === 403 || String(headers.location).startsWith('/office/sign-in?next=');

  test('a route refuses every kind of caller that the table does not admit', () => {
    expect(listLabels((call) => !call.isAdmitted && !isRefused(call))).toEqual([]);
  });

  test('each request of the table reaches its handler', () => {
    const isHandled = ({ responses }: Call) => ![400, 404, 500].includes(responses[0].statusCode);
    const unhandledRoutes = buildRouteTable()
      .map(({ route }) => route)
      .filter((route) => !calls.some((call) => call.route === route && isByOwner(call) && isHandled(call)));
    expect(unhandledRoutes).toEqual(['GET /office/*']);
  });

  test('neither refused callers nor another company change a company’s rows or files', () => {
    expect(states.afterOutsiders).toEqual(states.beforeOutsiders);
    expect(states.afterOwners).not.toEqual(states.afterOutsiders);
  });
});

describe('markers', () => {
  test('no response has one that its caller may not see', () => {
    const leaks = calls.flatMap(({ label, caller, text }) => {
      const leaked = findMarkers(getFixture().markers, text).filter((marker) => !isMarkerPermitted(marker, caller));
      return listMarkerNames(leaked).map((name) => `${label}: ${name}`);
    });
    expect(leaks).toEqual([]);
  });

  test.each(appCallerKinds)('%s receives all that it may see', (kind) => {
    const { markers, callers } = getFixture().first;
    // The table requests only the document of C1.
    const expected = markers.filter(
      (marker) => isMarkerPermitted(marker, callers[kind]) && marker.name !== 'C2 PDF content',
    );
    expect(listMarkerNames(findReceivedMarkers(callers[kind]))).toEqual(listMarkerNames(expected));
  });

  test.each(['first', 'second'] as const)('the ERP of the %s company receives its orders', (companyCode) => {
    const received = findReceivedMarkers(getFixture()[companyCode].callers.apiKey);
    expect(listMarkerNames(received)).toContain(`${companyCode} C1 order notes`);
  });

  test('the admin receives those that no app user may see', () => {
    const { markers, callers } = getFixture().first;
    const expected = listMarkerNames(markers.filter(({ audience }) => audience.length === 0));
    expect(listMarkerNames(findReceivedMarkers(callers.admin))).toEqual(expect.arrayContaining(expected));
  });
});

describe('every response', () => {
  const listFaultyResponses = (isFaulty: (response: RouteResponse) => boolean) =>
    listLabels(({ responses }) => responses.some(isFaulty));

  test('has a status below 500', () => {
    expect(listFaultyResponses(({ statusCode }) => statusCode >= 500)).toEqual([]);
  });

  test('is free of password hashes', () => {
    expect(listFaultyResponses(({ text }) => text.includes('$argon2'))).toEqual([]);
  });

  test('escapes stored text if it is a page', () => {
    const isPage = ({ headers }: RouteResponse) => /html|svg/.test(String(headers['content-type']));
    expect(listFaultyResponses((response) => isPage(response) && response.text.includes(INJECTED_TAG))).toEqual([]);
  });

  test.each([
    ['content-security-policy', /script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/],
    ['strict-transport-security', /max-age=\d{8}/],
    ['x-content-type-options', /nosniff/],
    ['referrer-policy', /no-referrer/],
  ])('has the header %s', (name, pattern) => {
    expect(listFaultyResponses(({ headers }) => !pattern.test(String(headers[name])))).toEqual([]);
  });

  test('stays out of HTTP caches, which outlive a sign-out, unless it is a public file', () => {
    const isPublicFile = (url: string) => /^\/(office\/assets|map\/tiles)\//.test(url);
    expect(
      listFaultyResponses(({ url, headers }) => !isPublicFile(url) && headers['cache-control'] !== 'no-store'),
    ).toEqual([]);
  });
});

describe('the log', () => {
  test('has a JSON line for each request', () => {
    const requestLines = getFixture().logLines.filter((line) => JSON.parse(line).msg === 'Request completed');
    expect(requestLines.length).toBeGreaterThan(calls.length);
  });

  test('has no password, token, key or cookie', () => {
    const { callers, logLines } = getFixture();
    const secrets = callers
      .flatMap(({ token, cookies, csrfToken }) => [token, csrfToken, ...Object.values(cookies)])
      .concat('wrong password', 'another password', 'unknown-token', 'unknown.0.token');
    const logText = logLines.join('');
    expect(secrets.filter((secret) => secret && logText.includes(secret))).toEqual([]);
  });

  test('has no company data', () => {
    const { markers, logLines } = getFixture();
    expect(listMarkerNames(findMarkers(markers, logLines.join('')))).toEqual([]);
  });
});
