import {getCountry, getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';
import {getWeekStartByRegion} from 'weekstart';
import type {RegionalSettingsProvider} from '../../shared/platform';

export const regionalSettingsProvider: RegionalSettingsProvider = {
  getRegionalSettings() {
    // iOS sets the region separately from the language, and date formats follow the region.
    const region = getCountry();
    const language = getLocales()[0]?.languageCode ?? 'en';
    return {
      languageTag: `${language}-${region}`,
      timeZone: getTimeZone(),
      uses24HourClock: uses24HourClock(),
      firstWeekday: getWeekStartByRegion(region),
    };
  },
};
