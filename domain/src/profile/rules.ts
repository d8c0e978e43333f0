import { MINUTE_MS, type Instant } from '../calendar/instants';
import { Refusal } from '../refusal';
import { REQUIRED } from '../values/messages';
import { invalidInput } from '../values/parse';
import type { EmployeeDetails, Profile } from './profile';
import { withoutSeparators, type ProfileSection, type SectionInput } from './schemas';

export const REAUTH_REQUIRED = 'reauth_required';

const RECENT_SIGN_IN_MINUTES = 5;

export function checkRecentSignIn(signedInAt: Instant, now: Instant): void {
  if (Date.parse(now) - Date.parse(signedInAt) <= RECENT_SIGN_IN_MINUTES * MINUTE_MS) return;
  throw new Refusal(
    REAUTH_REQUIRED,
    {
      en: 'Sign in again to change where your salary is paid.',
      sv: 'Logga in igen för att ändra vart din lön betalas ut.',
    },
    {},
    403,
  );
}

/** Shows only a leading birth date. In the Nordic countries, the last digits are all that is secret. */
function maskedPersonalId({ personalIdNumber, birthDate }: EmployeeDetails): string {
  const born = birthDate?.replaceAll('-', '') ?? '';
  const isShown = (start: string): boolean =>
    personalIdNumber.startsWith(start) && personalIdNumber.length > start.length;
  const shown = [born, born.slice(2)].find(isShown) ?? '';
  return shown + personalIdNumber.slice(shown.length).replace(/[^\s-]/g, '•');
}

/** The profile as it may leave for a phone. */
export const withMasks = ({ employee, salary, ...rest }: Profile): Profile => ({
  employee: { ...employee, personalIdNumber: maskedPersonalId(employee) },
  salary: { ...salary, accountNumber: salary.accountNumber && `•••• ${salary.accountNumber.slice(-4)}` },
  ...rest,
});

interface EditContext {
  now: Instant;
  newId: () => string;
}

const trimmed = <Input extends object>(input: Input): Input =>
  Object.fromEntries(
    Object.entries(input).map(([name, value]) => [name, typeof value === 'string' ? value.trim() : value]),
  ) as Input;

/** Everyone keeps the id they came with, unless it is missing or repeated. */
function listed<Item extends { id?: string }>(
  items: Item[],
  { employee }: Profile,
  { newId }: EditContext,
): (Item & { id: string; employeeId: string })[] {
  return items.map((item, index) => ({
    ...trimmed(item),
    id: item.id && items.findIndex(({ id }) => id === item.id) === index ? item.id : newId(),
    employeeId: employee.id,
  }));
}

type Edit<Section extends ProfileSection> = (
  input: SectionInput<Section>,
  profile: Profile,
  context: EditContext,
) => Partial<Profile>;

const EDITS: { [Section in ProfileSection]: Edit<Section> } = {
  personal: (input, { employee }) => ({ employee: { ...employee, ...trimmed(input) } }),
  contact: (input, { contact }) => ({ contact: { ...contact, ...trimmed(input) } }),
  address: (input, { address }) => ({ address: { ...address, ...trimmed(input) } }),
  salary({ recentAuthAt, ...input }, { salary: stored }, { now }) {
    const typed = { ...stored, ...trimmed(input) };
    if (typed.accountNumber === '') throw invalidInput(REQUIRED, 'accountNumber');
    const clearingNumber = withoutSeparators(typed.clearingNumber);
    const accountNumber = withoutSeparators(typed.accountNumber);
    const isSame =
      typed.bankName === stored.bankName &&
      clearingNumber === stored.clearingNumber &&
      accountNumber === stored.accountNumber;
    return isSame ? {} : { salary: { ...typed, clearingNumber, accountNumber, updatedAt: now } };
  },
  union(input, { union: stored }) {
    const union = { ...stored, ...trimmed(input) };
    // Emptying the name is how one leaves a union.
    if (union.unionName !== '') return { union };
    if (input.memberSince && stored.unionName === '') throw invalidInput(REQUIRED, 'unionName');
    return { union: { ...union, memberSince: null } };
  },
  children: ({ items }, profile, context) => ({ children: listed(items, profile, context) }),
  nextOfKin: ({ items }, profile, context) => ({
    nextOfKin: listed(items, profile, context).map((kin) => ({ relation: '', phone: '', ...kin })),
  }),
};

/** The profile after one section is saved. The input has passed that section's schema. */
export const editedProfile = <Section extends ProfileSection>(
  profile: Profile,
  section: Section,
  input: SectionInput<Section>,
  context: EditContext,
): Profile => ({ ...profile, ...(EDITS[section] as Edit<Section>)(input, profile, context) });

/** One section as a record of its own: the answer to its `PUT`, and its line in HR's feed. */
export function sectionOf(profile: Profile, section: ProfileSection): object {
  if (section === 'children' || section === 'nextOfKin') return { items: profile[section], nextCursor: null };
  if (section !== 'personal') return profile[section];
  const { id, firstName, lastName } = profile.employee;
  return { employeeId: id, firstName, lastName };
}
