import { screen } from '@testing-library/react-native';
import { createPickedFile } from '@dev/fakes/backupFiles.fake';
import { MONITOR_IDS } from '@dev/fakes/bms/monitors.fake';
import { pressControls, renderApp } from '../support/renderApp';

async function exportSampleBackup() {
  const app = await renderApp('pro-sample-data', {
    settings: { proUnlocked: true, briefingOn: true },
  });
  await pressControls('Settings', /Back up now/);
  screen.unmount();
  return app.backupFileStore.sharedFiles[0].text;
}

it('returns gear, rigs, trips and history to a new, empty app', async () => {
  const backupText = await exportSampleBackup();
  const app = await renderApp('fresh-install');
  app.storeBilling.account.ownsPro = true;
  app.backupFileStore.pickedFile = createPickedFile(backupText);

  await pressControls('Restore from a backup', 'Replace everything', 'Restore purchase', 'Done');
  await pressControls(/^Birdsville/, 'Not now');

  await pressControls('Gear');
  expect(screen.getByText('320 W solar · 2,400 Wh battery · 580 Wh a day')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Weekender' })).toBeOnTheScreen();
  await pressControls('Trips');
  expect(screen.getByText('Birdsville → Mungerannie → Clayton → Marree')).toBeOnTheScreen();
  await pressControls('Battery', 'History', '30 days');
  expect(screen.getByText('From 706 h observed')).toBeOnTheScreen();
});

it('schedules the briefing and connects the monitor of a backup without a restart', async () => {
  const backupText = await exportSampleBackup();
  const app = await renderApp('pro-empty');
  app.backupFileStore.pickedFile = createPickedFile(backupText);

  await pressControls('Settings', /Restore from a backup/, 'Replace everything');

  expect(app.notificationScheduler.pendingBriefings).toHaveLength(1);
  expect(app.bleTransport.isConnected(MONITOR_IDS.jbd)).toBe(true);
});

it('shows when the last backup was made', async () => {
  await renderApp('pro-basic');

  await pressControls('Settings', /Back up now/);

  expect(screen.getByText('Last made just now')).toBeOnTheScreen();
});

it('needs Pro to export', async () => {
  const app = await renderApp('free');

  await pressControls('Settings', /Back up now/);

  expect(screen.getByText(/^Unlock Pro/)).toBeOnTheScreen();
  expect(app.backupFileStore.sharedFiles).toEqual([]);
});

it('names the cause when it refuses a file', async () => {
  const app = await renderApp('pro-basic');
  app.backupFileStore.pickedFile = createPickedFile('{"app":"wattle","formatVersion":2}');

  await pressControls('Settings', /Restore from a backup/);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This backup is from a newer Wattle. Update the app, then try again.',
  );
});
