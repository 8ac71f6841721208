import { describeChanges, recordAudit } from '../../audit/record-audit';
import type { Db } from '../../db/connect';
import { getExportChannel, setExportChannel } from '../../erp/connections/export-channel';
import type { Admin } from '../session';

export async function changeExportChannel(db: Db, admin: Admin, channel: string): Promise<void> {
  const details = describeChanges({ channel: await getExportChannel(db, admin.company.id) }, { channel });
  if (!details) return;
  await setExportChannel(db, admin.company.id, channel);
  await recordAudit(db, admin, { action: 'connection-changed', details });
}
