import {formatPlaybackTime} from '../lib/formatPlaybackTime';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [754, '12:34'],
  [3605, '1:00:05'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatPlaybackTime(seconds)).toBe(expected);
});
