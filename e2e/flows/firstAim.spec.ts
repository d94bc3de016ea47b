import { expect } from '@playwright/test';
import { test } from '../support/appPage';

test('a new user goes from install to their first aim', async ({ app }) => {
  await app.page.goto('/');
  await app.pressControls('Use my location', 'Turn on the briefing');
  await app.expectText('Updated just now');

  await app.openTab('Compass');
  await app.expectText(/Turn right 2\d°/);
  for (const step of ['right 10°', 'right 10°', 'right 2°']) await app.runDevControl('Phone', step);

  await app.expectText('On target');
});

test('a user who refuses location pastes a map link, and keeps it over a reload', async ({
  app,
}) => {
  await app.loadScenario('fresh-install');
  await app.runDevControl('Location', 'denied');
  await app.pressControls('Use my location', 'Enter coordinates');
  await app.fillFields({
    Coordinates: 'https://www.google.com/maps/@33.6475,-114.2183,14z',
    Name: 'Quartzsite',
  });
  await app.expectText('Phoenix time, UTC-7');
  await app.pressControls('Use this spot', 'Not now');
  await app.expectText('Sun path');

  await app.page.reload();

  await app.expectText('Quartzsite');
});

test('dragging across the sun path reads another time', async ({ app }) => {
  await app.loadScenario('free');
  await app.pressControls('Sun path');
  await app.expectText(/10:3\d\sam · sun 3\d° high/);

  await app.page.mouse.move(180, 300);
  await app.page.mouse.down();
  await app.page.mouse.move(280, 300, { steps: 5 });

  await app.expectText(/4:\d\d\spm · sun \d+° high in the north-west/);
});

test('a Pro user locks on in both alignment modes and uses the aim', async ({ app }) => {
  await app.loadScenario('pro-basic');
  await app.openTab('Compass');
  await app.pressControls('Line up with AR');
  await app.runDevControl('Phone', 'camera at the sun');
  await app.expectText('Aligned');

  await app.pressControls('On panel');
  await app.expectText(/Turn the panel/);
  await app.runDevControl('Phone', 'on a panel facing the sun');
  await app.expectText('Your panel is on target');
  await app.pressControls('Use this aim in my estimates');
  await app.openTab('Today');

  await app.expectText(/Aimed 3\d° NE, tilt\s5\d°/);
});

test('a wide window frames the app, and its controls load a scenario', async ({ app }) => {
  await app.page.setViewportSize({ width: 1280, height: 900 });
  await app.page.goto('/');
  const frame = app.page.frameLocator('iframe');
  await expect(frame.getByText('Use my location')).toBeVisible();

  await app.pressControls('pro-sample-data');

  await expect(frame.getByText('Your panels')).toBeVisible();
});
