import { defineTexts } from '../../../i18n';

export const usualItemTexts = defineTexts({
  en: {
    due: 'Due',
    dueOnly: 'Due ({{count}})',
    addAll: 'Add all ({{count}})',
    added_one: '{{count}} item added',
    added_other: '{{count}} items added',
    lastPurchase: 'Last {{date}}',
    browseCatalog: 'Browse the whole catalog',
  },
  it: {
    due: 'Da riordinare',
    dueOnly: 'Da riordinare ({{count}})',
    addAll: 'Aggiungi tutti ({{count}})',
    added_one: '{{count}} articolo aggiunto',
    added_other: '{{count}} articoli aggiunti',
    lastPurchase: 'Ultimo {{date}}',
    browseCatalog: 'Sfoglia tutto il catalogo',
  },
});
