import type { Decimal } from '@aco/domain/decimal';
import { splitIntoPacks, type Packing } from '@aco/domain/quantities';
import type { Item } from '@aco/domain/records/catalog';
import { defineTexts, useFormats, useTexts } from '../../i18n';

export type PackedItem = Packing & Pick<Item, 'unit' | 'packName'>;

const texts = defineTexts({ en: { defaultPackName: 'case' }, it: { defaultPackName: 'confezione' } });

/** `packName` is the ERP's text, in the company's language. A name that is not listed reads as `3 × name`. */
const packPlurals = new Map(
  Object.entries({
    bag: 'bags',
    box: 'boxes',
    carton: 'cartons',
    case: 'cases',
    pack: 'packs',
    cartone: 'cartoni',
    cassa: 'casse',
    collo: 'colli',
    confezione: 'confezioni',
    pacco: 'pacchi',
    sacco: 'sacchi',
    scatola: 'scatole',
  }),
);

/** Returns a function that formats a quantity as `3 cases = 36 pcs`, or as '' if it fills no pack. */
export function usePackText(): (item: PackedItem, qty: Decimal) => string {
  const t = useTexts(texts);
  const formats = useFormats();
  return (item, qty) => {
    const split = splitIntoPacks(item, qty);
    if (!split) return '';
    const singular = item.packName || t('defaultPackName');
    const packName = split.packs === '1' ? singular : (packPlurals.get(singular.toLowerCase()) ?? `× ${singular}`);
    const remainder = split.loose === '0' ? '' : ` + ${formats.quantity(split.loose)}`;
    return `${formats.quantity(split.packs)} ${packName}${remainder} = ${formats.unitQuantity(qty, item.unit)}`;
  };
}
