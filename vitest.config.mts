import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('src', import.meta.url)),
      '@dev': fileURLToPath(new URL('dev', import.meta.url)),
      '@tests': fileURLToPath(new URL('tests', import.meta.url)),
    },
  },
  test: {
    testTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['src/**/*.test.ts'],
          setupFiles: 'tests/support/vitestSetup.ts',
        },
      },
      {
        extends: true,
        test: { name: 'native', include: ['tests/native/*.test.ts'], hookTimeout: 900_000 },
      },
    ],
  },
});
