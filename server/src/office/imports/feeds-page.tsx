import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { feeds, sheetFeedNames, type FeedName, type SheetFeedName } from '../../erp/import/feeds';
import { feedStates } from '../../erp/import/tables';
import type { Server } from '../../http/server-type';
import { Hint, Section } from '../kit/blocks';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts } from '../page-state';
import { getLanguage, sendPage } from '../send-page';
import { getAdmin } from '../session';
import { feedLabels } from './feed-labels';
import { IMPORTS_PATH, ImportsLayout } from './imports-layout';
import { importTexts } from './texts';

const listRequiredColumns = (feed: FeedName) =>
  feeds[feed].columns.filter(({ required }) => required).map(({ name }) => name);

function FeedsPage({ importTimes, now }: { importTimes: Map<FeedName, Date>; now: Date }) {
  const texts = useTexts(importTexts);
  const labels = useTexts(feedLabels);
  const { formatAge } = useFormats();
  const describeAge = (importedAt?: Date) => (importedAt ? formatAge(importedAt, now) : <Hint>{texts.never}</Hint>);
  const columns: Column<SheetFeedName>[] = [
    { header: texts.feed, render: (feed) => labels[feed] },
    { header: texts.lastImport, render: (feed) => describeAge(importTimes.get(feed)) },
    { header: texts.requiredColumns, render: (feed) => listRequiredColumns(feed).join(', ') },
    {
      header: texts.template,
      render: (feed) => (
        <a href={`${IMPORTS_PATH}/templates/${feed}`} download>
          {feed}.csv
        </a>
      ),
    },
  ];
  return (
    <ImportsLayout tab="feeds">
      <Section title={texts.tabs.feeds} intro={texts.feedsIntro}>
        <Table label={texts.tabs.feeds} columns={columns} rows={sheetFeedNames} />
      </Section>
    </ImportsLayout>
  );
}

export function registerFeedsPage(server: Server, { db, now }: Context): void {
  server.get('/imports/feeds', async (request, reply) => {
    const states = await db
      .select()
      .from(feedStates)
      .where(eq(feedStates.companyId, getAdmin(request).company.id));
    return sendPage(
      reply,
      <FeedsPage importTimes={new Map(states.map((state) => [state.feed, state.importedAt]))} now={now()} />,
    );
  });

  server.get(
    '/imports/templates/:feed',
    { schema: { params: z.object({ feed: z.enum(sheetFeedNames) }) } },
    (request, reply) => {
      const { feed } = request.params;
      // Excel splits a CSV file at its locale's separator, and saves it back as UTF-8 only if it had a byte-order mark.
      const header = feeds[feed].columns.map(({ name }) => name).join(getLanguage(request) === 'it' ? ';' : ',');
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${feed}.csv"`)
        .send(`\ufeff${header}\r\n`);
    },
  );
}
