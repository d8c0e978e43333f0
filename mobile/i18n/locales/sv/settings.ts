import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Inställningar',
  location: 'Plats',
  locationSwitch: 'Lägg till min plats',
  locationOn: 'Bara just när du stämplar in eller ut. Det går lika bra att stämpla utan.',
  locationOff: 'Din arbetsgivare samlar inte in plats',
  locationOffDetail: 'Appen läser aldrig av var du är.',
  language: 'Språk',
  theme: 'Tema',
  followPhone: 'Som telefonen',
  light: 'Ljust',
  dark: 'Mörkt',
  signOut: 'Logga ut',
  signOutTitle: 'Vill du logga ut?',
  signOutMessage: 'Dina uppgifter tas bort från telefonen. Du behöver anslutning för att logga in igen.',
  unsentTitle_one: 'Logga ut med 1 oskickad post?',
  unsentTitle_other: 'Logga ut med {{count}} oskickade poster?',
  unsentMessage:
    'Din arbetsgivare har inte fått allt än. Det ligger kvar på telefonen och skickas först när du loggar in här igen.',
  version: 'Timecard {{version}}',
};
