import { and, eq, gt, max, sum } from 'drizzle-orm';
import { sessions, users, type StoredUser } from '../../auth/tables';
import type { Context } from '../../context';
import type { Server } from '../../http/server-type';
import { Badge, ButtonLink, Hint } from '../kit/blocks';
import { ListPage } from '../kit/list-page';
import { listQuery, matchSearch, readPage, type ListProps } from '../kit/pagination';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts } from '../page-state';
import { sendPage } from '../send-page';
import { getAdmin } from '../session';
import { AccountBadge, getAccountPath } from './account-page';
import { accountTexts } from './texts';

interface AccountRow {
  user: StoredUser;
  lastSyncAt: Date | null;
  pendingCount: number | null;
}

function AccountListPage({ now, ...list }: ListProps<AccountRow> & { now: Date }) {
  const texts = useTexts(accountTexts);
  const { formatAge, formatNumber } = useFormats();
  const columns: Column<AccountRow>[] = [
    {
      header: texts.name,
      render: ({ user }) => (
        <>
          <a href={getAccountPath(user.id)}>{user.name}</a>
          {user.email !== user.name && <Hint>{user.email}</Hint>}
        </>
      ),
    },
    { header: texts.role, render: ({ user }) => `${texts.roles[user.role]} ${user.agentCode}${user.customerCode}` },
    { header: texts.status, render: ({ user }) => <AccountBadge user={user} /> },
    { header: texts.lastSync, render: ({ lastSyncAt }) => lastSyncAt && formatAge(lastSyncAt, now) },
    {
      header: texts.pendingCount,
      numeric: true,
      render: ({ pendingCount }) => (pendingCount ? <Badge tone="warn">{formatNumber(pendingCount)}</Badge> : null),
    },
  ];
  const action = (
    <ButtonLink variant="primary" href="/office/accounts/new">
      {texts.newAccount}
    </ButtonLink>
  );
  return (
    <ListPage {...list} texts={texts} action={action}>
      <Table label={texts.title} columns={columns} rows={list.result.rows} />
    </ListPage>
  );
}

export function registerAccountListPage(server: Server, { db, now }: Context): void {
  server.get('/accounts', { schema: { querystring: listQuery } }, async (request, reply) => {
    const { search, page } = request.query;
    const matchesSearch = matchSearch(search, [users.name, users.email, users.agentCode, users.customerCode]);
    const query = db
      .select({
        user: users,
        lastSyncAt: max(sessions.lastSyncAt),
        pendingCount: sum(sessions.pendingCount).mapWith(Number),
      })
      .from(users)
      .leftJoin(sessions, and(eq(sessions.userId, users.id), gt(sessions.expiresAt, now())))
      .where(and(eq(users.companyId, getAdmin(request).company.id), matchesSearch))
      .groupBy(users.id)
      // Staff first: a company may have thousands of customer accounts.
      .orderBy(eq(users.role, 'customer'), users.name, users.id);
    return sendPage(reply, <AccountListPage query={request.query} result={await readPage(query, page)} now={now()} />);
  });
}
