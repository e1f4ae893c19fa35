import { getSignalLevel } from './signal-level';

it.each([[-60, 'strong'], [-61, 'good'], [-73, 'fair'], [-85, 'weak']])('rates %i dBm as %s', (rssi, expected) => {
  expect(getSignalLevel(rssi)).toBe(expected);
});

it.each([null, 127])('rates the missing reading %s as weak', (rssi) => {
  expect(getSignalLevel(rssi)).toBe('weak');
});
