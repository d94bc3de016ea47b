import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('src', import.meta.url)),
      '@dev': fileURLToPath(new URL('dev', import.meta.url)),
    },
  },
  test: { include: ['{src,dev,tests}/**/*.test.ts'] },
});
