import { MIN_PASSWORD_LENGTH } from '@aco/domain/protocol/passwords';
import { defineTexts } from '../../i18n/languages';

export const signInTexts = defineTexts({
  en: {
    signIn: 'Sign in',
    email: 'Email',
    password: 'Password',
    errors: {
      'wrong-credentials': 'Wrong email or password',
      'too-many-attempts': 'Too many failed attempts. Try again in 15 minutes.',
      'not-admin': 'The back office is for admins. Your account works in the app.',
    },
    openApp: 'Open the app',
    forgotPassword: 'Forgot your password?',
    resetIntro: 'We will email you a link to choose a new one.',
    sendLink: 'Send link',
    linkSent: 'If that address has an account, a link is on its way.',
    noMail: 'This server sends no email. Ask another admin, or whoever runs the server, for a link.',
    choosePassword: 'Choose your password',
    newPassword: 'New password',
    passwordRule: `At least ${MIN_PASSWORD_LENGTH} characters`,
    savePassword: 'Save password',
    passwordSaved: 'Your password is saved.',
    invalidLink: 'That link has expired or was already used. Ask for a new one.',
  },
  it: {
    signIn: 'Accedi',
    email: 'Email',
    password: 'Password',
    errors: {
      'wrong-credentials': 'Email o password errata',
      'too-many-attempts': 'Troppi tentativi falliti. Riprova tra 15 minuti.',
      'not-admin': 'L’ufficio è riservato agli amministratori. Il tuo account funziona nell’app.',
    },
    openApp: 'Apri l’app',
    forgotPassword: 'Password dimenticata?',
    resetIntro: 'Ti invieremo per email un link per sceglierne una nuova.',
    sendLink: 'Invia link',
    linkSent: 'Se quell’indirizzo ha un account, il link è in arrivo.',
    noMail: 'Questo server non invia email. Chiedi un link a un altro amministratore o a chi gestisce il server.',
    choosePassword: 'Scegli la tua password',
    newPassword: 'Nuova password',
    passwordRule: `Almeno ${MIN_PASSWORD_LENGTH} caratteri`,
    savePassword: 'Salva password',
    passwordSaved: 'La password è stata salvata.',
    invalidLink: 'Il link è scaduto o è già stato usato. Chiedine uno nuovo.',
  },
});
