import {
  ATTACHMENT_DIRECTORY,
  insertAttachments,
  type Attachment,
  type AttachmentKind,
} from '../../src/entities/attachment';
import {insertCompletions, isCompletedOnTime, type Completion} from '../../src/entities/completion';
import {
  buildReminder,
  buildSchedule,
  computeDueAt,
  insertReminders,
  type Reminder,
  type RepeatRule,
} from '../../src/entities/reminder';
import {enqueueLocalChange} from '../../src/entities/sync-operation';
import {createUuid} from '../../src/shared/lib';
import type {AppServices} from '../../src/shared/services';
import {toTimestamp, type LocalDate, type LocalTime, type TimeContext} from '../../src/shared/time';
import type {FakeFileStore} from '../fakes/fakeFileStore';
import {createSampleFile, type SampleFileName} from './sampleFiles';

/** A reminder in wall-clock terms. Date-time strings are `YYYY-MM-DDTHH:mm` in the phone's zone. */
export interface ReminderSeed extends Partial<Omit<Reminder, 'completedAt'>> {
  title: string;
  dueDate?: LocalDate;
  dueTime?: LocalTime;
  repeatRule?: RepeatRule;
  /** Makes a one-off reminder done. */
  completedAt?: string;
  /** When earlier occurrences of a repeat were completed. Each was due on the day of its completion. */
  pastCompletions?: string[];
  attachments?: SampleFileName[];
}

function buildRows(seed: ReminderSeed, {now, timeZone}: TimeContext) {
  const {dueDate, dueTime, repeatRule, completedAt, pastCompletions, attachments, ...fields} = seed;
  const time = dueTime ?? null;
  const schedule = buildSchedule(
    {date: dueDate ?? null, time, repeatRule: repeatRule ?? null},
    timeZone,
  );
  const id = fields.id ?? createUuid();

  function buildCompletion(dateTime: string, dueAt: number | null): Completion {
    const localDateTime = {date: dateTime.slice(0, 10), time: dateTime.slice(11)};
    const times = {dueAt, completedAt: toTimestamp(localDateTime, timeZone)};
    const onTime = isCompletedOnTime(times, 0);
    return {id: createUuid(), reminderId: id, ...times, onTime, reopenedAt: null};
  }

  const completions = completedAt
    ? [buildCompletion(completedAt, schedule.dueAt)]
    : (pastCompletions ?? []).map(dateTime =>
        buildCompletion(dateTime, computeDueAt(dateTime.slice(0, 10), time, timeZone)),
      );
  const reminder = buildReminder({
    id,
    createdAt: Math.min(now, completions[0]?.completedAt ?? now),
    ...schedule,
    state: completedAt ? 'done' : 'todo',
    completedAt: completions.at(-1)?.completedAt ?? null,
    completedOnTime: completions.at(-1)?.onTime ?? null,
    ...fields,
  });
  return {reminder, completions, fileNames: attachments ?? []};
}

async function storeAttachment(
  fileStore: FakeFileStore,
  {id: reminderId, createdAt}: Reminder,
  fileName: SampleFileName,
): Promise<Attachment> {
  const file = await createSampleFile(fileName);
  const id = createUuid();
  const localUri = `${ATTACHMENT_DIRECTORY}/${id}${fileName.slice(fileName.lastIndexOf('.'))}`;
  await fileStore.writeBytes(localUri, new Uint8Array(await file.arrayBuffer()));
  const kind = file.type.split('/')[0] as AttachmentKind;
  const {type: mimeType, size: sizeBytes} = file;
  return {id, reminderId, kind, localUri, fileName, mimeType, sizeBytes, createdAt};
}

/** Inserts the reminders with their completions and attachments in one transaction. */
export async function seedReminders(
  services: AppServices,
  fileStore: FakeFileStore,
  seeds: readonly ReminderSeed[],
): Promise<void> {
  const context = services.getTimeContext();
  const rows = seeds.map(seed => buildRows(seed, context));
  const reminders = rows.map(row => row.reminder);
  const completions = rows.flatMap(row => row.completions);

  await services.commitChange(async transaction => {
    await insertReminders(transaction, reminders);
    await insertCompletions(transaction, completions);
    for (const {reminder, fileNames} of rows) {
      const attachments = fileNames.map(name => storeAttachment(fileStore, reminder, name));
      await insertAttachments(transaction, await Promise.all(attachments));
      await enqueueLocalChange(transaction, reminder.id, {kind: 'create'}, context.now);
    }
  });
}
