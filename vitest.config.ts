import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Screens (`*.test.tsx`) run under jest-expo instead: see apps/mobile/jest.config.js.
export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['packages/core/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { name: 'api', include: ['apps/api/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 } },
      {
        resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile', import.meta.url)) } },
        test: {
          name: 'device',
          include: ['apps/mobile/**/*.test.ts', 'e2e/**/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
