import { limits } from '@aco/domain/limits';
import type { DraftProblem } from '../../core/drafts/draft-result';
import { defineTexts, useFormats, useTexts } from '../../i18n';

const texts = defineTexts({
  en: {
    'qty-not-positive': 'Type a quantity above 0',
    'qty-too-large': 'A line takes at most {{most}}',
    'qty-below-minimum': 'The smallest quantity is {{least}}',
    'qty-not-a-multiple': 'Sold in multiples of {{multiple}}: order {{below}} or {{above}}',
    'not-a-chain': 'Type a percentage, or several joined by +, such as 35+10',
    'step-too-large': 'Each discount must be below 100%. To give goods away, add free goods.',
    'too-many-steps': 'Use at most {{maxSteps}} discounts in a chain',
    'read-only': 'Your session has ended. Sign in again to make changes.',
    'staff-only': 'Only agents and managers can do this',
    'draft-not-found': 'This draft was already submitted or deleted',
    'order-not-found': 'This order is no longer on this device',
    'line-not-found': 'This line is no longer in the order',
    'customer-not-found': 'This customer is no longer on this device',
    'item-not-found': 'This item is no longer sold',
    'unit-changed': 'This item’s unit has changed. Remove it from the order and add it again.',
    'price-on-request': 'Price on request: an agent must type its price',
    'price-not-positive': 'Type a price above 0',
    'below-floor': 'Below allowed price',
    'free-goods-over-limit': 'These free goods exceed the allowed discount',
    'invalid-text': 'This text is too long, or has a character that cannot be saved',
    'too-many-lines': 'An order takes at most {{maxLines}} lines. Submit it and start another.',
    'no-lines': 'Add at least one item',
    'exception-reason-missing': 'Give a reason for the exception',
    'delivery-date-past': 'Choose a delivery date from today on',
    'order-too-large': 'This order is too large to send. Split it in two.',
    'already-exported': 'Too late: the order has already gone to the management system',
  },
  it: {
    'qty-not-positive': 'Scrivi una quantità maggiore di 0',
    'qty-too-large': 'Il massimo per riga è {{most}}',
    'qty-below-minimum': 'La quantità minima è {{least}}',
    'qty-not-a-multiple': 'Si vende a multipli di {{multiple}}: ordina {{below}} o {{above}}',
    'not-a-chain': 'Scrivi una percentuale, o più di una unite da +, ad esempio 35+10',
    'step-too-large': 'Ogni sconto deve essere sotto il 100%. Per regalare merce, aggiungi un omaggio.',
    'too-many-steps': 'Usa al massimo {{maxSteps}} sconti in cascata',
    'read-only': 'La sessione è scaduta. Accedi di nuovo per fare modifiche.',
    'staff-only': 'Possono farlo solo agenti e responsabili',
    'draft-not-found': 'Questa bozza è già stata inviata o eliminata',
    'order-not-found': 'Questo ordine non è più su questo dispositivo',
    'line-not-found': 'Questa riga non è più nell’ordine',
    'customer-not-found': 'Questo cliente non è più su questo dispositivo',
    'item-not-found': 'Questo articolo non è più in vendita',
    'unit-changed': 'L’unità di misura dell’articolo è cambiata. Rimuovilo dall’ordine e aggiungilo di nuovo.',
    'price-on-request': 'Prezzo su richiesta: deve inserirlo un agente',
    'price-not-positive': 'Scrivi un prezzo maggiore di 0',
    'below-floor': 'Sotto il prezzo consentito',
    'free-goods-over-limit': 'Questo omaggio supera lo sconto consentito',
    'invalid-text': 'Il testo è troppo lungo o contiene un carattere che non si può salvare',
    'too-many-lines': 'Un ordine ha al massimo {{maxLines}} righe. Invialo e iniziane un altro.',
    'no-lines': 'Aggiungi almeno un articolo',
    'exception-reason-missing': 'Indica il motivo della deroga',
    'delivery-date-past': 'Scegli una data di consegna da oggi in poi',
    'order-too-large': 'L’ordine è troppo grande per essere inviato. Dividilo in due.',
    'already-exported': 'Troppo tardi: l’ordine è già passato al gestionale',
  },
});

/** Returns a function that translates a `DraftProblem`. */
export function useProblemText(): (problem: DraftProblem) => string {
  const t = useTexts(texts);
  const formats = useFormats();
  return ({ code, ...quantities }) =>
    t(code, {
      maxSteps: limits.discountSteps,
      maxLines: formats.number(limits.orderLines),
      ...Object.fromEntries(Object.entries<string>(quantities).map(([name, qty]) => [name, formats.quantity(qty)])),
    });
}
