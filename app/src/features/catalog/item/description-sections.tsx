import type { Decimal } from '@aco/domain/decimal';
import type { ItemDetail } from '../../../core/catalog/item-detail';
import { useFormats, useTexts } from '../../../i18n';
import { Section, Text, ValueRow } from '../../../ui';
import { itemTexts } from './texts';

/** Omits rows with an empty value, and is absent if none remains. */
function ValueSection({ title, rows }: { title: string; rows: { label: string; value: string }[] }) {
  const filledRows = rows.filter(({ value }) => value !== '');
  if (filledRows.length === 0) return null;
  return (
    <Section title={title}>
      {filledRows.map(({ label, value }) => (
        <ValueRow key={label} label={label} value={value} />
      ))}
    </Section>
  );
}

export function DescriptionSections({ detail: { item, specs } }: { detail: ItemDetail }) {
  const t = useTexts(itemTexts);
  const formats = useFormats();
  // ERPs write 0 or 1 for "no constraint".
  const formatConstraint = (qty: Decimal | null) =>
    qty === null || qty === '0' || qty === '1' ? '' : formats.unitQuantity(qty, item.unit);
  const packagingRows = [
    { label: t('pack'), value: [item.packName, formatConstraint(item.packQty)].filter(Boolean).join(' · ') },
    { label: t('minQty'), value: formatConstraint(item.minQty) },
    { label: t('qtyMultiple'), value: formatConstraint(item.qtyMultiple) },
    { label: t('barcode'), value: item.barcode },
    { label: t('packBarcode'), value: item.packBarcode },
  ];
  return (
    <>
      {item.description !== '' && (
        <Section padded title={t('description')}>
          <Text selectable>{item.description}</Text>
        </Section>
      )}
      <ValueSection title={t('technicalSheet')} rows={specs} />
      <ValueSection title={t('packaging')} rows={packagingRows} />
    </>
  );
}
