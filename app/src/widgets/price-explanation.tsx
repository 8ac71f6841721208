import { netUnitPrice } from '@aco/domain/order-totals';
import { nextBreak, resolvePrice, type Price } from '@aco/domain/pricing';
import type { StandingDiscount, Validity } from '@aco/domain/records/prices';
import Big from 'big.js';
import type { LinePricing } from '../core/drafts/change-price';
import { setQuantity } from '../core/drafts/change-quantity';
import type { LineTarget } from '../core/drafts/edit-line';
import { useAccount } from '../hooks/account';
import { defineTexts, useFormats, useTexts } from '../i18n';
import { Banner, ListRow, Section, Sheet } from '../ui';
import { formatLinePrice } from './ordering/format-line-price';
import { orderTexts } from './ordering/order-texts';
import { PriceFigure } from './ordering/price-figure';
import { useSheetCommand } from './ordering/use-draft-command';
import { useLinePricing } from './ordering/use-line-pricing';
import { useProblemText } from './ordering/use-problem-text';

const texts = defineTexts({
  en: {
    reserved: 'Reserved price',
    list: 'List price',
    base: 'Base price',
    customerDiscount: 'Customer discount',
    classDiscount: 'Discount class {{discountClass}}',
    onItem: 'On this item',
    onCategory: 'On {{category}}',
    onEverything: 'On all items',
    typedPrice: 'Price typed on this line',
    typedDiscount: 'Discount typed on this line',
    earlierPrice: 'Price when the line was added',
    orderQty: 'Order {{qty}}',
  },
  it: {
    reserved: 'Prezzo riservato',
    list: 'Prezzo di listino',
    base: 'Prezzo base',
    customerDiscount: 'Sconto cliente',
    classDiscount: 'Classe sconto {{discountClass}}',
    onItem: 'Su questo articolo',
    onCategory: 'Su {{category}}',
    onEverything: 'Su tutti gli articoli',
    typedPrice: 'Prezzo inserito su questa riga',
    typedDiscount: 'Sconto inserito su questa riga',
    earlierPrice: 'Prezzo all’inserimento della riga',
    orderQty: 'Ordina {{qty}}',
  },
});

function PriceSteps({ pricing: { line, terms, sale, priceListName } }: { pricing: LinePricing }) {
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  const price = resolvePrice(terms, sale, line.qty);
  const lineNet = netUnitPrice(line);
  const lineKey = line.priceOverridden ? 'typedPrice' : line.discountOverridden ? 'typedDiscount' : 'earlierPrice';

  const formatConditions = (row: Validity | undefined, ...scopes: string[]) =>
    [...scopes, row?.validTo && tOrder('promotionUntil', { date: formats.day(row.validTo) })]
      .filter(Boolean)
      .join(' · ');

  function renderSource({ source, unitPrice }: Price) {
    const tier = source.kind === 'list' ? source.row : null;
    const qtyScope =
      tier && Big(tier.minQty).gt(1) ? tOrder('fromQty', { qty: formats.unitQuantity(tier.minQty, line.unit) }) : '';
    const subtitle = formatConditions(source.row, tier ? priceListName : '', qtyScope);
    return <ListRow title={t(source.kind)} subtitle={subtitle} trailing={formats.price(unitPrice)} />;
  }

  function renderStandingDiscount(row: StandingDiscount) {
    const title = row.customerCode ? t('customerDiscount') : t('classDiscount', { discountClass: row.discountClass });
    const scope = row.itemCode
      ? t('onItem')
      : row.category
        ? t('onCategory', { category: row.category })
        : t('onEverything');
    return (
      <ListRow title={title} subtitle={formatConditions(row, scope)} trailing={`−${formats.discount(row.discount)}`} />
    );
  }

  return (
    <Section title={line.name}>
      {price ? renderSource(price) : <ListRow title={tOrder('priceOnRequest')} />}
      {price?.standing && renderStandingDiscount(price.standing)}
      {price?.standing && <ListRow title={tOrder('netPrice')} trailing={<PriceFigure price={price.net} />} />}
      {!lineNet.eq(price?.net ?? 0) && (
        <ListRow
          title={t(lineKey)}
          subtitle={line.discount && formatLinePrice(formats, line)}
          trailing={<PriceFigure price={lineNet.toFixed()} />}
        />
      )}
    </Section>
  );
}

/** "Why this price?": the rule that set it, and what the next quantity break gives. */
export function PriceExplanation({ target, onClose }: { target: LineTarget; onClose: () => void }) {
  const account = useAccount();
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  const getProblemText = useProblemText();
  const pricing = useLinePricing(target);
  const order = useSheetCommand((qty: string) => setQuantity(account, target, qty), onClose);
  if (pricing === undefined) return null;

  function renderNextBreak({ line, terms, sale }: LinePricing) {
    const next = nextBreak(terms, sale, line.qty);
    if (!next) return null;
    const qty = formats.unitQuantity(next.qty, line.unit);
    // A typed price or discount would stay, so the larger quantity would not give the price shown.
    const isOverridden = line.priceOverridden || line.discountOverridden;
    const action = isOverridden ? undefined : { label: t('orderQty', { qty }), onPress: () => order.run(next.qty) };
    return (
      <Banner
        tone="accent"
        icon="trending-down"
        message={tOrder('nextBreak', { qty, price: formats.price(next.price.net) })}
        action={action}
      />
    );
  }

  const errorText = pricing ? order.errorText : getProblemText({ code: 'item-not-found' });
  return (
    <Sheet title={tOrder('whyPrice')} onClose={onClose}>
      {pricing && <PriceSteps pricing={pricing} />}
      {pricing && renderNextBreak(pricing)}
      {!!errorText && <Banner tone="bad" message={errorText} />}
    </Sheet>
  );
}
