import { useNavigation } from '@react-navigation/native';

import type { QueueItem } from '@/features/queue/item';
import { useAccount } from '@/features/session/context';
import { useCalendar } from '@/features/settings/hooks';
import { useLanguage, useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';

import type { Description } from './describer';
import { DESCRIBERS } from './describers';

export function useDescribe(): (item: QueueItem) => Description {
  const context = {
    t: useT(),
    language: useLanguage(),
    calendar: useCalendar(),
    account: useAccount(),
    navigation: useNavigation<Navigation>(),
  };
  return (item) =>
    DESCRIBERS.map((describe) => describe(item, context)).find(Boolean) ?? {
      icon: 'unsent',
      title: context.t('unsent.change'),
    };
}
