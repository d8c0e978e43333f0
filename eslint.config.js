import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**', 'simulation/**'];

// The app's floors, top first. Each imports only from those below it.
const FLOORS = ['navigation', 'screens', 'features', 'components', 'hooks', 'services', 'i18n', 'theme'];
const floorZones = FLOORS.slice(1).map((floor, index) => ({
  target: `./mobile/${floor}`,
  from: FLOORS.slice(0, index + 1).map((above) => `./mobile/${above}`),
  // Screens name their routes' types.
  except: ['./routes.ts'],
}));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'mobile/android', 'mobile/ios', 'test-results']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: '*/tsconfig.json', noWarnOnMultipleProjects: true } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{domain,server,mobile,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: './domain', from: ['./server', './mobile'] },
            { target: './server', from: './mobile' },
            { target: './mobile', from: ['./server', './mobile/test'] },
            ...floorZones,
          ],
        },
      ],
    },
    languageOptions: { parser: typescript.parser },
  },
  { files: ['{domain,mobile}/**/*.{ts,tsx}'], rules: { 'no-console': 'error' } },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]', message: 'Colours live in theme/.' },
      ],
    },
  },
);
