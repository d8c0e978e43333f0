import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackParams } from './routes';
import { PAGES, TABS } from './screens';

const pathsOf = (destinations: Record<string, { path: string }>): Record<string, string> =>
  Object.fromEntries(Object.entries(destinations).map(([name, { path }]) => [name, path]));

/** Gives each screen an address in a browser, so that Back and a reload work. */
export const LINKING: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(PAGES) },
  },
};

/** For the end of a session, so that whoever signs in next starts on Home. */
export function forgetAddress(): void {
  if (LINKING.enabled) window.history.replaceState(null, '', '/app/');
}
