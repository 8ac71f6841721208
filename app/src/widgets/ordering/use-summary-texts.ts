import type { Hold } from '@aco/domain/records/orders';
import type { LineChange } from '../../core/drafts/reprice-lines';
import { defineTexts, useFormats, useTexts } from '../../i18n';
import { useHoldText } from './use-hold-text';

const texts = defineTexts({
  en: {
    removed: '{{name}}: can no longer be ordered',
    unit: '{{name}}: unit from {{before}} to {{after}}, so check the quantity',
    'net-price': '{{name}}: from {{before}} to {{after}}',
    quantity: '{{name}}: quantity from {{before}} to {{after}}',
    'vat-rate': '{{name}}: VAT from {{before}} to {{after}}',
  },
  it: {
    removed: '{{name}}: non più ordinabile',
    unit: '{{name}}: unità di misura da {{before}} a {{after}}, controlla la quantità',
    'net-price': '{{name}}: da {{before}} a {{after}}',
    quantity: '{{name}}: quantità da {{before}} a {{after}}',
    'vat-rate': '{{name}}: IVA da {{before}} a {{after}}',
  },
});

/** Translates holds and line changes for a list about the whole order, where each must name its item. */
export function useSummaryTexts() {
  const t = useTexts(texts);
  const formats = useFormats();
  const getHoldText = useHoldText();
  const formatByKind = {
    unit: (unit: string) => unit || '–',
    'net-price': formats.price,
    quantity: formats.quantity,
    'vat-rate': formats.percent,
  };

  function describeChange(change: LineChange): string {
    if (change.kind === 'removed') return t('removed', { name: change.name });
    const formatValue = formatByKind[change.kind];
    return t(change.kind, { name: change.name, before: formatValue(change.before), after: formatValue(change.after) });
  }

  return {
    describeChanges: (changes: readonly LineChange[]) => changes.map(describeChange),
    describeHolds: (holds: readonly Hold[], options?: { showLimit: boolean }) =>
      holds.map((hold) => [hold.itemCode, getHoldText(hold, options)].filter(Boolean).join(': ')),
  };
}
