import type { Context } from '../../context';
import { listHeldRuns } from '../../erp/import/run-log';
import type { Server } from '../../http/server-type';
import { ButtonLink, Section } from '../kit/blocks';
import { useFormats, useTexts } from '../page-state';
import { sendPage } from '../send-page';
import { getAdmin } from '../session';
import { ImportsLayout } from './imports-layout';
import { HoldNotice } from './result-sections';
import { getRunPath, RunTable, selectRunSummaries, type RunSummary } from './run-table';
import { importTexts } from './texts';
import { UploadForm } from './upload-form';

const LATEST_RUN_COUNT = 5;

function ImportsPage({ heldRuns, latestRuns }: { heldRuns: RunSummary[]; latestRuns: RunSummary[] }) {
  const texts = useTexts(importTexts);
  const { formatInstant } = useFormats();
  return (
    <ImportsLayout tab="upload">
      {heldRuns.map((run) => (
        <Section
          title={texts.heldTitle}
          intro={texts.runTitle(formatInstant(run.finishedAt))}
          actions={<ButtonLink href={getRunPath(run.id)}>{texts.review}</ButtonLink>}
        >
          <HoldNotice holds={run.holds} />
        </Section>
      ))}
      <Section title={texts.uploadTitle} intro={texts.uploadIntro}>
        <UploadForm hint={texts.filesHint} isPrimary />
      </Section>
      {latestRuns.length > 0 && (
        <Section title={texts.latestRuns}>
          <RunTable runs={latestRuns} />
        </Section>
      )}
    </ImportsLayout>
  );
}

export function registerImportsPage(server: Server, { db }: Context): void {
  server.get('/imports', async (request, reply) => {
    const { company } = getAdmin(request);
    const latestRuns = await selectRunSummaries(db, company.id).limit(LATEST_RUN_COUNT);
    return sendPage(reply, <ImportsPage heldRuns={await listHeldRuns(db, company.id)} latestRuns={latestRuns} />);
  });
}
