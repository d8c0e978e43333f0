import type { signIn as english } from '../en/sign-in';

export const signIn: typeof english = {
  tagline: 'Din tid, din frånvaro och dina utlägg',
  clock: 'Stämpla in och ut',
  clockDetail: 'Ett tryck, även utan täckning',
  absence: 'Anmäl frånvaro',
  absenceDetail: 'Direkt när det händer',
  pay: 'Utlägg och lönebesked',
  payDetail: 'Fota ett kvitto, se din lön',
  button: 'Logga in med företagskonto',
  help: 'Inget lösenord än? Be HR om din inbjudningslänk.',
  expired: 'Din inloggning har gått ut',
  expiredDetail: 'Logga in igen. Det som inte har skickats finns kvar på telefonen och skickas då.',
  failed: 'Du blev inte inloggad',
  unreadable: 'Appen kunde inte läsa sin lagring',
  unreadableDetail:
    'Inget har tagits bort. Lås upp telefonen, kontrollera att appen är uppdaterad och försök igen.',
};
