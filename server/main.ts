import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { config } from 'dotenv';
import { createContext } from './src/adapters/create-context';
import { createSmtpMailer } from './src/adapters/smtp-mailer';
import { createLogger } from './src/create-logger';
import { createServer } from './src/create-server';
import { createSettingError, exitWithError } from './src/input-error';
import { startJobs } from './src/jobs/start-jobs';
import { parseSettings } from './src/settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const appDirectory = fileURLToPath(new URL('../app/dist', import.meta.url));

async function runServer(): Promise<void> {
  config({ quiet: true });
  const settings = parseSettings(process.env);
  const log = createLogger(settings.LOG_LEVEL);
  const mailer = settings.SMTP_URL ? createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM) : null;
  const context = await createContext(settings, log, mailer);

  const isAppBuilt = existsSync(appDirectory);
  if (!isAppBuilt) log.warn('app/dist is missing, so the browser app is not served. Run: npm run build');
  const server = await createServer(context, {
    appDirectory: isAppBuilt ? appDirectory : undefined,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const jobs = await startJobs(context);
  // Persistent listeners, because npm forwards a signal that the terminal has already delivered.
  const shutdownSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw createSettingError('HOST and PORT', error);
  });

  log.info({ signal: await shutdownSignal }, 'Shutting down');
  setTimeout(() => {
    log.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out; unfinished transactions roll back');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // close() ends only the connections that are idle at that moment, and a proxy keeps the others open after their response.
  setInterval(() => server.server.closeIdleConnections(), 100).unref();
  await Promise.all([server.close(), jobs.stop()]);
  await context.db.$client.end();
}

await runServer().catch(exitWithError);
