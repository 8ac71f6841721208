import { defineTexts, useTexts } from '../i18n';

const englishTexts = {
  'customer-not-found': 'This customer is not one of yours.',
  'id-conflict': 'A different version was already received. Check it with the office.',
  'total-too-large': 'The total is too large.',
  'request-too-large': 'It is too large to send.',
  'invalid-request': 'Some details were not accepted. Update the app, or ask the office.',
  forbidden: 'Your account is no longer allowed to do this.',
};

const texts = defineTexts({
  en: englishTexts,
  it: {
    'customer-not-found': 'Questo cliente non è tra i tuoi.',
    'id-conflict': 'È già arrivata una versione diversa. Verificala con l’ufficio.',
    'total-too-large': 'Il totale è troppo alto.',
    'request-too-large': 'È troppo grande per l’invio.',
    'invalid-request': 'Alcuni dati non sono stati accettati. Aggiorna l’app o chiedi all’ufficio.',
    forbidden: 'Il tuo account non ha più il permesso di farlo.',
  },
});

const isRefusalCode = (reason: string): reason is keyof typeof englishTexts =>
  Object.keys(englishTexts).includes(reason);

/** Returns a function that translates the code of a refused upload. A reason from the ERP or the office is unchanged. */
export function useDescribeRefusal(): (reason: string) => string {
  const t = useTexts(texts);
  return (reason) => (isRefusalCode(reason) ? t(reason) : reason);
}
