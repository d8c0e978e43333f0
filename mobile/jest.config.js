const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  '@react-navigation',
  'expo',
  '@expo',
  'gifted-charts-core',
  'uuid',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // As in Metro: the compiled copy holds worklets from an older Reanimated.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')}))`],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
