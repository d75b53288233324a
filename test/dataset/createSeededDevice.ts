import {insertAttachments} from '../../src/entities/attachment';
import {insertCompletions} from '../../src/entities/completion';
import {insertReminders} from '../../src/entities/reminder';
import {enqueueCreatedReminders} from '../../src/entities/sync-operation';
import {createTestDevice} from '../createTestDevice';
import type {TestPlatformOptions} from '../createTestPlatform';
import {generateDataset, type DatasetSize} from './generateDataset';

/** Returns a device without a server that holds a generated dataset, with its alerts scheduled. */
export async function createSeededDevice(
  size: DatasetSize,
  seed: number,
  options: TestPlatformOptions = {},
) {
  const device = await createTestDevice(options);
  const {fileStore, notificationScheduler} = device.platform;
  const context = device.getTimeContext();
  const {reminders, completions, attachments} = generateDataset(size, seed, context);

  notificationScheduler.setSystemStatus({permission: 'granted'});
  for (const {localUri} of attachments) await fileStore.writeBytes(localUri, Uint8Array.of(0));
  await device.commitChange(async transaction => {
    await insertReminders(transaction, reminders);
    await insertCompletions(transaction, completions);
    await insertAttachments(transaction, attachments);
    const reminderIds = reminders.map(reminder => reminder.id);
    await enqueueCreatedReminders(transaction, reminderIds, context.now);
  });
  await device.session.waitForIdle();
  return device;
}
