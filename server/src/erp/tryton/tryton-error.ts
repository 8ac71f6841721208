import type { Message } from '../import/problems';

const MAX_DETAIL_LENGTH = 1_000;

const describers = {
  unreachable: (detail: string) => ({
    en: `Tryton cannot be reached (${detail}). Check its address, and that it is running.`,
    it: `Tryton non è raggiungibile (${detail}). Controlla l’indirizzo e che sia in funzione.`,
  }),
  'unknown-database': () => ({
    en: 'There is no Tryton database with this name at this address.',
    it: 'A questo indirizzo non c’è un database Tryton con questo nome.',
  }),
  'login-refused': () => ({
    en: 'Tryton refused the user name or the password.',
    it: 'Tryton ha rifiutato il nome utente o la password.',
  }),
  'login-throttled': () => ({
    en: 'Tryton has blocked this user after too many failed sign-ins. Try again later.',
    it: 'Tryton ha bloccato l’utente dopo troppi accessi falliti. Riprova più tardi.',
  }),
  'unexpected-response': (method: string) => ({
    en: `The answer to ${method} is not that of Tryton 6.0. Check the address and the version.`,
    it: `La risposta a ${method} non è quella di Tryton 6.0. Controlla l’indirizzo e la versione.`,
  }),
  'missing-modules': (modules: string) => ({
    en: `Activate these modules in Tryton: ${modules}.`,
    it: `Attiva questi moduli in Tryton: ${modules}.`,
  }),
  'missing-access': (models: string) => ({
    en: `The Tryton user has no access to ${models}. Add it to the groups Sales, Account and Commission Administration.`,
    it: `L’utente Tryton non ha accesso a ${models}. Aggiungilo ai gruppi Sales, Account (Conto) e Commission Administration.`,
  }),
  'missing-company': () => ({
    en: 'The Tryton user has no current company. Choose one in its preferences.',
    it: 'L’utente Tryton non ha un’azienda corrente. Scegline una nelle sue preferenze.',
  }),
  'other-currency': (currency: string) => ({
    en: `The company in Tryton works in ${currency}, which is not this company’s currency.`,
    it: `L’azienda in Tryton lavora in ${currency}, che non è la valuta di questa azienda.`,
  }),
  'unknown-category': (name: string) => ({
    en: `Tryton has no party category named “${name}”.`,
    it: `Tryton non ha una categoria di controparti chiamata “${name}”.`,
  }),
  /** A business rule refused the call, and Tryton rolled it back. */
  'user-error': (detail: string) => ({ en: `Tryton refused: ${detail}`, it: `Tryton ha rifiutato: ${detail}` }),
  /** Any other exception in Tryton, including a warning that a person must acknowledge. */
  'call-failed': (detail: string) => ({ en: `Tryton reported: ${detail}`, it: `Tryton ha segnalato: ${detail}` }),
} satisfies Record<string, (detail: string) => Message>;

export type TrytonErrorCode = keyof typeof describers;

/** Holds nothing of the request, so that neither the password nor the session key can reach a log. */
export class TrytonError extends Error {
  readonly code: TrytonErrorCode;
  readonly detail: string;
  readonly description: Message;

  constructor(code: TrytonErrorCode, detail = '') {
    super(`Tryton call failed with ${code}: ${detail}`);
    this.code = code;
    this.detail = detail.slice(0, MAX_DETAIL_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, ' ');
    this.description = describers[code](this.detail);
  }
}

export const isTrytonError = <Code extends TrytonErrorCode>(
  error: unknown,
  code: Code,
): error is TrytonError & { code: Code } => error instanceof TrytonError && error.code === code;
