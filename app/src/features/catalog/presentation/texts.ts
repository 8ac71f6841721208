import { defineTexts } from '../../../i18n';

export const presentationTexts = defineTexts({
  en: {
    title: 'Presentation mode',
    startMessage:
      'Hand the device over: it will show only the catalog at the prices of {{name}}. To leave, you confirm that it is you.',
    start: 'Start presentation',
    end: 'End presentation',
    email: 'Your sign-in email',
    emailHint: 'For the agent: type it to return to the whole app.',
    wrongEmail: 'That is not the email of this account',
  },
  it: {
    title: 'Modalità presentazione',
    startMessage:
      'Passa il dispositivo al cliente: mostrerà solo il catalogo con i prezzi di {{name}}. Per uscire dovrai confermare che sei tu.',
    start: 'Avvia la presentazione',
    end: 'Termina la presentazione',
    email: 'La tua email di accesso',
    emailHint: 'Per l’agente: scrivila per tornare all’app completa.',
    wrongEmail: 'Non è l’email di questo account',
  },
});
