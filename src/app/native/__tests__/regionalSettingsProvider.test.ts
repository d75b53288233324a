import {getCountry, getTimeZone} from 'react-native-localize';
import {regionalSettingsProvider} from '../regionalSettingsProvider';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(() => 'GB'),
  getLocales: () => [{languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false}],
  getTimeZone: jest.fn(() => 'Europe/London'),
  uses24HourClock: () => true,
}));

it("combines the phone's language with its region", () => {
  expect(regionalSettingsProvider.getRegionalSettings()).toEqual({
    languageTag: 'en-GB',
    timeZone: 'Europe/London',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

it.each([
  ['US', 0],
  ['DE', 1],
  ['EG', 6],
])('starts the week in %s on weekday %i', (region, expected) => {
  getCountry.mockReturnValueOnce(region);

  expect(regionalSettingsProvider.getRegionalSettings().firstWeekday).toBe(expected);
});

it('reads a changed time zone', () => {
  regionalSettingsProvider.getRegionalSettings();
  getTimeZone.mockReturnValueOnce('Asia/Tokyo');

  expect(regionalSettingsProvider.getRegionalSettings().timeZone).toBe('Asia/Tokyo');
});
