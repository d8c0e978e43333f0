import type { EmployeeDetails } from '@timecard/domain';

export const fullNameOf = ({ firstName, lastName }: EmployeeDetails): string => `${firstName} ${lastName}`;
