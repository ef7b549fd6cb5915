import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildRegisterWrite,
  getQueuedTotals,
  overlayQueuedMarks,
} from '../../frontend/src/offline/queuedMarks.js';
import { buildBatchMonth, buildEnrolment } from '../factories/batchMonth.js';

const { enrolmentId } = buildEnrolment();

const buildEntry = (date, mark, batchMonth = buildBatchMonth()) =>
  buildRegisterWrite(batchMonth, date, [{ enrolmentId, mark, note: '' }]);

const buildMonth = (month, enrolmentFields) =>
  buildBatchMonth({ month, enrolments: [buildEnrolment(enrolmentFields)] });

test('a queued mark shows over the fetched one, and the latest save wins', () => {
  const batchMonth = buildMonth('2027-01', { marks: { '2027-01-04': 'present' } });
  const entries = [buildEntry('2027-01-04', 'absent'), buildEntry('2027-01-04', 'late')];
  assert.deepEqual(overlayQueuedMarks(batchMonth, entries).enrolments[0].marks, {
    '2027-01-04': 'late',
  });
});

test('entries of another month, batch or kind leave a month as it is', () => {
  const batchMonth = buildBatchMonth();
  const entries = [
    buildEntry('2026-12-30', 'absent'),
    buildEntry('2027-01-04', 'absent', buildBatchMonth({ batchId: 'batch-2' })),
    { kind: 'other', request: {} },
  ];
  assert.equal(overlayQueuedMarks(batchMonth, entries), batchMonth);
});

test('queued marks of two months add to the freshest totals', () => {
  const months = [
    buildMonth('2027-01', { markedCount: 10, attendedCount: 8 }),
    buildMonth('2026-12', { markedCount: 7, attendedCount: 5, marks: { '2026-12-30': 'absent' } }),
  ];
  const entries = [buildEntry('2026-12-30', 'present'), buildEntry('2027-01-04', 'absent')];
  const { markedCount, attendedCount } = getQueuedTotals(months, entries).get(enrolmentId);
  assert.deepEqual([markedCount, attendedCount], [11, 9]);
});

test('a queued absence extends a run that began before the cached months', () => {
  const months = [buildMonth('2027-01', { absenceStreak: 4, marks: { '2027-01-04': 'absent' } })];
  const totals = getQueuedTotals(months, [buildEntry('2027-01-06', 'absent')]).get(enrolmentId);
  assert.equal(totals.absenceStreak, 5);
});
