import { Logger, run, type Job, type TaskList } from 'graphile-worker';
import { z } from 'zod';
import { getCompany } from '../companies/get-company';
import { companies } from '../companies/tables';
import type { Context } from '../context';
import { runErpExchange } from '../erp/run-erp-exchange';
import { sendQueuedMail } from '../mail/mail-queue';
import { deleteExpiredData } from './delete-expired-data';
import { queueImportAlerts } from './queue-import-alerts';

// No task is retried (max=1), because its next scheduled run does the same work.
const crontab = `
  */15 * * * * schedule-exchanges ?max=1&fill=15m
  * * * * * send-mail ?max=1&jobKey=send-mail
  20 2 * * * delete-expired-data ?max=1&fill=1d`;

const exchangePayload = z.object({ companyId: z.int() });

const createTasks = (context: Context): TaskList => ({
  async 'schedule-exchanges'(_payload, helpers) {
    for (const { id } of await context.db.select({ id: companies.id }).from(companies)) {
      // No named queue: a killed worker would keep it locked for four hours. The exchange takes an advisory lock.
      await helpers.addJob('run-exchange', { companyId: id }, { jobKey: `run-exchange:${id}`, maxAttempts: 1 });
    }
  },
  async 'run-exchange'(payload) {
    await runErpExchange(context, await getCompany(context.db, exchangePayload.parse(payload).companyId));
  },
  async 'send-mail'() {
    await queueImportAlerts(context);
    await sendQueuedMail(context);
  },
  'delete-expired-data': () => deleteExpiredData(context),
});

const logLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

const createJobLogger = ({ log }: Context) =>
  new Logger((scope) => (level, message, meta) => {
    // The runner's message for a failed job quotes the error, which for a query includes its parameters.
    if (meta?.failure) log.error({ task: (meta.job as Job).task_identifier, err: meta.error }, 'Job failed');
    else log[logLevels[level]](scope, message);
  });

/** Starts the scheduled jobs. Each job runs once, however many servers share the database. */
export async function startJobs(context: Context): Promise<{ stop: () => Promise<void> }> {
  const runner = await run({
    pgPool: context.db.$client,
    concurrency: 3,
    crontab,
    taskList: createTasks(context),
    noHandleSignals: true,
    logger: createJobLogger(context),
  });
  runner.promise.catch((error: unknown) => context.log.error({ err: error }, 'The job runner stopped'));
  return { stop: () => runner.stop() };
}
