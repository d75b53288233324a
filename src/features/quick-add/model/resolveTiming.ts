import {
  EMPTY_TIMING,
  getNextRuleDate,
  normalizeRepeatRule,
  type RepeatRule,
  type Timing,
} from '../../../entities/reminder';
import {
  addDays,
  buildLocalDate,
  findWeekdayOnOrAfter,
  getDateParts,
  getNextDateOfTime,
  getTimeParts,
  getWeekday,
  toLocalDateTime,
  type LocalDate,
  type LocalTime,
} from '../../../shared/time';
import {
  formatLocalTime,
  type ClockTime,
  type DateValue,
  type DayPeriod,
  type ParseContext,
  type PhraseMeaning,
} from './phrase';

const TIME_BY_PERIOD: Record<DayPeriod, LocalTime> = {
  morning: '09:00',
  afternoon: '15:00',
  evening: '18:00',
  night: '20:00',
};
/** Without am or pm, the hours up to this one are in the afternoon. */
const LAST_AFTERNOON_HOUR = 6;

/** "Friday night at 1" is early on Saturday. */
function isAfterMidnight(time: ClockTime | undefined, period: DayPeriod | undefined): boolean {
  if (period !== 'night' || time === undefined) return false;
  return time.hour < 5 || (time.hour === 12 && time.isAmbiguous && time.minute > 0);
}

function resolveHour(time: ClockTime, period: DayPeriod | undefined): number {
  const {hour, isAmbiguous} = time;
  if (isAfterMidnight(time, period)) return hour % 12;
  if (!isAmbiguous || hour === 12) return hour;
  const isAfternoon = period ? period !== 'morning' : hour <= LAST_AFTERNOON_HOUR;
  return isAfternoon ? hour + 12 : hour;
}

function resolveTime(
  {date, time, period, repeat}: PhraseMeaning,
  context: ParseContext,
): LocalTime | null {
  const currentTime = toLocalDateTime(context.now, context.timeZone).time;
  const isDueToday = date?.type === 'date' && date.date === context.today;
  if (time === undefined) {
    if (period === undefined) return null;
    if (!isDueToday || TIME_BY_PERIOD[period] > currentTime) return TIME_BY_PERIOD[period];
    // "Tonight", typed at 21:10, is the next full hour.
    const nextHour = getTimeParts(currentTime).hour + 1;
    return nextHour < 24 ? formatLocalTime(nextHour, 0) : '23:59';
  }

  const hour = resolveHour(time, period);
  if (hour === 12 && time.isAmbiguous && period === 'night') return '23:59';
  const localTime = formatLocalTime(hour, time.minute);
  const is24HourTime = context.uses24HourClock && time.hasMinutes;
  const isNextInstance = !period && !repeat && (isDueToday || !date);
  const canMoveToEvening = time.isAmbiguous && hour < 12 && !is24HourTime && isNextInstance;
  const eveningTime = formatLocalTime(hour + 12, time.minute);
  // "At 8", typed in the afternoon, is this evening.
  return canMoveToEvening && localTime <= currentTime && eveningTime > currentTime
    ? eveningTime
    : localTime;
}

/** Returns the first date from `startDate` on that has this day. It skips months that lack it. */
function findDayOnOrAfter(startDate: LocalDate, day: number, month?: number): LocalDate {
  const start = getDateParts(startDate);
  for (let step = 0; ; step += 1) {
    const date = buildLocalDate(
      month === undefined
        ? {year: start.year, month: start.month + step, day}
        : {year: start.year + step, month, day},
    );
    if (date >= startDate && getDateParts(date).day === day) return date;
  }
}

function resolveDate(value: DateValue, earliestDate: LocalDate): LocalDate {
  switch (value.type) {
    case 'date':
      return value.date;
    case 'weekday':
      return findWeekdayOnOrAfter(earliestDate, value.weekday);
    case 'dayOfMonth':
      return findDayOnOrAfter(earliestDate, value.day);
    case 'dayOfYear':
      return findDayOnOrAfter(earliestDate, value.day, value.month);
  }
}

/** `dayOffset` moves the named weekdays. `date` has already been moved. */
function resolveRule(
  repeat: PhraseMeaning['repeat'],
  date: LocalDate,
  dayOffset: number,
): RepeatRule | null {
  const {month, day: dayOfMonth} = getDateParts(date);
  if (repeat === undefined || repeat === 'unsupported' || repeat === 'compound') return null;
  if (repeat === 'weekly') return {kind: 'weekly', weekdays: [getWeekday(date)]};
  if (repeat === 'monthly') return {kind: 'monthly', dayOfMonth};
  if (repeat === 'yearly') return {kind: 'yearly', month, dayOfMonth};
  if (repeat.kind !== 'weekly') return repeat;
  const weekdays = repeat.weekdays.map(weekday => (weekday + dayOffset) % 7);
  return normalizeRepeatRule({kind: 'weekly', weekdays});
}

/** Combines the parts into the first matching date and time that is still ahead. */
export function resolveTiming(meaning: PhraseMeaning, context: ParseContext): Timing {
  const {date: dateValue, repeat} = meaning;
  const time = resolveTime(meaning, context);
  if (!dateValue && time === null && !repeat) return EMPTY_TIMING;

  // On a Monday, someone who means today does not type "Monday" on its own.
  const skipsToday = dateValue?.type === 'weekday' && time === null && !repeat;
  const earliestDate = time
    ? getNextDateOfTime(time, context)
    : addDays(context.today, Number(skipsToday));
  const dayOffset = isAfterMidnight(meaning.time, meaning.period) ? 1 : 0;
  const date = dateValue
    ? addDays(resolveDate(dateValue, addDays(earliestDate, -dayOffset)), dayOffset)
    : earliestDate;
  const repeatRule = resolveRule(repeat, date, dayOffset);

  // A repeat on the 31st starts with a shorter month's last day, unless a start date was named.
  const takesDayFromDate =
    repeat === 'monthly'
      ? dateValue?.type === 'dayOfMonth'
      : repeat === 'yearly' && dateValue?.type === 'dayOfYear';
  if (repeatRule === null || repeatRule.kind === 'interval' || (dateValue && !takesDayFromDate)) {
    return {date, time, repeatRule};
  }
  return {
    date: getNextRuleDate(repeatRule, earliestDate, addDays(earliestDate, -1)),
    time,
    repeatRule,
  };
}
