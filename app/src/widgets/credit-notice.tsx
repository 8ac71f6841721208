import { useState } from 'react';
import type { CreditStatus } from '../core/orders/credit-status';
import { defineTexts, useFormats, useTexts } from '../i18n';
import { Banner, Section, Sheet, Text, ValueRow } from '../ui';
import { useStaffView } from './ordering/use-staff-view';

const texts = defineTexts({
  en: {
    blocked: 'Customer blocked',
    overLimit: 'Over the credit limit',
    hasOverdue: 'Overdue payments',
    details: 'Details',
    title: 'Credit',
    overdue: 'Overdue',
    used: 'Credit used',
    limit: 'Credit limit',
    usedHint: 'Credit used is the balance plus the orders not yet invoiced.',
    willBeHeld: 'You can take an order, but it will wait for approval.',
  },
  it: {
    blocked: 'Cliente bloccato',
    overLimit: 'Fido superato',
    hasOverdue: 'Pagamenti scaduti',
    details: 'Dettagli',
    title: 'Credito',
    overdue: 'Scaduto',
    used: 'Fido utilizzato',
    limit: 'Fido',
    usedHint: 'Il fido utilizzato è il saldo più gli ordini non ancora fatturati.',
    willBeHeld: 'Puoi prendere un ordine, ma dovrà essere approvato.',
  },
});

/** A full-width banner for a customer who is blocked, over the limit or overdue. The amounts take a tap to reveal. */
export function CreditNotice({ credit }: { credit: CreditStatus }) {
  const t = useTexts(texts);
  const formats = useFormats();
  const isStaffView = useStaffView();
  const [isOpen, setOpen] = useState(false);
  if (!isStaffView) return null;

  const warnings = [
    credit.blocked && t('blocked'),
    credit.overLimit && t('overLimit'),
    credit.overdue && t('hasOverdue'),
  ];
  const message = warnings.filter(Boolean).join(' · ');
  if (!message) return null;
  const willBeHeld = credit.blocked || credit.overLimit;
  return (
    <>
      <Banner
        fullWidth
        tone={willBeHeld ? 'bad' : 'warn'}
        icon={credit.blocked ? 'ban' : 'wallet'}
        message={message}
        action={{ label: t('details'), onPress: () => setOpen(true) }}
      />
      {isOpen && (
        <Sheet title={t('title')} onClose={() => setOpen(false)}>
          {willBeHeld && <Text>{t('willBeHeld')}</Text>}
          <Section footer={t('usedHint')}>
            {credit.overdue !== null && (
              <ValueRow label={t('overdue')} value={formats.money(credit.overdue)} color="bad" />
            )}
            <ValueRow label={t('used')} value={formats.money(credit.used)} />
            {credit.limit !== null && <ValueRow label={t('limit')} value={formats.money(credit.limit)} />}
          </Section>
        </Sheet>
      )}
    </>
  );
}
