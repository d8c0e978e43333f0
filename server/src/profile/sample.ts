import type { ProfileSection, SectionInput } from '@timecard/domain';

import type { SeedStep } from '../demo/steps';
import { saveSection } from './store';

export const addSampleProfile: SeedStep = async ({ writer }, { veteran }) => {
  const save = <Section extends ProfileSection>(
    section: Section,
    input: SectionInput<Section>,
  ): Promise<object> =>
    writer.alone({ employeeId: veteran.id, by: 'employee' }, (write) =>
      saveSection(write, section, input, write.now),
    );
  await save('salary', { bankName: 'Sample Bank', clearingNumber: '0000', accountNumber: '0012345678' });
  await save('children', { items: [{ name: 'Charlie Sample', birthDate: '2019-05-17' }] });
  await save('nextOfKin', { items: [{ name: 'Robin Sample', relation: 'Partner', phone: '070-174 06 11' }] });
};
