import {undoCompletion} from '../../complete-reminder';
import {deleteReminder, undoDeletion} from '..';
import {createTestDevice, restartTestDevice} from '../../../../test/createTestDevice';
import {
  completeOccurrence,
  createReminderWithFile,
  createTimedReminder,
} from '../../../../test/reminderFactory';
import {selectCompletions} from '../../../entities/completion';
import {findReminder} from '../../../entities/reminder';

it('restores the reminder and its file unchanged on undo', async () => {
  const device = await createTestDevice();
  const {reminder, localUri} = await createReminderWithFile(device);
  const previousReminder = await deleteReminder(device, reminder.id);
  await device.platform.clock.advanceBy(4999);

  await undoDeletion(device, previousReminder);
  await device.platform.clock.advanceBy(10_000);

  expect(await findReminder(device.database, reminder.id)).toEqual(reminder);
  expect(await device.platform.fileStore.getFileSize(localUri)).not.toBeNull();
});

it('removes the row and the file when the undo window ends', async () => {
  const device = await createTestDevice();
  const {reminder, localUri} = await createReminderWithFile(device);
  await deleteReminder(device, reminder.id);

  await device.platform.clock.advanceBy(5000);

  expect(await findReminder(device.database, reminder.id)).toBeNull();
  expect(await device.platform.fileStore.getFileSize(localUri)).toBeNull();
});

it('reports an undo that comes after the window', async () => {
  const device = await createTestDevice();
  const previousReminder = await deleteReminder(device, (await createTimedReminder(device)).id);
  await device.platform.clock.advanceBy(5000);

  expect(await undoDeletion(device, previousReminder)).toBe(false);
});

it('gives each deletion its own undo window', async () => {
  const device = await createTestDevice();
  await deleteReminder(device, (await createTimedReminder(device)).id);
  await device.platform.clock.advanceBy(3000);
  const second = await deleteReminder(device, (await createTimedReminder(device)).id);

  await device.platform.clock.advanceBy(3000);

  expect(await undoDeletion(device, second)).toBe(true);
});

it('restores an active reminder when its Done was undone while it was deleted', async () => {
  const device = await createTestDevice();
  const reminder = await createTimedReminder(device, {date: '2027-01-12'});
  const completionResult = await completeOccurrence(device, reminder);
  const previousReminder = await deleteReminder(device, reminder.id);

  await undoCompletion(device, completionResult);
  await undoDeletion(device, previousReminder);

  expect(await findReminder(device.database, reminder.id)).toEqual(reminder);
});

it('finishes a deletion on the start after a kill inside the undo window', async () => {
  const device = await createTestDevice();
  const {reminder, localUri} = await createReminderWithFile(device);
  await deleteReminder(device, reminder.id);
  await device.session.waitForIdle();

  const restarted = await restartTestDevice(device);

  expect(await findReminder(restarted.database, reminder.id)).toBeNull();
  expect(await restarted.platform.fileStore.getFileSize(localUri)).toBeNull();
});

it("keeps a purged reminder's completions", async () => {
  const device = await createTestDevice();
  const reminder = await createTimedReminder(device);
  await completeOccurrence(device, reminder);
  await deleteReminder(device, reminder.id);

  await device.platform.clock.advanceBy(5000);

  expect(await selectCompletions(device.database, '')).toHaveLength(1);
});
