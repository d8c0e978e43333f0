import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/test/**/*.test.ts'], testTimeout: 60_000 } },
      'server/vitest.config.ts',
      'simulation/vitest.config.ts',
    ],
  },
});
