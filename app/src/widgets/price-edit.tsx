import type { Decimal } from '@aco/domain/decimal';
import { lineTotal, netUnitPrice } from '@aco/domain/order-totals';
import { resolvePrice } from '@aco/domain/pricing';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { previewPrice, setPrice, type LinePricing } from '../core/drafts/change-price';
import type { DraftProblem } from '../core/drafts/draft-result';
import type { LineTarget } from '../core/drafts/edit-line';
import { useAccount } from '../hooks/account';
import { defineTexts, useFormats, useTexts } from '../i18n';
import { Banner, Button, Chip, Column, createFlexStyle, Figure, Row, space, Text, TextField } from '../ui';
import { DecimalField } from './decimal-field';
import { ExceptionField } from './ordering/exception-field';
import { FloorDisclosure } from './ordering/floor-disclosure';
import { GuardedSheet } from './ordering/guarded-sheet';
import { orderTexts } from './ordering/order-texts';
import { useSheetCommand } from './ordering/use-draft-command';
import { useLinePricing } from './ordering/use-line-pricing';
import { useProblemText } from './ordering/use-problem-text';

const texts = defineTexts({
  en: { discount: 'Discount', reset: 'Reset price', applyException: 'Apply with exception' },
  it: { discount: 'Sconto', reset: 'Ripristina prezzo', applyException: 'Applica con deroga' },
});

/** The decimal keypads have no plus sign, which a chain needs. */
const CHAIN_KEYBOARD = Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation';

export interface PriceEditProps {
  target: LineTarget;
  onClose: () => void;
}

function PriceForm({ target, pricing, onClose }: PriceEditProps & { pricing: LinePricing }) {
  const { line, terms, sale } = pricing;
  const account = useAccount();
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  const getProblemText = useProblemText();
  // Each is undefined until typed. `typedPrice` is null while its text is not a number.
  const [typedPrice, setTypedPrice] = useState<Decimal | null | undefined>(
    line.priceOverridden ? line.unitPrice : undefined,
  );
  const [typedDiscount, setTypedDiscount] = useState(
    line.discountOverridden ? formats.editable(line.discount) : undefined,
  );
  const [exceptionReason, setExceptionReason] = useState<string>();

  const resolved = resolvePrice(terms, sale, line.qty);
  const standingDiscount = typedPrice === undefined ? (resolved?.discount ?? '') : '';
  const input = { unitPrice: typedPrice === null ? '0' : typedPrice, discount: typedDiscount, exceptionReason };
  const save = useSheetCommand(() => setPrice(account, target, input), onClose);
  const preview = previewPrice(pricing, input);
  const isBelowFloor = preview.ok && preview.value.belowFloor;
  const asksException = isBelowFloor && exceptionReason !== undefined;

  /** Unfinished input, such as `0.` or `35+`, is not an error until Apply. */
  function getInputProblem(): DraftProblem | null {
    if (preview.ok) return save.problem?.code === 'below-floor' ? null : save.problem;
    const isPriceProblem = preview.problem.code === 'price-not-positive' || preview.problem.code === 'price-on-request';
    if (isPriceProblem) return save.problem && { code: 'price-not-positive' };
    return /\d\s*[+.,]\s*$/.test(typedDiscount ?? '') ? save.problem : preview.problem;
  }
  const inputProblem = getInputProblem();

  function updateInput(price: Decimal | null | undefined, discount: string | undefined) {
    setTypedPrice(price);
    setTypedDiscount(discount);
    save.clearProblem();
  }

  function startException() {
    setExceptionReason('');
    save.clearProblem();
  }

  const applyButton = (
    <Button variant="primary" label={asksException ? t('applyException') : tOrder('apply')} onPress={save.run} />
  );
  return (
    <GuardedSheet hasUnsavedText={Boolean(exceptionReason)} title={line.name} onClose={onClose} footer={applyButton}>
      <Row gap="md" align="flex-start" wrap>
        <DecimalField
          autoFocus
          kind="price"
          label={tOrder('unitPrice')}
          trailing={formats.currencySymbol}
          style={styles.field}
          value={typedPrice === undefined ? (resolved?.unitPrice ?? null) : typedPrice}
          onChange={(price) => updateInput(price, typedDiscount)}
          submitBehavior="submit"
          onSubmitEditing={() => save.run()}
        />
        <TextField
          selectTextOnFocus
          label={t('discount')}
          trailing="%"
          keyboardType={CHAIN_KEYBOARD}
          autoCorrect={false}
          maxLength={80}
          style={styles.field}
          value={typedDiscount ?? formats.editable(standingDiscount)}
          onChangeText={(discount) => updateInput(typedPrice, discount)}
          submitBehavior="submit"
          onSubmitEditing={() => save.run()}
        />
      </Row>
      {inputProblem && <Banner tone="bad" message={getProblemText(inputProblem)} />}
      {isBelowFloor && (
        <Banner
          tone={asksException ? 'warn' : 'bad'}
          message={getProblemText({ code: 'below-floor' })}
          action={asksException ? undefined : { label: tOrder('askException'), onPress: startException }}
        />
      )}
      {asksException && (
        <ExceptionField
          autoFocus
          value={exceptionReason}
          onChangeText={setExceptionReason}
          error={
            save.problem && !exceptionReason.trim() ? getProblemText({ code: 'exception-reason-missing' }) : undefined
          }
        />
      )}
      <Column>
        <Row accessible gap="md" justify="space-between" wrap>
          <Text color="muted">
            {formats.unitQuantity(line.qty, line.unit)} ×{' '}
            {preview.ok ? formats.price(netUnitPrice(preview.value.line)) : '–'}
          </Text>
          <Figure variant="heading">{preview.ok ? formats.money(lineTotal(preview.value.line)) : '–'}</Figure>
        </Row>
        <Row wrap style={styles.chips}>
          {resolved && <FloorDisclosure floor={resolved.floor} />}
          {resolved && (typedPrice !== undefined || typedDiscount !== undefined) && (
            <Chip icon="undo-2" label={t('reset')} onPress={() => updateInput(undefined, undefined)} />
          )}
        </Row>
      </Column>
    </GuardedSheet>
  );
}

/** The quick price edit, for staff. It adds the item if the draft does not have it yet. */
export function PriceEdit({ target, onClose }: PriceEditProps) {
  const pricing = useLinePricing(target);
  return pricing ? <PriceForm target={target} pricing={pricing} onClose={onClose} /> : null;
}

const styles = StyleSheet.create({ field: createFlexStyle(140), chips: { columnGap: space.sm } });
