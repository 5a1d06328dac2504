import { expect, test } from 'vitest';
import { computeNextSendTime } from './send-time';

test.each([
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/Madrid',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('every Sunday of a year is at 10:00 in %s', (timeZone) => {
  let lastSentAt = '2026-12-27T00:00:00Z';
  for (let weekIndex = 0; weekIndex < 52; weekIndex += 1) {
    lastSentAt = computeNextSendTime({ weekday: 0, timeZone, lastSentAt }, Date.parse(lastSentAt));
    const expectedDate = new Date(Date.UTC(2027, 0, 3 + 7 * weekIndex)).toISOString().slice(0, 10);
    expect(new Date(lastSentAt).toLocaleString('sv', { timeZone })).toBe(
      `${expectedDate} 10:00:00`,
    );
  }
});

test('moving to the next day does not send two questions in a row', () => {
  const lastSentAt = '2027-01-03T10:00:00Z';
  expect(
    computeNextSendTime({ weekday: 1, timeZone: 'UTC', lastSentAt }, Date.parse(lastSentAt)),
  ).toBe('2027-01-11T10:00:00.000Z');
});
