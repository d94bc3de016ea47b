import { expect, it } from 'vitest';
import { createSerialId } from '@dev/fakes/ids.fake';
import { createScenarioRecords } from '@dev/scenarios/scenario';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { serializeBackup } from './backup.schema';
import { parseBackup } from './backupParser';

const BACKUP_TEXT = serializeBackup(
  createScenarioRecords(SCENARIOS['pro-sample-data']),
  { ...DEFAULT_SETTINGS, proUnlocked: true },
  1000,
);

function editBackup(applyEdit) {
  const backup = JSON.parse(BACKUP_TEXT);
  applyEdit(backup);
  return JSON.stringify(backup);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

it.each([
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  [
    'indentation and CRLF',
    JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['another key order', JSON.stringify(JSON.parse(BACKUP_TEXT, reverseKeys))],
])('reads a backup with %s', (_name, text) => {
  expect(parseBackup(text)).toEqual({ success: true, backup: JSON.parse(BACKUP_TEXT) });
});

it.each([
  ['empty', ' \n'],
  ['truncated', BACKUP_TEXT.slice(0, 500)],
  ['notJson', '\ufffd\ufffdJFIF'],
  ['otherApp', '{"formatVersion":1,"contacts":[]}'],
  ['newerVersion', editBackup((backup) => (backup.formatVersion = 2))],
  ['duplicateId', editBackup(({ spots }) => spots.push(spots[0]))],
  ['duplicateId', editBackup(({ energyDays: [{ hours }] }) => hours.push(hours[0]))],
  ['danglingId', editBackup(({ gear }) => gear.panels.pop())],
  ['danglingId', editBackup(({ stops }) => (stops[0].tripId = createSerialId(9)))],
  ['invalidRigs', editBackup(({ gear }) => (gear.rigs[1].active = true))],
  ['invalidItinerary', editBackup(({ stops }) => (stops[0].depart = '2020-01-01'))],
])('refuses a file as %s', (expectedCode, text) => {
  expect(parseBackup(text).error.code).toBe(expectedCode);
});

it('names the path of an invalid value', () => {
  const text = editBackup(({ gear }) => (gear.panels[0].ratedW = 9000));

  expect(parseBackup(text).error).toEqual({
    code: 'invalidValue',
    subject: 'gear.panels.0.ratedW',
  });
});

it('does not export proUnlocked', () => {
  expect(BACKUP_TEXT).not.toContain('proUnlocked');
});
