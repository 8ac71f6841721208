import { defineTexts } from '../../i18n/languages';

export const overviewTexts = defineTexts({
  en: {
    title: 'Overview',
    runNow: 'Run now',
    exchangeFinished: 'The exchange with the ERP has finished.',
    exchangeRunning: 'The exchange with the ERP is still running. Reload this page in a while.',
    exchangeFailed: 'The exchange with the ERP failed. Tell whoever runs this server: the details are in its log.',
    firstSteps: 'First steps',
    done: 'Done',
    steps: {
      company: ['Enter your company’s details', 'The address and logo appear on every PDF.'],
      imports: ['Import items and customers', 'Upload what your ERP exports, as it is. Prices and stock can follow.'],
      accounts: ['Invite your agents', 'Each one gets a link to choose a password.'],
      connections: ['Send the first order to your ERP', 'Place one in the app, and see where your ERP collects it.'],
    },
    decisions: 'Needs your attention',
    nothingToDecide: 'Nothing needs your attention.',
    alerts: {
      importRefused: 'The last import failed',
      importHeld: 'An import is waiting for your decision',
      importStopped: 'No data has come from the ERP for over a day',
    },
    heldOrders: 'Orders waiting for approval',
    overdueOrders: 'Orders unanswered for over a day',
    pendingCustomers: 'New customers without a code',
    blockedCustomers: 'Rejected customers whose orders are waiting',
    feeds: 'Data from the ERP',
    schedule: (waitingCount: string) =>
      `Files are exchanged every 15 minutes. Orders waiting for export: ${waitingCount}.`,
    feed: 'Data',
    lastReceived: 'Last received',
    age: 'Age',
  },
  it: {
    title: 'Panoramica',
    runNow: 'Esegui ora',
    exchangeFinished: 'Lo scambio con il gestionale è terminato.',
    exchangeRunning: 'Lo scambio con il gestionale è ancora in corso. Ricarica la pagina tra poco.',
    exchangeFailed:
      'Lo scambio con il gestionale non è riuscito. Avvisa chi gestisce questo server: i dettagli sono nel suo registro.',
    firstSteps: 'Primi passi',
    done: 'Fatto',
    steps: {
      company: ['Inserisci i dati dell’azienda', 'Indirizzo e logo compaiono su ogni PDF.'],
      imports: [
        'Importa articoli e clienti',
        'Carica ciò che il gestionale esporta, così com’è. Prezzi e giacenze possono seguire.',
      ],
      accounts: ['Invita i tuoi agenti', 'Ognuno riceve un link per scegliere la password.'],
      connections: [
        'Invia il primo ordine al gestionale',
        'Inseriscine uno nell’app e scopri dove lo preleva il gestionale.',
      ],
    },
    decisions: 'Richiede la tua attenzione',
    nothingToDecide: 'Nulla richiede la tua attenzione.',
    alerts: {
      importRefused: 'L’ultima importazione non è riuscita',
      importHeld: 'Un’importazione attende la tua decisione',
      importStopped: 'Nessun dato dal gestionale da oltre un giorno',
    },
    heldOrders: 'Ordini in attesa di approvazione',
    overdueOrders: 'Ordini senza risposta da oltre un giorno',
    pendingCustomers: 'Nuovi clienti senza codice',
    blockedCustomers: 'Clienti rifiutati con ordini in attesa',
    feeds: 'Dati dal gestionale',
    schedule: (waitingCount) => `I file vengono scambiati ogni 15 minuti. Ordini da esportare: ${waitingCount}.`,
    feed: 'Dati',
    lastReceived: 'Ultima ricezione',
    age: 'Aggiornamento',
  },
});
