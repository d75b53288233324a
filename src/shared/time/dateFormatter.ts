import {strings} from '../locale';
import type {RegionalSettings} from '../platform';
import {
  findWeekdayOnOrAfter,
  getDateParts,
  getDayDifference,
  getUtcMidnight,
  type LocalDate,
  type LocalTime,
} from './localDate';
import {toLocalDateTime} from './timeZone';

export interface DateFormatter {
  /** "18:00" or "6:00 PM". */
  formatLocalTime(time: LocalTime): string;
  /** "Mon 11 Jan", with the year when it is not the current one. */
  formatDate(date: LocalDate): string;
  /** "Yesterday", "Today" or "Tomorrow", else as `formatDate`. */
  formatRelativeLocalDate(date: LocalDate): string;
  /** "11 Jan". */
  formatDayAndMonth(date: LocalDate): string;
  /** "Tomorrow 09:30". */
  formatTimestamp(timestamp: number): string;
  formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
}

const FORMAT_OPTIONS = {
  date: {weekday: 'short', day: 'numeric', month: 'short'},
  dateWithYear: {weekday: 'short', day: 'numeric', month: 'short', year: 'numeric'},
  dayAndMonth: {day: 'numeric', month: 'short'},
  narrow: {weekday: 'narrow'},
  short: {weekday: 'short'},
  long: {weekday: 'long'},
  time12: {hour: 'numeric', minute: '2-digit', hourCycle: 'h12'},
  time24: {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'},
} as const;

type FormatName = keyof typeof FORMAT_OPTIONS;

const intlFormats = new Map<string, Intl.DateTimeFormat>();

/** A formatter is created each minute. Its Intl objects are slow to create, so they outlive it. */
function getIntlFormat(languageTag: string, formatName: FormatName): Intl.DateTimeFormat {
  const key = `${languageTag} ${formatName}`;
  const intlFormat =
    intlFormats.get(key) ??
    new Intl.DateTimeFormat(languageTag, {...FORMAT_OPTIONS[formatName], timeZone: 'UTC'});
  intlFormats.set(key, intlFormat);
  return intlFormat;
}

/** Formats in the phone's locale. Values are wall-clock values, so Intl always runs in UTC. */
export function createDateFormatter(settings: RegionalSettings, today: LocalDate): DateFormatter {
  function formatUtc(formatName: FormatName, timestamp: number): string {
    const text = getIntlFormat(settings.languageTag, formatName).format(timestamp);
    // The bundled fonts lack the narrow no-break space that Intl puts before "PM".
    return text.replace(/\u202f/g, '\u00a0');
  }

  function formatLocalTime(time: LocalTime): string {
    const formatName = settings.uses24HourClock ? 'time24' : 'time12';
    return formatUtc(formatName, Date.parse(`${today}T${time}:00Z`));
  }

  function formatDate(date: LocalDate): string {
    const isCurrentYear = getDateParts(date).year === getDateParts(today).year;
    return formatUtc(isCurrentYear ? 'date' : 'dateWithYear', getUtcMidnight(date));
  }

  function formatRelativeLocalDate(date: LocalDate): string {
    const dayOffset = getDayDifference(today, date);
    if (dayOffset === -1) return strings.dates.yesterday;
    if (dayOffset === 0) return strings.dates.today;
    if (dayOffset === 1) return strings.dates.tomorrow;
    return formatDate(date);
  }

  return {
    formatLocalTime,
    formatDate,
    formatRelativeLocalDate,
    formatDayAndMonth: date => formatUtc('dayAndMonth', getUtcMidnight(date)),
    formatTimestamp(timestamp) {
      const {date, time} = toLocalDateTime(timestamp, settings.timeZone);
      return `${formatRelativeLocalDate(date)} ${formatLocalTime(time)}`;
    },
    formatWeekday: (weekday, width) =>
      formatUtc(width, getUtcMidnight(findWeekdayOnOrAfter(today, weekday))),
  };
}
