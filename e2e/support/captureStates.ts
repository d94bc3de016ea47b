import { expect, type Page } from '@playwright/test';
import type { ScenarioName } from '@dev/scenarios/scenarios';
import { test, type AppPage } from './appPage';

const ANIMATION_DURATION_MS = 700;

type CaptureState = (name: string) => Promise<void>;

/** react-native-web ignores the system's text size, so this scales text as `AppText` allows. */
function scaleText(fontScale: number) {
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
    if (element.closest('[aria-hidden="true"], [data-testid="compass"], [role="tab"]')) continue;
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    const displayScale = fontSize > 40 ? 1.2 : 1.5;
    element.style.zoom = String(fontSize > 20 ? displayScale : fontScale);
  }
}

/** Returns how far the content of the visible screen or sheet extends below the window. */
function measureOverflow() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  const scroller = scrollers.at(-1);
  return scroller ? scroller.scrollHeight - scroller.clientHeight : 0;
}

async function expectNamedControls(page: Page) {
  for (const role of ['button', 'radio', 'switch', 'checkbox', 'textbox', 'tab'] as const) {
    await expect(page.getByRole(role, { name: /^$/ })).toHaveCount(0);
  }
}

/** Defines a test that loads `scenario` and saves a screenshot at each call of `captureState`. */
export function captureStates(
  title: string,
  scenario: ScenarioName,
  runSteps: (app: AppPage, captureState: CaptureState) => Promise<void>,
) {
  test(title, async ({ app }, { project }) => {
    const { page } = app;
    await app.loadScenario(scenario);
    await runSteps(app, async (name) => {
      const path = `screenshots/${project.name.replace('screens-', '')}/${name}`;
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (project.metadata.fontScale) await page.evaluate(scaleText, project.metadata.fontScale);
      await page.screenshot({ path: `${path}.png` });
      await expect(page.getByText(/NaN|Infinity|undefined/)).toHaveCount(0);
      await expectNamedControls(page);

      const viewport = page.viewportSize()!;
      const overflowHeight = await page.evaluate(measureOverflow);
      if (overflowHeight === 0) return;
      await page.mouse.move(5, viewport.height / 2);
      await page.mouse.wheel(0, viewport.height * 0.7);
      await page.waitForTimeout(200);
      await page.screenshot({ path: `${path}-scrolled.png` });
      await page.mouse.wheel(0, -viewport.height * 0.7);
    });
  });
}
