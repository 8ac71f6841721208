import { getDisplayStatus, type DisplayStatus, type OrderListRow } from '../core/orders/list-orders';
import { defineTexts, useTexts } from '../i18n';
import { Badge, type IconName, type Tone } from '../ui';

export const statusTexts = defineTexts({
  en: {
    draft: 'Draft',
    queued: 'Queued',
    held: 'Waiting for approval',
    sent: 'Sent',
    accepted: 'Accepted',
    rejected: 'Rejected',
  },
  it: {
    draft: 'Bozza',
    queued: 'In coda',
    held: 'In attesa di approvazione',
    sent: 'Inviato',
    accepted: 'Accettato',
    rejected: 'Rifiutato',
  },
});

const statusAppearance: Record<DisplayStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'pencil' },
  queued: { tone: 'warn', icon: 'cloud-upload' },
  held: { tone: 'warn', icon: 'clock' },
  sent: { tone: 'accent', icon: 'send' },
  accepted: { tone: 'good', icon: 'circle-check' },
  rejected: { tone: 'bad', icon: 'circle-x' },
};

export function OrderStatusBadge({ order }: { order: Pick<OrderListRow, 'status' | 'held'> }) {
  const t = useTexts(statusTexts);
  const status = getDisplayStatus(order);
  return <Badge label={t(status)} {...statusAppearance[status]} />;
}
