import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { createPickedFile } from '@dev/fakes/backupFiles.fake';
import { BIRDSVILLE } from '@dev/scenarios/campsites';
import { createTripRecords } from '@dev/scenarios/sampleTrips';
import { createScenarioRecords } from '@dev/scenarios/scenario';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { gearArbitrary } from '@tests/support/arbitraries';
import { openScenarioStores } from '@tests/support/scenarioStores';

const VERSION_1_TEXT = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

async function exportBackup({ stores, fakes }) {
  await stores.backup.getState().exportBackup();
  const { createdAt, settings, ...records } = JSON.parse(
    fakes.backupFileStore.sharedFiles.at(-1).text,
  );
  return { records, text: fakes.backupFileStore.sharedFiles.at(-1).text };
}

async function importText({ stores, fakes }, text) {
  fakes.backupFileStore.pickedFile = createPickedFile(text);
  const { pickBackup, importBackup } = stores.backup.getState();
  return importBackup((await pickBackup()).backup);
}

it('round-trips generated records into an empty app', async () => {
  const characterArbitrary = fc.constantFrom(...`a'"\\;%?$🌞👩‍👧østØ砂漠صحراء`);
  const nameArbitrary = fc.string({
    unit: characterArbitrary,
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  const notesArbitrary = fc.string({
    unit: fc.oneof(characterArbitrary, fc.constantFrom('\n', '\r\n', ' ')),
    maxLength: 200,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(
      gearArbitrary,
      nameArbitrary,
      notesArbitrary,
      fc.nat(3),
      async (gear, name, notes, historyDayCount) => {
        const campsite = { ...BIRDSVILLE, name };
        const trip = createTripRecords(1, { name, status: 'archived', review: notes }, [
          { ...campsite, notes, arrive: '2027-07-01', depart: '2027-07-02' },
        ]);
        const scenario = {
          campsite,
          historyDayCount,
          trips: [trip],
          gear: { ...gear, loads: gear.loads.map((load) => ({ ...load, name })) },
        };
        const emptyApp = await openScenarioStores(SCENARIOS['fresh-install']);

        await importText(emptyApp, (await exportBackup(await openScenarioStores(scenario))).text);

        expect((await exportBackup(emptyApp)).records).toMatchObject(
          createScenarioRecords(scenario),
        );
      },
    ),
    { numRuns: 40 },
  );
});

it('imports every record of format version 1', async () => {
  const app = await openScenarioStores(SCENARIOS['fresh-install']);

  await importText(app, VERSION_1_TEXT);

  expect(JSON.parse(VERSION_1_TEXT)).toMatchObject((await exportBackup(app)).records);
});

it('leaves the old records whole when a write fails midway', async () => {
  const app = await openScenarioStores(SCENARIOS['pro-long-names']);
  const { records } = await exportBackup(app);
  const sql = await app.fakes.storage.openSqlConnection();
  await sql.execAsync(
    "CREATE TRIGGER fail BEFORE INSERT ON energyHours BEGIN SELECT RAISE(ABORT, 'Expected failure'); END",
  );

  expect(await importText(app, VERSION_1_TEXT)).toBe('failed');

  expect((await exportBackup(app)).records).toEqual(records);
});

it('reports settings that could not be written after the commit', async () => {
  const app = await openScenarioStores(SCENARIOS.free);
  app.fakes.storage.settingsStorage.writeJson = () => Promise.reject(new Error('Expected failure'));

  expect(await importText(app, VERSION_1_TEXT)).toBe('settingsFailed');
});

it('does not unlock Pro from an edited backup', async () => {
  const app = await openScenarioStores(SCENARIOS.free);

  await importText(
    app,
    VERSION_1_TEXT.replace('"briefingOn"', '"proUnlocked": true, "briefingOn"'),
  );

  expect(app.stores.settings.getState().settings).toMatchObject({
    briefingOn: true,
    proUnlocked: false,
  });
});

it('refuses a file over 50 MB without reading it', async () => {
  const { stores, fakes } = await openScenarioStores(SCENARIOS.free);
  const readText = vi.fn();
  fakes.backupFileStore.pickedFile = { sizeBytes: 50_000_001, readText };

  expect((await stores.backup.getState().pickBackup()).error.code).toBe('tooLarge');
  expect(readText).not.toHaveBeenCalled();
});
