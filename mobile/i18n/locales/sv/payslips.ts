import type { payslips as english } from '../en/payslips';

export const payslips: typeof english = {
  title: 'Lönebesked',
  one: 'Lönebesked',
  paid: 'Lönedag {{date}}',
  empty: 'Inga lönebesked än',
  emptyMessage: 'De visas här när arbetsgivaren publicerar dem.',
  missing: 'Lönebeskedet hittades inte',
  missingMessage: 'Arbetsgivaren kan ha ersatt det. Gå tillbaka för att se dina lönebesked.',
  download: 'Ladda ned',
  share: 'Dela',
  downloaded: 'Lönebeskedet är sparat',
  notShared: 'Det gick inte att dela',
  cannotShow: 'Lönebeskedet kan inte visas här',
  cannotShowMessage: 'Ladda ned eller dela det för att öppna det i en annan app.',
};
