export const signIn = {
  tagline: 'Your time, absence and expenses',
  clock: 'Clock in and out',
  clockDetail: 'One tap, even with no signal',
  absence: 'Report absence',
  absenceDetail: 'The moment it happens',
  pay: 'Expenses and payslips',
  payDetail: 'Scan a receipt, read your pay',
  button: 'Sign in with company account',
  help: 'No password yet? Ask HR for your invitation link.',
  expired: 'Your session has ended',
  expiredDetail: 'Sign in again. Anything unsent is safe on this phone, and is sent when you do.',
  failed: 'You were not signed in',
  unreadable: 'The app could not read its storage',
  unreadableDetail:
    'Nothing has been removed. Unlock the phone, check that the app is up to date, and try again.',
};
