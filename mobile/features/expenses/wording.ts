import type { Expense } from '@timecard/domain';

import type { Translate } from '@/i18n';

const BUILT_IN_CATEGORIES = ['travel', 'meals', 'lodging', 'supplies', 'other'] as const;

/** The employer's own categories are shown as they typed them. */
export function categoryName(category: string, t: Translate): string {
  const builtIn = BUILT_IN_CATEGORIES.find((code) => code === category);
  return builtIn ? t(`expenses.categories.${builtIn}`) : category;
}

export const expenseName = ({ merchant }: Expense, t: Translate): string => merchant || t('expenses.expense');
