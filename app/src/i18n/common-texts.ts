import { defineTexts } from './texts';

export const commonTexts = defineTexts({
  en: {
    back: 'Back',
    close: 'Close',
    clear: 'Clear',
    cancel: 'Cancel',
    undo: 'Undo',
    search: 'Search',
    loading: 'Loading',
    increase: 'Increase',
    decrease: 'Decrease',
    save: 'Save',
    done: 'Done',
    delete: 'Delete',
    retry: 'Try again',
    required: 'Fill in this field',
    actionFailed: 'That did not work. Check that the device has free space, then try again.',
  },
  it: {
    back: 'Indietro',
    close: 'Chiudi',
    clear: 'Cancella',
    cancel: 'Annulla',
    undo: 'Annulla',
    search: 'Cerca',
    loading: 'Caricamento',
    increase: 'Aumenta',
    decrease: 'Diminuisci',
    save: 'Salva',
    done: 'Fine',
    delete: 'Elimina',
    retry: 'Riprova',
    required: 'Compila questo campo',
    actionFailed: 'Operazione non riuscita. Controlla lo spazio libero sul dispositivo e riprova.',
  },
});

/** One message for each `Trouble` of a server call. */
export const troubleTexts = defineTexts({
  en: {
    offline: 'No connection. Try again when you are online.',
    unreachable: 'The server cannot be reached. Try again in a moment.',
    'signed-out': 'Your session has ended. Sign in again.',
    'update-needed': 'This version of the app is too old. Update it to continue.',
    'too-many-tries': 'Too many attempts. Wait 15 minutes and try again.',
  },
  it: {
    offline: 'Nessuna connessione. Riprova quando sei online.',
    unreachable: 'Il server non risponde. Riprova tra poco.',
    'signed-out': 'La sessione è scaduta. Accedi di nuovo.',
    'update-needed': 'Questa versione dell’app è troppo vecchia. Aggiornala per continuare.',
    'too-many-tries': 'Troppi tentativi. Attendi 15 minuti e riprova.',
  },
});
