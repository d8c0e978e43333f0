import { randomUUID } from 'node:crypto';

import {
  editedProfile,
  parse,
  PROFILE_SECTIONS,
  SECTION_SCHEMAS,
  sectionOf,
  withMasks,
} from '@timecard/domain';

import { named, page, store } from './records';

/** The unmasked profile, made at its first use. */
export function profileOf(employee) {
  const { id: employeeId, firstName } = employee;
  return (employee.profile ??= {
    employee: {
      id: employeeId,
      firstName,
      lastName: 'Lindkvist',
      personalIdNumber: '19880412-9876',
      birthDate: '1988-04-12',
      employeeNumber: '0042',
      title: 'Nurse',
      department: '',
      managerName: 'Morgan Berg',
      employmentStart: '2024-01-01',
    },
    contact: {
      employeeId,
      workPhone: '',
      mobilePhone: '',
      privateEmail: '',
      workEmail: `${employeeId}@example.com`,
    },
    address: { employeeId, street: '', postalCode: '', city: '', country: '' },
    salary: { employeeId, bankName: '', clearingNumber: '', accountNumber: '', updatedAt: null },
    union: { employeeId, unionName: '', memberSince: null },
    children: [],
    nextOfKin: [],
  });
}

const saving =
  (section) =>
  ({ employee, body, now }) => {
    const input = parse(SECTION_SCHEMAS[section], body);
    employee.profile = editedProfile(profileOf(employee), section, input, { now, newId: randomUUID });
    return sectionOf(withMasks(employee.profile), section);
  };

export const profileRoutes = {
  'GET /me': ({ employee }) => withMasks(profileOf(employee)),
  ...Object.fromEntries(PROFILE_SECTIONS.map((section) => [`PUT /me/${section}`, saving(section)])),
  'GET /me/deletion-request': ({ employee }) => ({ latest: employee.deletion ?? null }),
  'POST /me/deletion-request': ({ employee, now }) =>
    (employee.deletion = {
      id: randomUUID(),
      status: 'pending',
      requestedAt: now,
      decidedAt: null,
      decisionNote: '',
    }),
  'HR /deletion-request/:status': ({ employee, body, now }, status) =>
    Object.assign(employee.deletion, { status, decidedAt: now, decisionNote: body.note }),
  'GET /payslips': ({ employee }) => page(employee.payslips ?? []),
  'HR /payslips'({ employee, body: { pdf, ...payslip } }) {
    const file = store((employee.files ??= []), {
      id: randomUUID(),
      type: 'application/pdf',
      bytes: Buffer.from(pdf),
    });
    return store((employee.payslips ??= []), {
      id: randomUUID(),
      currency: 'SEK',
      fileId: file.id,
      ...payslip,
    });
  },
  'GET /files/:id': ({ employee }, id) => named(employee.files ?? [], id),
};
