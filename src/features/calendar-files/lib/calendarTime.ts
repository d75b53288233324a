import ICAL from 'ical.js';
import {z} from 'zod';
import {
  getStartOfDay,
  isSupportedTimeZone,
  toLocalDateTime,
  toTimestamp,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '../../../shared/time';
import {getText, parseComponent, type CalendarProperty} from './calendarComponent';

/** A date or date-time as the file states it. */
export interface CalendarTime {
  date: LocalDate;
  time: LocalTime | null;
  seconds: number;
  /** Null for a date and for a floating time. */
  zoneId: string | null;
}

type ZoneConverter = (dateTime: LocalDateTime) => number;

/** Converts the file's times. A floating time, or one in an unknown zone, is the phone's time. */
export interface CalendarZones {
  isKnownZone(zoneId: string): boolean;
  /** A date gives the start of its day. */
  toTimestamp(value: CalendarTime): number;
  toPhoneTime(value: CalendarTime): {date: LocalDate; time: LocalTime | null};
}

// ical.js gives "2027-01-11T::" for a date that lacks VALUE=DATE.
const TIME_PATTERN = /^((?:19|[2-8]\d)\d\d-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(\d\d)?(Z)?)?$/;
const dateSchema = z.iso.date();
const timeSchema = z.iso.time().nullable();

/** Returns null for an invalid value, and for a year before 1900 or after 8999. */
function parseTime(text: string, zoneId: string | undefined): CalendarTime | null {
  const [, date = '', time = null, seconds = '0', utcSuffix] = TIME_PATTERN.exec(text) ?? [];
  if (!dateSchema.safeParse(date).success || !timeSchema.safeParse(time).success) return null;
  if (time === null) return {date, time, seconds: 0, zoneId: null};
  return {date, time, seconds: Number(seconds), zoneId: utcSuffix ? 'UTC' : (zoneId ?? null)};
}

/** Returns the property's valid values. */
export function readTimes(property: CalendarProperty): CalendarTime[] {
  const [, {tzid}, , ...values] = property;
  return values.flatMap(value => parseTime(String(value), tzid) ?? []);
}

export function readTime(property: CalendarProperty | undefined): CalendarTime | null {
  return (property && readTimes(property)[0]) ?? null;
}

/** Also finds the name behind a vendor's prefix, as in /mozilla.org/20070129_1/Europe/Berlin. */
function findIanaZone(zoneId: string): string | undefined {
  const segments = zoneId.split('/');
  return [3, 2, 1].map(count => segments.slice(-count).join('/')).find(isSupportedTimeZone);
}

/** Prefers the phone's zone database, because a file's VTIMEZONE can be outdated or partial. */
function createZoneConverter(zoneId: string, timeZoneBlocks: string[]): ZoneConverter | null {
  const ianaZone = findIanaZone(zoneId);
  if (ianaZone !== undefined) return dateTime => toTimestamp(dateTime, ianaZone);

  const definition = timeZoneBlocks
    .map(parseComponent)
    .find(component => component !== null && getText(component, 'tzid') === zoneId);
  if (!definition) return null;
  const zone = new ICAL.Timezone(new ICAL.Component(definition));
  return ({date, time}) => {
    const wallClock = `${date}T${time}:00`;
    const offsetSeconds = zone.utcOffset(ICAL.Time.fromDateTimeString(wallClock));
    return Date.parse(`${wallClock}Z`) - offsetSeconds * 1000;
  };
}

export function createCalendarZones(timeZoneBlocks: string[], phoneZone: string): CalendarZones {
  const converters = new Map<string, ZoneConverter | null>([
    ['UTC', ({date, time}) => Date.parse(`${date}T${time}:00Z`)],
  ]);

  function findConverter(zoneId: string | null): ZoneConverter | null {
    if (zoneId === null) return null;
    if (!converters.has(zoneId))
      converters.set(zoneId, createZoneConverter(zoneId, timeZoneBlocks));
    return converters.get(zoneId) ?? null;
  }

  return {
    isKnownZone: zoneId => findConverter(zoneId) !== null,
    toTimestamp({date, time, seconds, zoneId}) {
      if (time === null) return getStartOfDay(date, phoneZone);
      const convert = findConverter(zoneId) ?? (dateTime => toTimestamp(dateTime, phoneZone));
      return convert({date, time}) + seconds * 1000;
    },
    toPhoneTime({date, time, zoneId}) {
      const convert = zoneId === phoneZone ? null : findConverter(zoneId);
      if (time === null || convert === null) return {date, time};
      return toLocalDateTime(convert({date, time}), phoneZone);
    },
  };
}
