import type { shortcuts as english } from '../en/shortcuts';

export const shortcuts: typeof english = {
  title: 'Genvägar',
  arrange: 'Ordna',
  arrangeTitle: 'Ordna genvägar',
  arrangeHint: 'Dra en genväg i handtaget, eller använd pilarna. Favoriter kommer alltid först.',
  clockIn: 'Börja passet',
  clockOut: 'Avsluta passet',
  arrived: 'Du stämplade in',
  left: 'Du stämplade ut',
  favourite: 'Favorit: {{name}}',
  moveUp: 'Flytta upp: {{name}}',
  moveDown: 'Flytta ned: {{name}}',
  position: '{{name}} är nummer {{place}} av {{total}}',
  names: {
    clock: 'Börja eller avsluta pass',
    absenceNow: 'Frånvaro nu',
    newAbsence: 'Ansök om frånvaro',
    scanReceipt: 'Skanna kvitto',
    trip: 'Inrikesresa',
    timeReport: 'Tidrapport',
    payslips: 'Lönebesked',
    profile: 'Min profil',
  },
};
