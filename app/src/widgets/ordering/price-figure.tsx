import type { Decimal } from '@aco/domain/decimal';
import { useFormats } from '../../i18n';
import { Figure, getMaxFontScale, Text } from '../../ui';

/** Digits after the second decimal are smaller, so that a net price of 1.593 is not misread as thousands. */
export function PriceFigure({ price, large }: { price: Decimal; large?: boolean }) {
  const text = useFormats().price(price);
  const [, leadingText = text, extraDigits, suffix] = /^(.*[.,]\d\d)(\d+)(\D*)$/.exec(text) ?? [];
  return (
    <Figure variant={large ? 'display' : 'heading'}>
      {leadingText}
      {!!extraDigits && (
        <Text
          variant={large ? 'heading' : 'caption'}
          strong
          maxFontSizeMultiplier={large ? getMaxFontScale('display') : undefined}
        >
          {extraDigits}
        </Text>
      )}
      {suffix}
    </Figure>
  );
}
