import { getCityName } from './city-name';

test.each([
  ['Antarctica/DumontDUrville', "Dumont d'Urville"],
  ['America/New_York', 'New York'],
  ['America/North_Dakota/Center', 'Center, North Dakota'],
  ['Asia/Calcutta', 'Kolkata'],
  ['UTC', 'UTC'],
])('%s is shown as %s', (timeZone, expected) => {
  expect(getCityName(timeZone)).toBe(expected);
});
