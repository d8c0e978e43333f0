import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabBar } from './tab-bar';

/** On a phone the navigators' own views show the screens, and take those out of sight out of the window. */
export const STACK_LAYOUT = {};

export const TAB_LAYOUT = { tabBar: (props: BottomTabBarProps): ReactNode => <TabBar {...props} /> };
