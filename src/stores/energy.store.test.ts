import { expect, it } from 'vitest';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { openScenarioStores } from '@tests/support/scenarioStores';
import { parseBirdsvilleTime } from '@tests/support/solarFixtures';
import { deleteGearItem } from '@/domain/gear/gearChanges';
import { createSequence } from '@/domain/math/numbers';
import { MS_PER_HOUR } from '@/domain/time/timeRange';
import { FRIDGE } from '@dev/scenarios/sampleGear';

/** Returns a sample every 5 s, including both times. */
function createSamples(fromTime, toTime, amps, batteryId = 'first') {
  return createSequence(parseBirdsvilleTime(fromTime), parseBirdsvilleTime(toTime), 5000).map(
    (timeMs) => ({ batteryId, timeMs, soc: 50, volts: 13.2, amps, tempC: null }),
  );
}

async function recordSamples(...sampleLists) {
  const app = await openScenarioStores(SCENARIOS['pro-basic']);
  const { recordSample, readDays } = app.stores.energy.getState();
  for (const sample of sampleLists.flat()) await recordSample(sample);
  return { ...app, days: await readDays({}) };
}

it('records 132 Wh in and 66 Wh out for 1 h of +10 A and 1 h of −5 A', async () => {
  const { days } = await recordSamples(
    createSamples('07-01T10:00', '07-01T10:59:55', 10),
    createSamples('07-01T11:00', '07-01T12:00', -5),
  );

  expect(days).toMatchObject([
    { solarWh: expect.closeTo(132), drawWh: expect.closeTo(66), observedMs: 2 * MS_PER_HOUR },
  ]);
});

it('records nothing between two samples 8 h apart', async () => {
  const { days } = await recordSamples(
    createSamples('07-01T08:00', '07-01T08:00', 10),
    createSamples('07-01T16:00', '07-01T16:00', 10),
  );

  expect(days).toEqual([]);
});

it('splits an interval at the spot’s midnight', async () => {
  const { days } = await recordSamples(createSamples('07-01T23:59:58', '07-02T00:00:03', -5));

  expect(days).toMatchObject([
    { date: '2027-07-02', observedMs: 3000 },
    { date: '2027-07-01', observedMs: 2000 },
  ]);
});

it('adds no energy for a clock that is set back', async () => {
  const { days } = await recordSamples(
    createSamples('07-01T11:00', '07-01T11:05', 10),
    createSamples('07-01T10:00', '07-01T10:05', 10),
  );

  expect(days).toMatchObject([{ solarWh: expect.closeTo(22), observedMs: 600_000 }]);
});

it('nets two monitors and observes their time once', async () => {
  const samples = [
    ...createSamples('07-01T10:00', '07-01T11:00', 10),
    ...createSamples('07-01T10:00:02', '07-01T10:59:57', -4, 'second'),
  ];

  const { days } = await recordSamples(samples.sort((a, b) => a.timeMs - b.timeMs));

  expect(days).toMatchObject([
    { solarWh: expect.closeTo(79.2, 0), drawWh: 0, observedMs: MS_PER_HOUR },
  ]);
});

it('has stored every sample’s energy when the app is killed', async () => {
  const { reopenStores } = await recordSamples(createSamples('07-01T10:00', '07-01T10:00:10', 10));

  const { energy } = await reopenStores();

  expect(await energy.getState().readDays({})).toMatchObject([{ observedMs: 10_000 }]);
});

it('keeps the tag of gear that is deleted later that day', async () => {
  const { stores } = await recordSamples(createSamples('07-01T10:00', '07-01T10:01', 10));

  await stores.gear.getState().changeGear((gear) => deleteGearItem(gear, 'loads', FRIDGE.id));
  await stores.energy
    .getState()
    .recordSample(createSamples('07-01T10:01:05', '07-01T10:01:05', 10)[0]);

  expect(await stores.energy.getState().readDays({})).toMatchObject([
    { gearTags: ['Blanket', 'House battery', 'Fridge'] },
  ]);
});

it('deletes raw samples after 48 h', async () => {
  const { fakes } = await recordSamples(
    createSamples('07-01T10:00', '07-01T10:01', 10),
    createSamples('07-03T11:00', '07-03T11:00', 10),
  );

  const sql = await fakes.storage.openSqlConnection();

  expect(await sql.getAllAsync('SELECT * FROM bmsSamples', [])).toHaveLength(1);
});
