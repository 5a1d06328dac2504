import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OPERATIONS } from './mutations';
import { DAY_MS, toTimestamp } from './time';
import { getTrialDaysLeft, hasWriteAccess, requiresWriteAccess } from './write-access';

const TRIAL_START_MS = Date.UTC(2026, 2, 1, 15);
const user = { trialStartedAt: toTimestamp(TRIAL_START_MS), entitlementActiveUntil: null };

test.each([
  [0, 30, true],
  [DAY_MS - 1, 30, true],
  [DAY_MS, 29, true],
  [30 * DAY_MS - 1, 1, true],
  [30 * DAY_MS, 0, false],
  [30 * DAY_MS + 1, 0, false],
  [31 * DAY_MS, 0, false],
])('%i ms into the trial, %i days are left and write access is %s', (elapsedMs, days, expected) => {
  expect(getTrialDaysLeft(user, TRIAL_START_MS + elapsedMs)).toBe(days);
  expect(hasWriteAccess(user, TRIAL_START_MS + elapsedMs)).toBe(expected);
});

test('write access ends exactly at the later of the trial end and the entitlement end', () => {
  fc.assert(
    fc.property(fc.integer({ min: -DAY_MS, max: 60 * DAY_MS }), (durationMs) => {
      const entitlementActiveUntil = toTimestamp(TRIAL_START_MS + durationMs);
      const endMs = TRIAL_START_MS + Math.max(durationMs, 30 * DAY_MS);
      expect(hasWriteAccess({ ...user, entitlementActiveUntil }, endMs - 1)).toBe(true);
      expect(hasWriteAccess({ ...user, entitlementActiveUntil }, endMs)).toBe(false);
    }),
    { seed: 1 },
  );
});

test('only create and update require write access', () => {
  expect(OPERATIONS.filter(requiresWriteAccess)).toEqual(['create', 'update']);
});
