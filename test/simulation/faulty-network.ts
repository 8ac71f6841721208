import { setTimeout as sleep } from 'node:timers/promises';
import type { Random } from '../../dev/demo/random';
import type { RequestInterceptor } from '../support/node-device';
import { countEvent, type EventCounts } from './event-counts';

type SendRequest = () => Promise<Response>;

const FAULT_PROBABILITY = 0.25;

function throwNetworkError(): never {
  throw new TypeError('Network request failed');
}

const sendAndDiscard = (send: SendRequest) => Promise.allSettled([send().then((response) => response.arrayBuffer())]);

/** Creates the network between the devices and `fetchFromServer`. It injects faults until `heal` is called. */
export function createFaultyNetwork(
  fetchFromServer: (path: string, init: RequestInit) => Promise<Response>,
  counts: EventCounts,
) {
  let lateRequests: SendRequest[] = [];
  let isHealed = false;

  const faults: Record<string, (send: SendRequest, random: Random) => Promise<Response>> = {
    'dropped request': async () => throwNetworkError(),
    async 'dropped response'(send) {
      await sendAndDiscard(send);
      throwNetworkError();
    },
    async 'repeated request'(send) {
      const [response] = await Promise.all([send(), sendAndDiscard(send)]);
      return response;
    },
    async 'late request'(send) {
      lateRequests.push(send);
      throwNetworkError();
    },
    async 'slow response'(send, random) {
      const response = await send();
      await sleep(random.nextInteger(5, 50));
      return response;
    },
    async 'truncated response'(send, random) {
      const response = await send();
      const body = await response.text();
      return new Response(body.slice(0, random.nextInteger(0, body.length - 1)), response);
    },
    'HTML from a proxy': async (_send, random) =>
      new Response('<html>Sign in to this Wi-Fi</html>', { status: random.pickOne([200, 403, 404, 502]) }),
    'JSON error from a proxy': async (_send, random) =>
      Response.json({ error: 'gateway', message: 'Try again' }, { status: random.pickOne([400, 401, 408, 429, 503]) }),
  };

  /** Delivers each late request with `probability`, so it may arrive after its own retry and after later requests. */
  async function deliverLateRequests(random: Random, probability: number) {
    const dueRequests = lateRequests.filter(() => random.nextBoolean(probability));
    lateRequests = lateRequests.filter((send) => !dueRequests.includes(send));
    await Promise.all(dueRequests.map(sendAndDiscard));
  }

  const createInterceptor =
    (random: Random): RequestInterceptor =>
    (path, _forward, init) => {
      const send = () => fetchFromServer(path, init);
      if (isHealed || !random.nextBoolean(FAULT_PROBABILITY)) return send();
      const name = random.pickOne(Object.keys(faults));
      countEvent(counts, `network: ${name}`);
      return faults[name](send, random);
    };

  return { createInterceptor, deliverLateRequests, heal: () => void (isHealed = true) };
}
