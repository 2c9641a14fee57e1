import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['src/lib/**/*.test.ts', 'test/release/*.test.ts'],
    testTimeout: 120_000,
    coverage: {
      include: ['src/lib/**/*.ts'],
      exclude: ['**/__tests__/**'],
      reporter: ['text-summary'],
      thresholds: { lines: 95 },
    },
  },
});
