import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CreditStatus } from '../core/orders/credit-status';
import { defineTexts, useFormats, useTexts } from '../i18n';
import { Badge, Banner, Icon, MIN_TARGET_SIZE, radius, Section, Sheet, Touchable, useFontScale, ValueRow } from '../ui';
import { useStaffView } from './ordering/use-staff-view';

const texts = defineTexts({
  en: {
    blocked: 'Customer blocked',
    overLimit: 'Over the credit limit',
    hasOverdue: 'Overdue payments',
    blockedShort: 'Blocked',
    overLimitShort: 'Over limit',
    hasOverdueShort: 'Overdue',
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
    blockedShort: 'Bloccato',
    overLimitShort: 'Fuori fido',
    hasOverdueShort: 'Scaduto',
    details: 'Dettagli',
    title: 'Credito',
    overdue: 'Scaduto',
    used: 'Fido utilizzato',
    limit: 'Fido',
    usedHint: 'Il fido utilizzato è il saldo più gli ordini non ancora fatturati.',
    willBeHeld: 'Puoi prendere un ordine, ma dovrà essere approvato.',
  },
});

interface CreditNoticeProps {
  credit: CreditStatus;
  /** A badge with the most severe warning, in place of a full-width banner with all of them. */
  compact?: boolean;
}

/** Flags a customer who is blocked, over the limit or overdue. The amounts take a tap to reveal. */
export function CreditNotice({ credit, compact }: CreditNoticeProps) {
  const t = useTexts(texts);
  const formats = useFormats();
  const isStaffView = useStaffView();
  // A larger badge would leave no room for the customer's name.
  const hasLargeText = useFontScale() > 1.15;
  const [isOpen, setOpen] = useState(false);

  const conditions = { blocked: credit.blocked, overLimit: credit.overLimit, hasOverdue: credit.overdue !== null };
  const warnings = (['blocked', 'overLimit', 'hasOverdue'] as const).filter((warning) => conditions[warning]);
  const [mostSevere] = warnings;
  if (!isStaffView || !mostSevere) return null;

  const summary = warnings.map((warning) => t(warning)).join(' · ');
  const willBeHeld = credit.blocked || credit.overLimit;
  const tone = willBeHeld ? 'bad' : 'warn';
  const icon = credit.blocked ? 'ban' : 'wallet';
  const openSheet = () => setOpen(true);
  return (
    <>
      {compact ? (
        <Touchable aria-label={summary} onPress={openSheet} style={styles.badgeTarget}>
          {hasLargeText ? (
            <Icon name={icon} color={tone} size={22} />
          ) : (
            <Badge tone={tone} icon={icon} label={t(`${mostSevere}Short`)} />
          )}
        </Touchable>
      ) : (
        <Banner
          fullWidth
          tone={tone}
          icon={icon}
          message={summary}
          action={{ label: t('details'), onPress: openSheet }}
        />
      )}
      {isOpen && (
        <Sheet title={t('title')} onClose={() => setOpen(false)}>
          <Banner
            tone={tone}
            icon={icon}
            title={willBeHeld ? summary : undefined}
            message={willBeHeld ? t('willBeHeld') : summary}
          />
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

const styles = StyleSheet.create({
  badgeTarget: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
