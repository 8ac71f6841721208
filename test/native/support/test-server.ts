import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

let serverProcess: ChildProcess;
let exit: Promise<unknown[]>;

async function receiveMessage() {
  const failure = exit.then(([exitCode]) => Promise.reject(new Error(`The server process exited with ${exitCode}`)));
  const [message] = await Promise.race([once(serverProcess, 'message'), failure]);
  return message;
}

export async function startServer() {
  serverProcess = fork(require.resolve('./server-process.ts'), { execArgv: ['--import', 'tsx'] });
  exit = once(serverProcess, 'exit');
  await receiveMessage();
}

export async function stopServer() {
  if (serverProcess.connected) serverProcess.disconnect();
  await exit;
}

/** Calls one of the `methods` of server-process.ts. */
export function callServer(method: string, ...args: unknown[]) {
  serverProcess.send({ method, args });
  return receiveMessage();
}
