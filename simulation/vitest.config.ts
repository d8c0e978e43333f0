import { fileURLToPath } from 'node:url';

import { defineProject } from 'vitest/config';

export default defineProject({
  resolve: { alias: { '@': fileURLToPath(new URL('../mobile', import.meta.url)) } },
  test: { name: 'simulation', testTimeout: 600_000 },
});
