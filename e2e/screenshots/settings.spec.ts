import { captureStates } from '../support/captureStates';

captureStates('purchases', 'free', async (app, captureState) => {
  await app.pressControls('Settings', 'Restore purchase');
  await captureState('settings-nothing-to-restore');
  await app.pressControls('Back');
  for (const tab of ['Battery', 'Trips', 'Gear']) {
    await app.openTab(tab);
    await app.pressControls('Not now');
    await captureState(`pro-locked-${tab.toLowerCase()}`);
  }
  await app.pressControls('Get Wattle Pro');
  await captureState('pro-sheet');
  for (const mode of ['cancelled', 'fail', 'pending', 'hang']) {
    await app.runDevControl('Store', mode);
    await app.pressControls(/Unlock Pro/);
    await captureState(`pro-purchase-${mode}`);
  }
});

captureStates('no store', 'no-store', async (app, captureState) => {
  await app.openTab('Gear');
  await captureState('pro-unavailable');
});

captureStates('backup', 'pro-sample-data', async (app, captureState) => {
  await app.pressControls('Settings', 'Morning briefing');
  await captureState('settings-pro');
  await app.chooseBackupFile('assets/images/icon.png');
  await captureState('backup-refused');
  await app.pressControls('Close');
  await app.chooseBackupFile(await app.exportBackup());
  await captureState('backup-summary');
  await app.pressControls('Replace everything');
  await app.expectText('Backup restored');
  await captureState('backup-restored');
});
