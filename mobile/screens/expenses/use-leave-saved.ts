import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components';
import type { Navigation } from '@/navigation/routes';

/** Closes a form that has been saved. Something new is shown in the list, wherever it was begun. */
export function useLeaveSaved(isNew: boolean): (confirmation: string) => void {
  const navigation = useNavigation<Navigation>();
  return (confirmation) => {
    showToast(confirmation);
    if (isNew) navigation.popTo('Tabs', { screen: 'Expenses' });
    else navigation.goBack();
  };
}
