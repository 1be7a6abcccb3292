import { buildLog, buildSaveChange } from '@/testing/fixtures';

import { applyChangeToProgress, mergeUnsyncedLogs } from './logPreview';

const PROGRESS = { xp: 26, logDates: ['2027-01-12', '2027-01-12'] };
const SYNCED_VERSION = { date: '2027-01-12', rollCount: 3 };
const DELETION = { type: 'deleteTrainingLog', recordId: 'log-1', syncedVersion: SYNCED_VERSION };

test('a pending edit replaces the XP and date of the synced version', () => {
  const change = buildSaveChange({ date: '2027-01-13' }, SYNCED_VERSION);

  expect(applyChangeToProgress(PROGRESS, change)).toEqual({
    xp: 20,
    logDates: ['2027-01-12', '2027-01-13'],
  });
});

test('a pending deletion keeps the other log of the same day', () => {
  expect(applyChangeToProgress(PROGRESS, DELETION)).toEqual({ xp: 10, logDates: ['2027-01-12'] });
});

test('a log that is both on the server and in the outbox is listed once', () => {
  const entries = [{ change: buildSaveChange({ notes: 'Edited' }) }];

  expect(mergeUnsyncedLogs([buildLog()], entries, () => true)).toMatchObject([
    { notes: 'Edited', syncStatus: 'pending' },
  ]);
});

test('a pending deletion hides its log', () => {
  expect(mergeUnsyncedLogs([buildLog()], [{ change: DELETION }], () => true)).toEqual([]);
});
