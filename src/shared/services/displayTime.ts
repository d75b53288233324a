import {createContext, useContext} from 'react';
import type {AppPlatform, RegionalSettings} from '../platform';
import {
  createDateFormatter,
  getToday,
  type DateFormatter,
  type LocalDate,
  type TimeContext,
} from '../time';

/** The time and regional settings that labels are rendered with. */
export interface DisplayTime extends TimeContext, RegionalSettings {
  today: LocalDate;
  formatter: DateFormatter;
}

export function readDisplayTime({clock, regionalSettingsProvider}: AppPlatform): DisplayTime {
  const settings = regionalSettingsProvider.getRegionalSettings();
  const now = clock.getTimestamp();
  const today = getToday({now, timeZone: settings.timeZone});
  return {...settings, now, today, formatter: createDateFormatter(settings, today)};
}

export const DisplayTimeContext = createContext<DisplayTime | null>(null);

/** The value changes at the start of each minute, and when the app returns to the foreground. */
export function useDisplayTime(): DisplayTime {
  const displayTime = useContext(DisplayTimeContext);
  if (!displayTime) throw new Error('useDisplayTime requires a DisplayTimeContext provider');
  return displayTime;
}
