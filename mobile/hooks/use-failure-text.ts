import { Refusal } from '@timecard/domain';

import { useLanguage, useT } from '@/i18n';
import { ConnectionNeeded } from '@/services/connection-needed';

/** Whether a call failed because the API could not be reached. */
export const needsConnection = (error: unknown): boolean => error instanceof ConnectionNeeded;

/** Turns whatever a call or a rule threw into a sentence for the employee. */
export function useFailureText(): (error: unknown) => string {
  const t = useT();
  const language = useLanguage();
  return (error) => {
    if (error instanceof Refusal) return error.words[language];
    if (needsConnection(error)) return `${t('common.connectionNeeded')}. ${t('common.connectionAdvice')}`;
    return t('common.failureAdvice');
  };
}
