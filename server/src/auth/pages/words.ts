import type { Language } from '@timecard/domain';

const en = {
  signIn: 'Sign in',
  signInLead: 'Use your company account.',
  email: 'Work email',
  password: 'Password',
  show: 'Show',
  hide: 'Hide',
  forgot: 'Forgot your password, or never set one? Ask HR for a link.',
  wrongCredentials: 'The email or the password is wrong.',
  throttled: (minutes: number): string => `Too many attempts. Try again in ${minutes} min.`,
  employmentEnded: 'Your employment has ended, so this account is closed. Ask HR if that is wrong.',
  chooseCompany: 'Choose company',
  chooseCompanyLead: 'You have an account with more than one employer.',
  invitation: 'Choose a password',
  invitationLead: (name: string, company: string): string =>
    `Hello ${name}. ${company} uses Timecard for your hours, absence and expenses.`,
  newPassword: 'New password',
  passwordHint: (min: number): string => `At least ${min} characters. A few words in a row work well.`,
  passwordLength: (min: number, max: number): string => `Use from ${min} to ${max} characters.`,
  passwordGuessable: 'That password is too easy to guess. Choose another.',
  savePassword: 'Save password',
  passwordSaved: 'Your password is saved',
  passwordSavedLead: (email: string): string => `Open Timecard on your phone and sign in as ${email}.`,
  openInBrowser: 'Open Timecard in the browser',
  linkSpent: 'This link no longer works',
  linkSpentLead:
    'It has been used or has expired. If you have set a password, sign in. Otherwise ask HR for a new link.',
  signInStopped: 'Sign-in did not finish',
  signInExpiredLead:
    'This page has expired, or cookies are blocked. Close it and sign in again from the app.',
  badRequestLead: 'The app sent a request that this server does not accept. Show this to your IT support:',
  failed: 'Something went wrong',
  failedLead: 'The server could not answer. Go back and try again in a moment.',
};

const sv: typeof en = {
  signIn: 'Logga in',
  signInLead: 'Använd ditt företagskonto.',
  email: 'E-post på jobbet',
  password: 'Lösenord',
  show: 'Visa',
  hide: 'Dölj',
  forgot: 'Har du glömt lösenordet, eller aldrig valt något? Be HR om en länk.',
  wrongCredentials: 'E-postadressen eller lösenordet är fel.',
  throttled: (minutes) => `För många försök. Försök igen om ${minutes} min.`,
  employmentEnded: 'Din anställning har upphört, så kontot är stängt. Kontakta HR om det inte stämmer.',
  chooseCompany: 'Välj företag',
  chooseCompanyLead: 'Du har konto hos mer än en arbetsgivare.',
  invitation: 'Välj ett lösenord',
  invitationLead: (name, company) =>
    `Hej ${name}. ${company} använder Timecard för din arbetstid, din frånvaro och dina utlägg.`,
  newPassword: 'Nytt lösenord',
  passwordHint: (min) => `Minst ${min} tecken. Några ord i rad fungerar bra.`,
  passwordLength: (min, max) => `Använd mellan ${min} och ${max} tecken.`,
  passwordGuessable: 'Lösenordet är för lätt att gissa. Välj ett annat.',
  savePassword: 'Spara lösenord',
  passwordSaved: 'Lösenordet är sparat',
  passwordSavedLead: (email) => `Öppna Timecard i telefonen och logga in som ${email}.`,
  openInBrowser: 'Öppna Timecard i webbläsaren',
  linkSpent: 'Länken fungerar inte längre',
  linkSpentLead:
    'Den är använd eller har gått ut. Logga in om du har valt ett lösenord. Be annars HR om en ny länk.',
  signInStopped: 'Inloggningen blev inte klar',
  signInExpiredLead:
    'Sidan har gått ut, eller så är kakor blockerade. Stäng den och logga in igen från appen.',
  badRequestLead: 'Appen skickade en begäran som servern inte godtar. Visa det här för din IT-support:',
  failed: 'Något gick fel',
  failedLead: 'Servern kunde inte svara. Gå tillbaka och försök igen om en stund.',
};

export const WORDS: Record<Language, typeof en> = { en, sv };
