import {strings} from '../../../shared/locale';
import type {DisplayTime} from '../../../shared/services';
import {buildLocalDate, listWeekdays} from '../../../shared/time';
import type {RepeatRule} from '../model/repeatRule';
import {getTiming, type Schedule} from '../model/schedule';

const LEAP_YEAR = 2000;

function formatWeekdays(weekdays: number[], displayTime: DisplayTime): string[] {
  return listWeekdays(displayTime.firstWeekday)
    .filter(weekday => weekdays.includes(weekday))
    .map(weekday => displayTime.formatter.formatWeekday(weekday, 'short'));
}

/** Returns the short form for a list row: "Daily", "Mon Wed Fri" or "Monthly". */
export function formatRepeatLabel(rule: RepeatRule, displayTime: DisplayTime): string {
  const text = strings.reminder.repeat;
  if (rule.kind === 'interval') return text.everyDays(rule.intervalDays);
  if (rule.kind !== 'weekly') return text[rule.kind];
  if (rule.weekdays.length === 1) return text.weekly;
  if (rule.weekdays.length === 7) return text.daily;
  if (rule.weekdays.join() === '1,2,3,4,5') return text.weekdays;
  return formatWeekdays(rule.weekdays, displayTime).join(' ');
}

/** Returns the full form: "Every Mon, Wed, Fri" or "Monthly on the 31st". */
export function formatRepeatDescription(rule: RepeatRule, displayTime: DisplayTime): string {
  const text = strings.reminder.repeat;
  switch (rule.kind) {
    case 'weekly':
      return text.weeklyOn(formatWeekdays(rule.weekdays, displayTime).join(', '));
    case 'monthly':
      return text.monthlyOn(rule.dayOfMonth);
    case 'yearly': {
      const date = buildLocalDate({year: LEAP_YEAR, month: rule.month, day: rule.dayOfMonth});
      return text.yearlyOn(displayTime.formatter.formatDayAndMonth(date));
    }
    default:
      return formatRepeatLabel(rule, displayTime);
  }
}

/** Returns "Tomorrow 09:30" or "Sun 31 Jan", and an empty string without a due date. */
export function formatDue(schedule: Schedule, {timeZone, formatter}: DisplayTime): string {
  const {date, time} = getTiming(schedule, timeZone);
  if (date === null) return '';
  const dateText = formatter.formatRelativeLocalDate(date);
  return time === null ? dateText : `${dateText} ${formatter.formatLocalTime(time)}`;
}
