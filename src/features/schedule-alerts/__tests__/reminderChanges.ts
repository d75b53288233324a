import type {TestDevice} from '../../../../test/createTestDevice';
import {completeOccurrence, saveEdit} from '../../../../test/reminderFactory';
import type {Reminder, ReminderDraft} from '../../../entities/reminder';
import {deleteReminder} from '../../delete-reminder';

export async function editFields(
  device: TestDevice,
  {id}: Reminder,
  fields: Partial<ReminderDraft>,
) {
  await saveEdit(device, id, fields);
  await device.session.waitForIdle();
}

/** The changes after which a reminder has no alert, as rows for `it.each`. */
export const CLOSING_CHANGES = [
  ['completed', completeOccurrence],
  ['deleted', (device, {id}) => deleteReminder(device, id)],
  ['muted', (device, reminder) => editFields(device, reminder, {alertEnabled: false})],
];
