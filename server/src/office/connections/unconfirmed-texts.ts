import { defineTexts } from '../../i18n/languages';

export const unconfirmedTexts = defineTexts({
  en: {
    title: 'Not confirmed by the ERP',
    intro:
      'These were handed over before the connection changed, and the ERP never confirmed them. Look for each one in the ERP, then decide.',
    empty: 'Nothing is left from an earlier connection.',
    record: 'Order or customer',
    newCustomer: 'New customer',
    exportedAt: 'Handed over',
    decision: 'Is it in the ERP?',
    confirm: 'Yes, it is there',
    requeue: 'No, send it again',
    saved: 'The decision is saved.',
    alreadyDecided: 'It has been settled meanwhile.',
  },
  it: {
    title: 'Non confermati dal gestionale',
    intro:
      'Sono stati consegnati prima che il collegamento cambiasse, e il gestionale non li ha mai confermati. Cercali nel gestionale, poi decidi.',
    empty: 'Non resta nulla da un collegamento precedente.',
    record: 'Ordine o cliente',
    newCustomer: 'Nuovo cliente',
    exportedAt: 'Consegnato',
    decision: 'È nel gestionale?',
    confirm: 'Sì, c’è',
    requeue: 'No, invialo di nuovo',
    saved: 'La decisione è stata salvata.',
    alreadyDecided: 'Nel frattempo è stato risolto.',
  },
});
