import {SCHEDULE_FIELDS, type Reminder} from '../../../entities/reminder';
import type {NotificationTarget} from '../../../shared/platform';
import {
  getToday,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
  type TimeContext,
} from '../../../shared/time';
import {createWallClockConverter} from '../lib/wallClockConverter';

export const FOLLOW_UPS_PER_OCCURRENCE = 12;

/** The horizon of a search for alerts that has no end. It is past the year 9999. */
export const MAX_HORIZON = Date.UTC(10_001, 0);

export const ALERT_SOURCE_FIELDS = [
  'id',
  'title',
  ...SCHEDULE_FIELDS,
  'alertRepeatMinutes',
  'earlyAlertMinutes',
  'snoozedUntil',
] as const;

/** An active reminder whose alert is on. */
export type AlertSource = Pick<Reminder, (typeof ALERT_SOURCE_FIELDS)[number]>;

/** `followUp`: one of the repeated alerts of "Keep alerting until done". */
export type AlertKind = 'due' | 'snooze' | 'early' | 'followUp';

export interface ReminderAlert {
  /** The same in every zone. It changes when the reminder is moved. */
  id: string;
  kind: AlertKind;
  fireAt: number;
  reminder: AlertSource;
  target: NotificationTarget;
}

/** The last entry of a full plan. It asks the user to open the app. */
export interface RefillNotice {
  id: string;
  kind: 'refill';
  fireAt: number;
}

export type PlanEntry = ReminderAlert | RefillNotice;

export interface AlertSettings extends TimeContext {
  defaultAlertTime: LocalTime;
  /** These alerts are not planned again, even when a zone change moves them into the future. */
  deliveredIds: ReadonlySet<string>;
}

export interface AlertContext extends AlertSettings {
  today: LocalDate;
  convertWallClock: (value: LocalDateTime) => number;
}

export function createAlertContext(settings: AlertSettings): AlertContext {
  return {
    ...settings,
    today: getToday(settings),
    convertWallClock: createWallClockConverter(settings.timeZone),
  };
}

/** Soonest first. The id breaks ties, so that the plan is the same on every run. */
export function compareAlerts(
  first: Pick<PlanEntry, 'id' | 'fireAt'>,
  second: Pick<PlanEntry, 'id' | 'fireAt'>,
): number {
  return (
    first.fireAt - second.fireAt || Number(first.id > second.id) - Number(first.id < second.id)
  );
}
