import { and, eq } from 'drizzle-orm';
import { auditLog } from '../../audit/tables';
import type { Db } from '../../db/connect';
import { Hint, Section } from '../kit/blocks';
import { useFormats, useTexts } from '../page-state';
import { activityTexts } from './texts';

export type AuditRow = typeof auditLog.$inferSelect;

export const listAuditRows = (db: Db, companyId: number, subjectId: string): Promise<AuditRow[]> =>
  db
    .select()
    .from(auditLog)
    .where(and(eq(auditLog.companyId, companyId), eq(auditLog.subjectId, subjectId)));

interface HistoryProps {
  /** An order or a new customer. */
  record: { receivedAt: Date | string; exportedAt: Date | null; answeredAt: Date | null };
  auditRows: AuditRow[];
}

export function History({ record, auditRows }: HistoryProps) {
  const texts = useTexts(activityTexts);
  const { formatInstant } = useFormats();
  const events = auditRows.map((row) => ({
    time: row.createdAt,
    label: texts.actions[row.action],
    details: [row.actorEmail, row.details],
  }));
  events.push({ time: new Date(record.receivedAt), label: texts.received, details: [] });
  if (record.exportedAt) events.push({ time: record.exportedAt, label: texts.exported, details: [] });
  if (record.answeredAt) events.push({ time: record.answeredAt, label: texts.answered, details: [] });
  events.sort((first, second) => first.time.getTime() - second.time.getTime());

  return (
    <Section title={texts.history}>
      <ul>
        {events.map(({ time, label, details }) => (
          <li>
            {label}
            <Hint>{[formatInstant(time), ...details].filter(Boolean).join(' · ')}</Hint>
          </li>
        ))}
      </ul>
    </Section>
  );
}
