import type { Totals } from '@aco/domain/order-totals';
import { defineTexts, useFormats, useTexts } from '../../i18n';
import { Column, Figure, Row, Text } from '../../ui';

const texts = defineTexts({
  en: { net: 'Net', vat: 'VAT {{rate}}', vatOn: 'VAT {{rate}} on {{net}}', total: 'Total' },
  it: { net: 'Imponibile', vat: 'IVA {{rate}}', vatOn: 'IVA {{rate}} su {{net}}', total: 'Totale' },
});

function AmountRow({ label, amount, strong }: { label: string; amount: string; strong?: boolean }) {
  const formats = useFormats();
  const variant = strong ? 'heading' : 'small';
  return (
    <Row accessible gap="md">
      <Column fill>
        <Text variant={variant} color={strong ? 'ink' : 'muted'}>
          {label}
        </Text>
      </Column>
      <Figure variant={variant}>{formats.money(amount)}</Figure>
    </Row>
  );
}

export function OrderTotals({ totals }: { totals: Totals }) {
  const t = useTexts(texts);
  const formats = useFormats();
  const vatKey = totals.byRate.length > 1 ? 'vatOn' : 'vat';
  return (
    <Column gap="xs">
      <AmountRow label={t('net')} amount={totals.net} />
      {totals.byRate.map(({ vatRate, net, vat }) => (
        <AmountRow
          key={vatRate}
          label={t(vatKey, { rate: formats.percent(vatRate), net: formats.money(net) })}
          amount={vat}
        />
      ))}
      <AmountRow strong label={t('total')} amount={totals.gross} />
    </Column>
  );
}
