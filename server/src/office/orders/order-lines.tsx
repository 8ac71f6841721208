import { lineTotal, orderTotals } from '@aco/domain/order-totals';
import type { OrderLine } from '@aco/domain/records/orders';
import { Hint, Section } from '../kit/blocks';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts } from '../page-state';
import { orderTexts } from './texts';

export function OrderLines({ lines }: { lines: OrderLine[] }) {
  const texts = useTexts(orderTexts);
  const { formatMoney, formatNumber, formatPrice } = useFormats();
  const totals = orderTotals(lines);
  const columns: Column<OrderLine>[] = [
    {
      header: texts.item,
      render: (line) => (
        <>
          {line.name}
          <Hint>{[line.itemCode, line.note].filter(Boolean).join(' · ')}</Hint>
        </>
      ),
    },
    { header: texts.quantity, numeric: true, render: (line) => `${formatNumber(line.qty)} ${line.unit}` },
    {
      header: texts.unitPrice,
      numeric: true,
      render: (line) => (
        <>
          {line.kind === 'free' ? texts.freeGoods : formatPrice(line.unitPrice)}
          {line.priceOverridden && <Hint>{texts.typedPrice}</Hint>}
        </>
      ),
    },
    { header: texts.discount, numeric: true, render: (line) => line.discount },
    { header: texts.vatRate, numeric: true, render: (line) => formatNumber(line.vatRate) },
    { header: texts.net, numeric: true, render: (line) => formatMoney(lineTotal(line)) },
  ];
  return (
    <Section title={texts.lines}>
      <Table label={texts.lines} columns={columns} rows={lines} />
      <dl class="totals numeric">
        <dt>{texts.net}</dt>
        <dd>{formatMoney(totals.net)}</dd>
        <dt>{texts.vat}</dt>
        <dd>{formatMoney(totals.vat)}</dd>
        <dt>{texts.total}</dt>
        <dd>
          <strong>{formatMoney(totals.gross)}</strong>
        </dd>
      </dl>
    </Section>
  );
}
