import type { Hold } from '@aco/domain/records/orders';
import { defineTexts, useFormats, useTexts, type Formats } from '../../i18n';

const texts = defineTexts({
  en: {
    'item-withdrawn': 'No longer sold',
    'unit-changed': 'The unit has changed',
    'price-changed': 'The price has changed',
    'below-floor': 'Below allowed price',
    'vat-rate-changed': 'The VAT rate has changed',
    'quantity-not-orderable': 'Not a quantity that can be ordered',
    'free-goods-over-limit': 'Free goods exceed the allowed discount',
    'ship-to-withdrawn': 'The delivery address is no longer valid',
    'customer-blocked': 'The customer is blocked',
    'over-credit-limit': 'Over the credit limit',
    'customer-withdrawn': 'The customer is no longer listed',
    'customer-moved': 'The customer now has another agent',
    'server-restored': 'Sent again after a server restore: the office checks that it is not a duplicate',
    withCurrent: '{{reason}} (now {{value}})',
    withLimit: '{{reason}} ({{value}})',
  },
  it: {
    'item-withdrawn': 'Non più in vendita',
    'unit-changed': 'L’unità di misura è cambiata',
    'price-changed': 'Il prezzo è cambiato',
    'below-floor': 'Sotto il prezzo consentito',
    'vat-rate-changed': 'L’aliquota IVA è cambiata',
    'quantity-not-orderable': 'Quantità non ordinabile',
    'free-goods-over-limit': 'L’omaggio supera lo sconto consentito',
    'ship-to-withdrawn': 'L’indirizzo di consegna non è più valido',
    'customer-blocked': 'Il cliente è bloccato',
    'over-credit-limit': 'Fido superato',
    'customer-withdrawn': 'Il cliente non è più in elenco',
    'customer-moved': 'Il cliente è passato a un altro agente',
    'server-restored': 'Reinviato dopo un ripristino del server: l’ufficio verifica che non sia un doppione',
    withCurrent: '{{reason}} (ora {{value}})',
    withLimit: '{{reason}} ({{value}})',
  },
});

function formatAllowed(formats: Formats, code: Hold['code'], allowed: string): string {
  if (code === 'unit-changed') return allowed;
  if (code === 'vat-rate-changed') return formats.percent(allowed);
  return code === 'quantity-not-orderable' ? formats.quantity(allowed) : formats.price(allowed);
}

/** Returns a function that translates a hold. A floor or credit limit appears only with `showLimit`: the buyer may be watching. */
export function useHoldText(): (hold: Hold, options?: { showLimit: boolean }) => string {
  const t = useTexts(texts);
  const formats = useFormats();
  return ({ code, allowed }, options) => {
    const reason = t(code);
    const isLimit = code === 'below-floor' || code === 'over-credit-limit';
    if (!allowed || (isLimit && !options?.showLimit)) return reason;
    return t(isLimit ? 'withLimit' : 'withCurrent', { reason, value: formatAllowed(formats, code, allowed) });
  };
}
