import { lineTotal } from '@aco/domain/order-totals';
import type { Order } from '@aco/domain/records/orders';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../auth/tables';
import type { StoredCompany } from '../companies/tables';
import type { Db } from '../db/connect';
import { prepareOnce } from '../db/prepare-once';
import { getFormats } from '../i18n/formats';
import type { Language } from '../i18n/languages';
import { composeMail, queueMail } from '../mail/mail-queue';
import { mailTexts, type MailContent } from '../mail/mail-texts';

function describeOrder(order: Order, company: StoredCompany, language: Language): MailContent {
  const texts = mailTexts[language];
  const { formatMoney, formatNumber } = getFormats(language, company);
  const lines = order.lines.map(
    (line) => `${formatNumber(line.qty)} × ${line.name} (${line.itemCode}): ${formatMoney(lineTotal(line))}`,
  );
  const summary = [...lines, '', texts.orderTotals(formatMoney(order.totalNet), formatMoney(order.totalVat))].join(
    '\n',
  );
  if (order.status === 'accepted') return texts.orderAccepted(order.number, summary, order.erpNumber);
  if (order.status === 'rejected') return texts.orderRejected(order.number, summary, order.error);
  return texts.orderReceived(order.number, summary);
}

const prepareCustomerUser = prepareOnce((db) =>
  db
    .select({ email: users.email, language: users.language })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('id')), eq(users.role, 'customer'), eq(users.disabled, false)))
    .prepare('customer_user'),
);

/** Notifies the author of `order` of its status, if the author is a customer user. */
export async function queueOrderMail(db: Db, company: StoredCompany, order: Order, now: Date): Promise<void> {
  const [author] = await prepareCustomerUser(db).execute({ id: order.createdBy });
  if (!author) return;

  const mail = composeMail(company, author.email, describeOrder(order, company, author.language));
  await queueMail(db, `order/${company.id}/${order.id}/${order.status}`, mail, now);
}
