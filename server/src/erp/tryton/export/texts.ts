import { defineTexts } from '../../../i18n/languages';

/** Text that is written into Tryton, and rejection reasons, which appear beside Tryton's own. */
export const exportTexts = defineTexts({
  en: {
    freeGoods: 'Free goods',
    discountedPrice: (price: string, chain: string) => `${price} less ${chain}%`,
    description: (number: string, reference: string) =>
      `Order ${number}${reference && `, your reference ${reference}`}`,
    checkTotals: (net: string, vat: string) => `CHECK TOTALS: the buyer saw net ${net}, VAT ${vat}.`,
    unknownCustomer: (code: string) => `Customer ${code} is not in Tryton, or is no longer active.`,
    unknownShipTo: 'The delivery address is no longer in Tryton.',
    unknownItem: (code: string) => `Item ${code} is not in Tryton, or is no longer for sale.`,
    changedUnit: (code: string, unit: string) => `Tryton now sells item ${code} in another unit (${unit}).`,
    unknownCountry: (code: string) => `The country ${code} is not in Tryton.`,
    cancelled: 'The order was cancelled in Tryton.',
  },
  it: {
    freeGoods: 'Omaggio',
    discountedPrice: (price, chain) => `${price} sconto ${chain}%`,
    description: (number, reference) => `Ordine ${number}${reference && `, vostro riferimento ${reference}`}`,
    checkTotals: (net, vat) => `VERIFICARE I TOTALI: il cliente ha visto imponibile ${net}, IVA ${vat}.`,
    unknownCustomer: (code) => `Il cliente ${code} non è in Tryton o non è più attivo.`,
    unknownShipTo: 'L’indirizzo di consegna non è più in Tryton.',
    unknownItem: (code) => `L’articolo ${code} non è in Tryton o non è più in vendita.`,
    changedUnit: (code, unit) => `Tryton ora vende l’articolo ${code} in un’altra unità (${unit}).`,
    unknownCountry: (code) => `Il paese ${code} non è in Tryton.`,
    cancelled: 'L’ordine è stato annullato in Tryton.',
  },
});
