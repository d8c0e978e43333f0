import type { EmployeeDetails } from '@timecard/domain';

/** The parts that are filled in, on one line. */
export const summaryOf = (...parts: string[]): string => parts.filter(Boolean).join(' · ');

export const fullNameOf = ({ firstName, lastName }: EmployeeDetails): string => `${firstName} ${lastName}`;
