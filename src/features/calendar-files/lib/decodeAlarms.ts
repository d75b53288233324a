import {
  ALERT_REPEAT_CHOICES_MINUTES,
  DEFAULT_ALERT_OPTIONS,
  EARLY_ALERT_CHOICES_MINUTES,
  type AlertOptions,
} from '../../../entities/reminder';
import {MINUTE_MS} from '../../../shared/time';
import {getAlertOffsetMinutes} from './alertOffset';
import {findProperty, getText, parseDurationMs, type CalendarComponent} from './calendarComponent';
import {readTime, type CalendarTime} from './calendarTime';
import type {TodoContext} from './decodeContext';

/** Apple writes this trigger where an alarm has no time: a location alarm, or no alarm at all. */
const APPLE_PLACEHOLDER_TRIGGER = '1976-04-01T00:55:45Z';

interface Alarm {
  absoluteTime: CalendarTime | null;
  relativeOffsetMs: number | null;
  isRelativeToDue: boolean;
  repeatIntervalMs: number | null;
}

function readAlarm(alarm: CalendarComponent): Alarm {
  const trigger = findProperty(alarm, 'trigger');
  const triggerText = getText(alarm, 'trigger');
  const isRepeated = Number(getText(alarm, 'repeat')) > 0;
  return {
    absoluteTime: triggerText === APPLE_PLACEHOLDER_TRIGGER ? null : readTime(trigger),
    relativeOffsetMs: parseDurationMs(triggerText),
    isRelativeToDue: trigger?.[1].related?.toUpperCase() === 'END',
    repeatIntervalMs: isRepeated ? parseDurationMs(getText(alarm, 'duration')) : null,
  };
}

export function listAlarms(todo: CalendarComponent): Alarm[] {
  return todo[2]
    .filter(component => component[0] === 'valarm' && getText(component, 'action') !== 'NONE')
    .map(readAlarm);
}

/** Returns the minutes from `due` to the alarm, or null for an alarm without a time. */
function getAlarmOffsetMinutes(
  {absoluteTime, relativeOffsetMs, isRelativeToDue}: Alarm,
  start: CalendarTime | null,
  due: CalendarTime,
  {zones}: TodoContext,
): number | null {
  if (absoluteTime === null && relativeOffsetMs === null) return null;
  const anchor = absoluteTime ?? (isRelativeToDue ? null : start);
  const anchorOffsetMs = anchor ? zones.toTimestamp(anchor) - zones.toTimestamp(due) : 0;
  return Math.round((anchorOffsetMs + (relativeOffsetMs ?? 0)) / MINUTE_MS);
}

/** A to-do without alarms still alerts when it is due, as a new reminder does. */
export function decodeAlarms(
  todo: CalendarComponent,
  due: CalendarTime | null,
  context: TodoContext,
): AlertOptions {
  const options: AlertOptions = {
    ...DEFAULT_ALERT_OPTIONS,
    alertEnabled: getText(todo, 'x-bitbell-alert') !== 'OFF',
  };
  const start = readTime(findProperty(todo, 'dtstart'));
  const alertOffset = getAlertOffsetMinutes(due?.time !== null, context.settings.defaultAlertTime);

  for (const alarm of listAlarms(todo)) {
    // Tasks.org writes its default alarm on undated to-dos too, where it never fires.
    if (due === null && alarm.relativeOffsetMs !== null) continue;
    const offset = due && getAlarmOffsetMinutes(alarm, start, due, context);
    const earlyMinutes = EARLY_ALERT_CHOICES_MINUTES.find(
      minutes => offset === alertOffset - minutes || offset === -minutes,
    );
    const repeatMinutes = ALERT_REPEAT_CHOICES_MINUTES.find(
      minutes => minutes * MINUTE_MS === alarm.repeatIntervalMs,
    );
    const isAtDue = offset === 0 || offset === alertOffset;

    if (isAtDue && repeatMinutes !== undefined) {
      options.alertRepeatMinutes = repeatMinutes;
    } else if (!isAtDue && earlyMinutes !== undefined && options.earlyAlertMinutes === null) {
      options.earlyAlertMinutes = earlyMinutes;
    } else if (!isAtDue || alarm.repeatIntervalMs !== null) {
      context.reportIssue('alarm');
    }
  }
  return options;
}
