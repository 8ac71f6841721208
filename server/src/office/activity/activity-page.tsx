import { and, desc, eq } from 'drizzle-orm';
import { auditLog } from '../../audit/tables';
import type { Context } from '../../context';
import type { Server } from '../../http/server-type';
import { EmptyState, Hint, Section } from '../kit/blocks';
import { SearchForm } from '../kit/form';
import { Page } from '../kit/page';
import { listQuery, matchSearch, Pagination, readPage, type ResultPage } from '../kit/pagination';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts } from '../page-state';
import { sendPage } from '../send-page';
import { getAdmin } from '../session';
import { AuditDetails } from './audit-details';
import type { AuditRow } from './history';
import { activityTexts } from './texts';

function ActivityPage({ result }: { result: ResultPage<AuditRow> }) {
  const texts = useTexts(activityTexts);
  const { formatInstant } = useFormats();
  const columns: Column<AuditRow>[] = [
    {
      header: texts.what,
      render: (row) => (
        <>
          {texts.actions[row.action]}
          <Hint>{row.subjectName}</Hint>
        </>
      ),
    },
    { header: texts.details, render: (row) => <AuditDetails row={row} /> },
    { header: texts.who, render: (row) => row.actorEmail },
    { header: texts.when, numeric: true, render: (row) => formatInstant(row.createdAt) },
  ];
  return (
    <Page title={texts.title} intro={texts.intro} actions={<SearchForm label={texts.searchLabel} />}>
      <Section>
        {result.rows.length > 0 ? (
          <Table label={texts.title} columns={columns} rows={result.rows} />
        ) : (
          <EmptyState text={texts.empty} />
        )}
        <Pagination {...result} />
      </Section>
    </Page>
  );
}

export function registerActivityPage(server: Server, { db }: Context): void {
  server.get('/activity', { schema: { querystring: listQuery } }, async (request, reply) => {
    const { search, page } = request.query;
    const matchesSearch = matchSearch(search, [auditLog.actorEmail, auditLog.subjectName, auditLog.details]);
    const query = db
      .select()
      .from(auditLog)
      .where(and(eq(auditLog.companyId, getAdmin(request).company.id), matchesSearch))
      .orderBy(desc(auditLog.id));
    return sendPage(reply, <ActivityPage result={await readPage(query, page)} />);
  });
}
