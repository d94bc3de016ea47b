import { screen } from '@testing-library/react-native';
import { fillFields, pressControls, renderApp } from '../support/renderApp';

it('takes coordinates when location is refused', async () => {
  const app = await renderApp('fresh-install');
  app.locationSource.mode = 'denied';

  await pressControls('Use my location', 'Enter coordinates');
  await fillFields({ Coordinates: '33.6475 N 114.2183 W', Name: ' Quartzsite ' });
  await pressControls('Use this spot', 'Not now');

  expect(screen.getByLabelText('Change spot: Quartzsite')).toBeOnTheScreen();
});

it('keeps ambiguous coordinates in the field, with the cause', async () => {
  await renderApp('fresh-install');

  await pressControls('Enter coordinates');
  await fillFields({ Coordinates: '69,18' });
  await pressControls('Use this spot');

  expect(screen.getByRole('alert')).toHaveTextContent(/can be read in two ways/);
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('69,18');
});

it('leads to the phone settings when location is denied permanently', async () => {
  const app = await renderApp('fresh-install');
  app.locationSource.mode = 'blocked';

  await pressControls('Use my location', 'Open Settings');

  expect(app.appLifecycle.settingsOpenCount).toBe(1);
});

it('schedules a briefing after the opt-in', async () => {
  const app = await renderApp('fresh-install');

  await pressControls('Use my location', 'Turn on the briefing');

  expect(app.notificationScheduler.pendingBriefings).toHaveLength(1);
});

it('explains a denied notification permission', async () => {
  const app = await renderApp('fresh-install');
  app.notificationScheduler.setPermission('blocked');

  await pressControls('Use my location', 'Turn on the briefing');

  expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are turned off/);
});
