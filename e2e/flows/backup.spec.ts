import { test } from '../support/appPage';

test('a user exports a backup, reinstalls, imports it and restores Pro', async ({ app }) => {
  await app.loadScenario('pro-sample-data');
  await app.runDevControl('Store', 'approve purchase');
  await app.pressControls('Settings');
  const backupPath = await app.exportBackup();
  await app.expectText('Last made just now');

  await app.loadScenario('fresh-install');
  await app.chooseBackupFile(backupPath);
  await app.expectText('8 items · 2 rigs');
  await app.pressControls('Replace everything', 'Restore purchase');
  await app.expectText('Wattle Pro is unlocked.');
  await app.pressControls('Done', /^Birdsville/, 'Not now');

  await app.expectText('Now, live');
  await app.openTab('Trips');
  await app.expectText('Channel Country');
});
