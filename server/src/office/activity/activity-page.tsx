import { and, desc, eq } from 'drizzle-orm';
import { auditLog } from '../../audit/tables';
import type { Context } from '../../context';
import type { Server } from '../../http/server-type';
import { Hint } from '../kit/blocks';
import { ListPage } from '../kit/list-page';
import { listQuery, matchSearch, readPage, type ListProps } from '../kit/pagination';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts } from '../page-state';
import { sendPage } from '../send-page';
import { getAdmin } from '../session';
import { AuditDetails } from './audit-details';
import type { AuditRow } from './history';
import { activityTexts } from './texts';

function ActivityPage(list: ListProps<AuditRow>) {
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
    {
      header: texts.when,
      render: (row) => (
        <>
          {formatInstant(row.createdAt)}
          <Hint>{row.actorEmail}</Hint>
        </>
      ),
    },
  ];
  return (
    <ListPage {...list} texts={texts}>
      <div class="equal-columns">
        <Table label={texts.title} columns={columns} rows={list.result.rows} />
      </div>
    </ListPage>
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
    return sendPage(reply, <ActivityPage query={request.query} result={await readPage(query, page)} />);
  });
}
