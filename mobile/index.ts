// First, so that a sign-in popup hands its code back before anything else runs.
import '@/services/sign-in-redirect';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';

// The splash screen stays until the stored session has been read.
void preventAutoHideAsync();

registerRootComponent(App);
