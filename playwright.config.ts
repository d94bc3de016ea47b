import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/chromium';

const BASE_URL = 'http://localhost:8081';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

export const DEV_SERVER = {
  command: 'npm run dev',
  url: `${BASE_URL}/status`,
  reuseExistingServer: !process.env.CI,
  timeout: 180_000,
  env: { EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
};

const screenshotProjects = VIEWPORTS.flatMap((viewport) =>
  COLOR_SCHEMES.map((colorScheme) => ({
    name: `screens-${viewport.width}x${viewport.height}-${colorScheme}`,
    testDir: 'e2e/screenshots',
    use: { viewport, colorScheme, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'line',
  use: {
    baseURL: BASE_URL,
    locale: 'en-AU',
    viewport: VIEWPORTS[0],
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...screenshotProjects,
    { name: 'screens-large-text', testDir: 'e2e/screenshots', metadata: { fontScale: 2 } },
  ],
  webServer: DEV_SERVER,
});
