import { decimalKinds, type Decimal } from '@aco/domain/decimal';
import Big from 'big.js';
import { useState } from 'react';
import { defineTexts, useFormats, useTexts } from '../../i18n';
import { Chip } from '../../ui';

const texts = defineTexts({
  en: { show: 'Show lowest price', floor: 'Lowest net price: {{price}}' },
  it: { show: 'Mostra prezzo minimo', floor: 'Prezzo netto minimo: {{price}}' },
});

/** The floor takes a tap to reveal, because the buyer may be watching. */
export function FloorDisclosure({ floor }: { floor: Decimal }) {
  const t = useTexts(texts);
  const formats = useFormats();
  const [isVisible, setVisible] = useState(false);
  if (Big(floor).eq(0)) return null;
  // Rounded up, so that typing the price shown always passes.
  const price = formats.price(Big(floor).round(decimalKinds.price.scale, Big.roundUp));
  return (
    <Chip
      icon={isVisible ? 'eye-off' : 'eye'}
      label={isVisible ? t('floor', { price }) : t('show')}
      onPress={() => setVisible(!isVisible)}
    />
  );
}
