import { expect, test as baseTest, type Page } from '@playwright/test';
import type { ScenarioName } from '@dev/scenarios/scenarios';

/** Drives the dev entry as a user would: by role, by name and by visible text. */
export function createAppPage(page: Page) {
  function getControl(name: string | RegExp) {
    const [first, ...others] = (['button', 'radio', 'switch', 'checkbox'] as const).map((role) =>
      page.getByRole(role, { name, exact: true }),
    );
    return others.reduce((locator, other) => locator.or(other), first).last();
  }

  function getText(text: string | RegExp) {
    return page.getByText(text).filter({ visible: true }).last();
  }

  return {
    page,
    getControl,
    getText,
    async loadScenario(name: ScenarioName) {
      await page.goto(`/?scenario=${name}`);
      await page.getByRole('button').first().waitFor();
    },
    async openTab(name: string) {
      await page.getByRole('tab', { name }).click();
    },
    async pressControls(...names: (string | RegExp)[]) {
      for (const name of names) await getControl(name).click();
    },
    async fillFields(textByLabel: Record<string, string>) {
      for (const [name, text] of Object.entries(textByLabel)) {
        await page.getByRole('textbox', { name, exact: true }).fill(text);
      }
    },
    async expectText(text: string | RegExp) {
      await expect(getText(text)).toBeVisible();
    },
    async runDevControl(group: string, label: string) {
      await page.evaluate((action) => window.devControls?.[action.group][action.label](), {
        group,
        label,
      });
    },
    /** Resolves to the path of the downloaded file. */
    async exportBackup() {
      const download = page.waitForEvent('download');
      await getControl(/Back up now/).click();
      return (await download).path();
    },
    async chooseBackupFile(path: string) {
      const fileChooser = page.waitForEvent('filechooser');
      await getControl(/Restore from a backup/).click();
      await (await fileChooser).setFiles(path);
    },
  };
}

export type AppPage = ReturnType<typeof createAppPage>;

/** A test that also fails on a console error, an uncaught error or a request to another host. */
export const test = baseTest.extend<{ app: AppPage }>({
  async app({ page, baseURL }, runTest) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:')
        problems.push(`Outside request: ${request.url()}`);
    });

    await runTest(createAppPage(page));

    expect(problems).toEqual([]);
  },
});
