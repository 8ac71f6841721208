import { and, eq } from 'drizzle-orm';
import { users } from '../auth/tables';
import { companies } from '../companies/tables';
import type { Context } from '../context';
import { listImportAlerts } from '../erp/list-import-alerts';
import { composeMail, queueMail } from '../mail/mail-queue';
import { mailTexts } from '../mail/mail-texts';

/** Mails each admin once for each incident. */
export async function queueImportAlerts(context: Context): Promise<void> {
  const { db, publicUrl } = context;
  for (const company of await db.select().from(companies)) {
    const isAdmin = and(eq(users.companyId, company.id), eq(users.role, 'admin'), eq(users.disabled, false));
    for (const { kind, incidentId, officePath } of await listImportAlerts(context, company)) {
      for (const admin of await db.select().from(users).where(isAdmin)) {
        const mail = composeMail(company, admin.email, mailTexts[admin.language][kind](publicUrl + officePath));
        await queueMail(db, `${kind}/${incidentId}/${admin.id}`, mail, context.now());
      }
    }
  }
}
