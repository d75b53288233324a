import type {Attachment} from '../../../entities/attachment';
import type {Completion} from '../../../entities/completion';
import {
  DEFAULT_ALERT_OPTIONS,
  getAlertOptions,
  type AlertOptions,
  type Reminder,
} from '../../../entities/reminder';
import {isSameJson} from '../../../shared/lib';
import type {BackupRows} from '../model/backupFormat';
import {filterNewCompletions} from './matchCompletions';
import {matchReminders} from './matchReminders';
import {inheritServerLink} from './serverLink';

/** A completion that one side has as done while the winning side has its reminder open again. */
type Reopening = Pick<Completion, 'reminderId' | 'completedAt'> & {reopenedAt: number};

/** What a restore writes, after `deletedReminderIds` are deleted with their attachment rows. */
export interface RestorePlan {
  deletedReminderIds: string[];
  reminders: Reminder[];
  completions: Completion[];
  /** The phone's own rows that the deletion removes. Their files stay. */
  keptAttachments: Attachment[];
  /** The file's rows. Their files are still in the extraction directory. */
  newAttachments: Attachment[];
  alertUpdates: {reminderId: string; options: AlertOptions}[];
  reopenings: Reopening[];
}

export function planReplace(file: BackupRows, phoneReminders: Reminder[]): RestorePlan {
  const matches = matchReminders(file.reminders, phoneReminders);
  return {
    deletedReminderIds: phoneReminders.map(({id}) => id),
    reminders: file.reminders.map(reminder =>
      inheritServerLink(reminder, matches.get(reminder.id) ?? reminder),
    ),
    completions: file.completions,
    keptAttachments: [],
    newAttachments: file.attachments,
    alertUpdates: [],
    reopenings: [],
  };
}

function hasDefaultAlertOptions(reminder: Reminder): boolean {
  return isSameJson(getAlertOptions(reminder), DEFAULT_ALERT_OPTIONS);
}

/** A pulled task has default alert options, because sync carries none. */
function lacksAlertOptions(phoneReminder: Reminder, fileReminder: Reminder): boolean {
  return (
    phoneReminder.id !== fileReminder.id &&
    hasDefaultAlertOptions(phoneReminder) &&
    !hasDefaultAlertOptions(fileReminder)
  );
}

function listReopenings(reminderId: string, winner: Reminder, loser: Reminder): Reopening[] {
  if (winner.state !== 'todo' || loser.state !== 'done' || loser.completedAt === null) return [];
  return [{reminderId, completedAt: loser.completedAt, reopenedAt: winner.updatedAt}];
}

/** Adds what the phone lacks. Of two versions of a reminder, the one edited last stays. */
export function planMerge(file: BackupRows, phone: BackupRows): RestorePlan {
  const matches = matchReminders(file.reminders, phone.reminders);
  const reminders: Reminder[] = [];
  const deletedIds = new Set<string>();
  const alertUpdates: RestorePlan['alertUpdates'] = [];
  const reopenings: Reopening[] = [];

  for (const fileReminder of file.reminders) {
    const phoneReminder = matches.get(fileReminder.id);
    if (phoneReminder === undefined) {
      reminders.push(fileReminder);
      continue;
    }
    const {id} = phoneReminder;
    if (phoneReminder.state === 'deleted' || fileReminder.updatedAt > phoneReminder.updatedAt) {
      deletedIds.add(id);
      reminders.push({...inheritServerLink(fileReminder, phoneReminder), id});
      reopenings.push(...listReopenings(id, fileReminder, phoneReminder));
      continue;
    }
    reopenings.push(...listReopenings(id, phoneReminder, fileReminder));
    if (lacksAlertOptions(phoneReminder, fileReminder)) {
      alertUpdates.push({reminderId: id, options: getAlertOptions(fileReminder)});
    }
  }

  const mapToPhoneReminder = <Row extends {reminderId: string}>(row: Row): Row => ({
    ...row,
    reminderId: matches.get(row.reminderId)?.id ?? row.reminderId,
  });
  const phoneAttachmentIds = new Set(phone.attachments.map(({id}) => id));
  return {
    deletedReminderIds: [...deletedIds],
    reminders,
    completions: filterNewCompletions(file.completions.map(mapToPhoneReminder), phone.completions),
    keptAttachments: phone.attachments.filter(({reminderId}) => deletedIds.has(reminderId)),
    newAttachments: file.attachments
      .filter(({id}) => !phoneAttachmentIds.has(id))
      .map(mapToPhoneReminder),
    alertUpdates,
    reopenings,
  };
}
