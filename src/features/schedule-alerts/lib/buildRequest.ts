import {getTiming} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import type {NotificationRequest} from '../../../shared/platform';
import type {DisplayTime} from '../../../shared/services';
import type {PlanEntry, ReminderAlert} from '../model/alert';

/** Names the date, never "today": the text is written long before it is read. */
function formatOccurrence({reminder, target}: ReminderAlert, displayTime: DisplayTime): string {
  const {formatter, timeZone} = displayTime;
  const timing = getTiming(reminder, timeZone);
  const date = reminder.repeatRule === null && timing.date ? timing.date : target.occurrenceKey;
  const dateText = formatter.formatDate(date);
  return timing.time === null ? dateText : `${dateText} ${formatter.formatLocalTime(timing.time)}`;
}

export function getEntryTitle(entry: PlanEntry): string {
  return entry.kind === 'refill' ? strings.alerts.refillTitle : entry.reminder.title;
}

export function buildRequest(entry: PlanEntry, displayTime: DisplayTime): NotificationRequest {
  const fields = {id: entry.id, fireAt: entry.fireAt, title: getEntryTitle(entry)};
  if (entry.kind === 'refill') return {...fields, body: strings.alerts.refillBody, target: null};
  const body = strings.alerts.body[entry.kind](formatOccurrence(entry, displayTime));
  return {...fields, body, target: entry.target};
}
