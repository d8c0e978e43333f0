import { describe, expect, test } from 'vitest';

import { fieldErrors, SECTION_SCHEMAS, withMasks } from '../src';

const accountError = (accountNumber) =>
  fieldErrors(SECTION_SCHEMAS.salary, { accountNumber }, 'en').accountNumber;

describe('an account number', () => {
  test.each(['1234567', '123456789012345', '0012 345.678-9', '123\u00a0456\u20137'])(
    '%s is accepted',
    (typed) => {
      expect(accountError(typed)).toBeUndefined();
    },
  );

  test.each(['12AB5678', 'abc', '•••• 5678', '****5678', '1e10000', '+1234567', '١٢٣٤٥٦٧'])(
    '%s is not digits',
    (typed) => {
      expect(accountError(typed)).toBe('Use digits only.');
    },
  );

  test.each(['', '123456', '12 34-56', '1234567890123456'])('"%s" has the wrong length', (typed) => {
    expect(accountError(typed)).toBe('An account number has 7 to 15 digits.');
  });
});

test.each([
  ['19880412-1234', '1988-04-12', '19880412-••••'],
  ['8804121234', '1988-04-12', '880412••••'],
  ['120488-123X', '1988-04-12', '••••••-••••'],
  ['078-05-1120', null, '•••-••-••••'],
  ['880412', '1988-04-12', '••••••'],
  ['', null, ''],
])('the personal ID number %s shows no more than the birth date %s', (personalIdNumber, birthDate, mask) => {
  const { employee } = withMasks({
    employee: { personalIdNumber, birthDate },
    salary: { accountNumber: '' },
  });
  expect(employee.personalIdNumber).toBe(mask);
});
