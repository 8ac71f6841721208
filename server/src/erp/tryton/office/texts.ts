import { defineTexts } from '../../../i18n/languages';

export const trytonTexts = defineTexts({
  en: {
    summary:
      'Reads the catalog, prices, stock and accounts from Tryton every 15 minutes, and sends it orders and new customers.',
    settings: 'Settings',
    settingsIntro:
      'Use a Tryton user of its own, in the groups Sales, Account and Commission Administration. Once saved, all orders go to Tryton.',
    fields: {
      url: {
        label: 'Address',
        hint: 'Such as https://tryton.example.com:8000',
        error: 'Enter an address that starts with https:// or http://, without a user name or password in it.',
      },
      database: { label: 'Database', hint: '', error: 'Enter the name of the database.' },
      username: { label: 'User name', hint: '', error: 'Enter the user name.' },
      password: {
        label: 'Password',
        hint: 'Leave it empty to keep the saved one.',
        error: 'Enter the password for this address, database and user.',
      },
      customerCategory: {
        label: 'Party category of customers (optional)',
        hint: 'If empty, suppliers are listed as customers too.',
        error: 'Enter the name of a category, or nothing.',
      },
    },
    confirmsOrders: 'Confirm orders in Tryton automatically. Otherwise they wait there as quotations.',
    save: 'Check and save',
    saved: (company: string) => `Connected to ${company} in Tryton. Choose “Run now” to exchange data at once.`,
    notSaved: 'Nothing was saved.',
    check: 'Check connection',
    checked: (company: string) => `The connection to ${company} in Tryton works.`,
    lineRounding:
      'Tryton rounds taxes per line, so some orders will differ by a few cents and wait for a person. To avoid that, set “Tax Rounding” to “Per Document” in its account configuration.',
    runNow: 'Run now',
    latestRuns: 'Latest runs',
    issues: 'Needs a person in Tryton',
    subject: 'Order or customer',
    totals: (net: string, vat: string) => `${net} + VAT ${vat}`,
    totalsDiffer: (saleNumber: string, expected: string, actual: string) =>
      `The buyer saw ${expected}, but Tryton would invoice ${actual}. Correct, confirm or cancel quotation ${saleNumber} in Tryton.`,
    saleMissing: 'Its sale was deleted in Tryton, or its reference was changed. Open the order to accept or reject it.',
    callFailed: (detail: string) => `It is tried again at every run. Tryton reported: ${detail}`,
    disconnect: 'Disconnect',
    disconnectIntro:
      'Deletes the settings and the password. The data stays in the app, and new orders go to the ERP folder.',
    disconnected: 'Tryton is disconnected.',
  },
  it: {
    summary:
      'Legge catalogo, prezzi, giacenze e contabilità da Tryton ogni 15 minuti, e gli invia ordini e nuovi clienti.',
    settings: 'Impostazioni',
    settingsIntro:
      'Usa un utente Tryton dedicato, nei gruppi Sales, Account (Conto) e Commission Administration. Dopo il salvataggio, tutti gli ordini vanno a Tryton.',
    fields: {
      url: {
        label: 'Indirizzo',
        hint: 'Ad esempio https://tryton.example.com:8000',
        error: 'Inserisci un indirizzo che inizi con https:// o http://, senza nome utente né password.',
      },
      database: { label: 'Database', hint: '', error: 'Inserisci il nome del database.' },
      username: { label: 'Nome utente', hint: '', error: 'Inserisci il nome utente.' },
      password: {
        label: 'Password',
        hint: 'Lasciala vuota per mantenere quella salvata.',
        error: 'Inserisci la password per questo indirizzo, database e utente.',
      },
      customerCategory: {
        label: 'Categoria dei clienti (facoltativa)',
        hint: 'Se è vuota, anche i fornitori compaiono tra i clienti.',
        error: 'Inserisci il nome di una categoria, o nulla.',
      },
    },
    confirmsOrders: 'Conferma automaticamente gli ordini in Tryton. Altrimenti restano come preventivi.',
    save: 'Verifica e salva',
    saved: (company) => `Collegato a ${company} in Tryton. Scegli “Esegui ora” per scambiare subito i dati.`,
    notSaved: 'Nulla è stato salvato.',
    check: 'Verifica il collegamento',
    checked: (company) => `Il collegamento a ${company} in Tryton funziona.`,
    lineRounding:
      'Tryton arrotonda le imposte per riga: alcuni ordini differiranno di qualche centesimo e attenderanno una persona. Per evitarlo, imposta l’arrotondamento per documento nella configurazione contabile.',
    runNow: 'Esegui ora',
    latestRuns: 'Ultime esecuzioni',
    issues: 'Serve una persona in Tryton',
    subject: 'Ordine o cliente',
    totals: (net, vat) => `${net} + IVA ${vat}`,
    totalsDiffer: (saleNumber, expected, actual) =>
      `Il cliente ha visto ${expected}, ma Tryton fatturerebbe ${actual}. Correggi, conferma o annulla il preventivo ${saleNumber} in Tryton.`,
    saleMissing:
      'La vendita è stata eliminata in Tryton, o ne è cambiato il riferimento. Apri l’ordine per accettarlo o rifiutarlo.',
    callFailed: (detail) => `Viene ritentato a ogni esecuzione. Tryton ha segnalato: ${detail}`,
    disconnect: 'Scollega',
    disconnectIntro:
      'Elimina le impostazioni e la password. I dati restano nell’app e i nuovi ordini vanno nella cartella del gestionale.',
    disconnected: 'Tryton è stato scollegato.',
  },
});
