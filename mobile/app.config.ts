import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => ({
  name: 'Timecard',
  slug: 'timecard',
  scheme: 'timecard',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
});
