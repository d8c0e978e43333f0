import { readFileSync } from 'node:fs';

import { defineConfig } from 'tsdown';

// The root is the published package, so its dependencies are installed beside the bundle.
const { dependencies } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

export default defineConfig({
  entry: { timecard: 'src/cli/main.ts' },
  outDir: '../dist/server',
  platform: 'node',
  target: 'node20',
  dts: false,
  fixedExtension: false,
  deps: {
    alwaysBundle: ['@timecard/domain'],
    neverBundle: Object.keys(dependencies).map((name) => new RegExp(`^${name}(/|$)`)),
  },
});
