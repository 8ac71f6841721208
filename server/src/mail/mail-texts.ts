import { defineTexts } from '../i18n/languages';

export interface MailContent {
  subject: string;
  paragraphs: string[];
}

const createContent = (subject: string, ...paragraphs: string[]): MailContent => ({ subject, paragraphs });

export const mailTexts = defineTexts({
  en: {
    invitation: (companyName: string, link: string) =>
      createContent(
        `Your invitation from ${companyName}`,
        `${companyName} has created an account for you. Open this link to choose your password:`,
        link,
        'The link works once and expires in 7 days.',
      ),
    reset: (companyName: string, link: string) =>
      createContent(
        `Reset your password for ${companyName}`,
        'Open this link to choose a new password:',
        link,
        'The link works once and expires in 2 hours. If you did not ask for it, ignore this message.',
      ),
    orderReceived: (number: string, summary: string) =>
      createContent(
        `Order ${number} received`,
        'We have your order and will write again once it is answered.',
        summary,
      ),
    orderAccepted: (number: string, summary: string, erpNumber: string) =>
      createContent(
        `Order ${number} accepted`,
        erpNumber ? `Your order is confirmed under our number ${erpNumber}.` : 'Your order is confirmed.',
        summary,
      ),
    orderRejected: (number: string, summary: string, reason: string) =>
      createContent(`Order ${number} rejected`, 'We could not accept your order.', reason, summary),
    orderTotals: (net: string, vat: string) => `Net ${net}, VAT ${vat}`,
    importRefused: (link: string) =>
      createContent(
        'An import from your ERP failed',
        'Some files from your ERP could not be read. Nothing was changed, and the app shows the previous data.',
        link,
      ),
    importHeld: (link: string) =>
      createContent(
        'An import from your ERP needs your decision',
        'The last files would remove or reprice an unusual amount of data. The previous data stays until you decide.',
        link,
      ),
    exportUnconfirmed: (link: string) =>
      createContent(
        'Orders or customers may not have reached your ERP',
        'They were handed over before the connection changed, and the ERP never confirmed them.',
        link,
      ),
    exportBlocked: (link: string) =>
      createContent(
        'Orders or customers need a person in your ERP',
        'Your ERP could not take them as they were entered. They stay unanswered until someone looks at them.',
        link,
      ),
    importStopped: (link: string) =>
      createContent(
        'No data from your ERP for over a day',
        'Prices and stock in the app may be out of date. Check that your ERP is still exporting its files.',
        link,
      ),
  },
  it: {
    invitation: (companyName, link) =>
      createContent(
        `Il tuo invito da ${companyName}`,
        `${companyName} ha creato un account per te. Apri questo link per scegliere la password:`,
        link,
        'Il link vale una sola volta e scade tra 7 giorni.',
      ),
    reset: (companyName, link) =>
      createContent(
        `Reimposta la password per ${companyName}`,
        'Apri questo link per scegliere una nuova password:',
        link,
        'Il link vale una sola volta e scade tra 2 ore. Se non lo hai richiesto, ignora questo messaggio.',
      ),
    orderReceived: (number, summary) =>
      createContent(`Ordine ${number} ricevuto`, 'Abbiamo ricevuto il tuo ordine e ti comunicheremo l’esito.', summary),
    orderAccepted: (number, summary, erpNumber) =>
      createContent(
        `Ordine ${number} accettato`,
        erpNumber ? `Il tuo ordine è confermato con il nostro numero ${erpNumber}.` : 'Il tuo ordine è confermato.',
        summary,
      ),
    orderRejected: (number, summary, reason) =>
      createContent(`Ordine ${number} rifiutato`, 'Non abbiamo potuto accettare il tuo ordine.', reason, summary),
    orderTotals: (net, vat) => `Imponibile ${net}, IVA ${vat}`,
    importRefused: (link) =>
      createContent(
        'Un’importazione dal gestionale non è riuscita',
        'Non è stato possibile leggere alcuni file del gestionale. Nulla è cambiato e l’app mostra i dati precedenti.',
        link,
      ),
    importHeld: (link) =>
      createContent(
        'Un’importazione dal gestionale attende la tua decisione',
        'Gli ultimi file eliminerebbero o cambierebbero un numero insolito di dati. Restano i precedenti finché non decidi.',
        link,
      ),
    exportUnconfirmed: (link) =>
      createContent(
        'Ordini o clienti potrebbero non essere arrivati al gestionale',
        'Sono stati consegnati prima che il collegamento cambiasse, e il gestionale non li ha mai confermati.',
        link,
      ),
    exportBlocked: (link) =>
      createContent(
        'Ordini o clienti richiedono una persona nel gestionale',
        'Il gestionale non ha potuto accettarli come sono stati inseriti. Restano senza risposta finché qualcuno non li esamina.',
        link,
      ),
    importStopped: (link) =>
      createContent(
        'Nessun dato dal gestionale da più di un giorno',
        'Prezzi e giacenze nell’app potrebbero non essere aggiornati. Controlla che il gestionale esporti ancora i file.',
        link,
      ),
  },
});
