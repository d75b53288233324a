import {formatDue, formatRepeatLabel, getTiming} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import type {DisplayTime} from '../../../shared/services';
import {toLocalDateTime} from '../../../shared/time';
import type {RowMetadataEntry} from '../../../shared/ui';
import type {ActiveReminder} from '../api/activeListQueries';
import type {DueGroup} from './dueGroups';

/** One entry of the line under a row's title. */
interface MetadataEntry extends RowMetadataEntry {
  /** Replaces `text` for a screen reader. */
  spokenText?: string;
}

function formatRowDue(reminder: ActiveReminder, group: DueGroup, displayTime: DisplayTime): string {
  if (group !== 'today') return formatDue(reminder, displayTime);
  const {time} = getTiming(reminder, displayTime.timeZone);
  return time === null ? strings.activeList.allDay : displayTime.formatter.formatLocalTime(time);
}

function formatSnoozeEnd(snoozedUntil: number, {timeZone, today, formatter}: DisplayTime): string {
  const {date, time} = toLocalDateTime(snoozedUntil, timeZone);
  return date === today ? formatter.formatLocalTime(time) : formatter.formatTimestamp(snoozedUntil);
}

export function buildRowMetadata(
  reminder: ActiveReminder,
  group: DueGroup,
  displayTime: DisplayTime,
): MetadataEntry[] {
  const text = strings.activeList;
  const {dueAt, repeatRule, attachmentCount, snoozedUntil, isReadOnly} = reminder;
  const entries: MetadataEntry[] = [];
  if (dueAt !== null) {
    entries.push({text: formatRowDue(reminder, group, displayTime), isDanger: group === 'overdue'});
  }
  if (repeatRule) entries.push({icon: 'repeat', text: formatRepeatLabel(repeatRule, displayTime)});
  if (attachmentCount > 0) {
    const spokenText = text.attachmentCount(attachmentCount);
    entries.push({icon: 'paperclip', text: String(attachmentCount), spokenText});
  }
  if (snoozedUntil !== null && snoozedUntil > displayTime.now) {
    const snoozeEnd = formatSnoozeEnd(snoozedUntil, displayTime);
    entries.push({icon: 'alarm', text: text.snoozedUntil(snoozeEnd)});
  }
  if (isReadOnly) entries.push({icon: 'eye', text: text.readOnly});
  return entries;
}
