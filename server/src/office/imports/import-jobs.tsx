import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { ImportProgress } from '../../erp/import/stage-batch';
import type { Server } from '../../http/server-type';
import { idParams } from '../id-params';
import { Hint, Section } from '../kit/blocks';
import { Page } from '../kit/page';
import { useFormats, useTexts } from '../page-state';
import { sendPage } from '../send-page';
import { getAdmin } from '../session';
import { feedLabels } from './feed-labels';
import { IMPORTS_PATH } from './imports-layout';
import { importTexts } from './texts';

/** An import that outlives the request that started it. */
interface ImportJob {
  companyId: number;
  activity: 'checking' | 'publishing';
  getProgress: () => ImportProgress | undefined;
  /** The page to show once it has finished. */
  nextPath: Promise<string>;
}

/** Starts `work`, which returns the page to show afterwards. Returns the path of the progress page. */
export type StartJob = (
  companyId: number,
  activity: ImportJob['activity'],
  work: (onProgress: (progress: ImportProgress) => void) => Promise<string>,
) => string;

/** An import that finishes within this time shows no progress page. */
const PROGRESS_DELAY_MS = 1_000;

function ProgressPage({ job }: { job: ImportJob }) {
  const texts = useTexts(importTexts);
  const labels = useTexts(feedLabels);
  const { formatNumber } = useFormats();
  const progress = job.getProgress();
  return (
    <Page title={texts[job.activity]} parent={{ href: IMPORTS_PATH, label: texts.title }} refreshSeconds={1}>
      <Section>
        <progress aria-label={texts[job.activity]} />
        <p role="status">
          {!progress && texts.waiting}
          {progress?.phase === 'reading' && texts.reading(progress.file, formatNumber(progress.rowCount))}
          {progress?.phase === 'writing' && texts.writing(labels[progress.feed])}
        </p>
        <Hint>{texts.progressHint}</Hint>
      </Section>
    </Page>
  );
}

export function registerJobPages(server: Server): StartJob {
  const jobs = new LRUCache<string, ImportJob>({ max: 1_000 });
  // Closing the database pool under a job could publish its rows without saving its mapping.
  server.addHook('onClose', () => Promise.allSettled([...jobs.values()].map((job) => job.nextPath)));

  server.get('/imports/jobs/:id', { schema: { params: idParams } }, async (request, reply) => {
    const job = jobs.get(request.params.id);
    if (job?.companyId !== getAdmin(request).company.id) return reply.redirect(`${IMPORTS_PATH}/runs`, 303);
    const nextPath = await Promise.race([job.nextPath, sleep(PROGRESS_DELAY_MS)]);
    return nextPath ? reply.redirect(nextPath, 303) : sendPage(reply, <ProgressPage job={job} />);
  });

  return (companyId, activity, work) => {
    const id = randomUUID();
    let latestProgress: ImportProgress | undefined;
    const nextPath = work((progress) => (latestProgress = progress));
    // The admin may have left the progress page, which is the only other place that awaits the job.
    nextPath.catch((error: unknown) => server.log.error({ err: error }, 'Import failed'));
    jobs.set(id, { companyId, activity, nextPath, getProgress: () => latestProgress });
    return `${IMPORTS_PATH}/jobs/${id}`;
  };
}
