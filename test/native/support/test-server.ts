import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Runs the real server for the tests of one file. Returns a function that calls a method of server-process.ts. */
export function useTestServer() {
  let serverProcess: ChildProcess;
  let exit: Promise<unknown[]>;

  async function receiveMessage() {
    const failure = exit.then(([exitCode]) => Promise.reject(new Error(`The server process exited with ${exitCode}`)));
    const [message] = await Promise.race([once(serverProcess, 'message'), failure]);
    return message;
  }

  beforeAll(async () => {
    serverProcess = fork(require.resolve('./server-process.ts'), { execArgv: ['--import', 'tsx'] });
    exit = once(serverProcess, 'exit');
    await receiveMessage();
  });

  afterAll(async () => {
    if (serverProcess.connected) serverProcess.disconnect();
    await exit;
  });

  return function callServer(method: string, ...args: unknown[]) {
    serverProcess.send({ method, args });
    return receiveMessage();
  };
}
