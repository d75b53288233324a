import {createReminder, editReminder, InvalidDraftError} from '..';
import {createTestDevice} from '../../../../test/createTestDevice';
import {
  buildEdit,
  completeOccurrence,
  createReminderWithFile,
  createTimedReminder,
} from '../../../../test/reminderFactory';
import {listAttachments} from '../../../entities/attachment';
import {
  EMPTY_TIMING,
  findReminder,
  purgeReminder,
  selectReminders,
  updateReminderFields,
} from '../../../entities/reminder';

it('makes a date-only reminder due at 23:59:59', async () => {
  const device = await createTestDevice({timeZone: 'Europe/Berlin'});

  const {id} = await createTimedReminder(device, {date: '2027-01-12'});

  expect((await findReminder(device.database, id)).dueAt).toBe(Date.parse('2027-01-12T22:59:59Z'));
});

it('stores SQL in a title as text', async () => {
  const device = await createTestDevice();
  const title = "'); DROP TABLE reminders; --";

  const {id} = await createReminder(device, {title});

  expect((await findReminder(device.database, id)).title).toBe(title);
});

it('refuses an empty title', async () => {
  const device = await createTestDevice();

  await expect(createReminder(device, {title: ' '})).rejects.toThrow(InvalidDraftError);
});

it('stores no reminder when its sync operation cannot be written', async () => {
  const device = await createTestDevice();
  device.platform.sqlDriver.failNextWrite({pattern: /INTO sync_operations/});

  await expect(createTimedReminder(device)).rejects.toThrow();

  expect(await selectReminders(device.database, '')).toEqual([]);
});

it('keeps a field that changed elsewhere while the editor was open', async () => {
  const device = await createTestDevice();
  const reminder = await createTimedReminder(device);
  await updateReminderFields(device.database, reminder.id, {notes: 'From the web'});

  await editReminder(device, buildEdit(reminder, {title: 'Water herbs'}));

  expect(await findReminder(device.database, reminder.id)).toMatchObject({
    title: 'Water herbs',
    notes: 'From the web',
  });
});

it('does not reopen an occurrence that was completed while the editor changed its time', async () => {
  const device = await createTestDevice();
  const timing = {date: '2027-01-11', time: '08:00', repeatRule: {kind: 'daily'}};
  const reminder = await createTimedReminder(device, timing);
  await completeOccurrence(device, reminder);

  await editReminder(device, buildEdit(reminder, {timing: {...timing, time: '10:00'}}));

  expect(await findReminder(device.database, reminder.id)).toMatchObject({
    dueLocalDate: '2027-01-12',
    dueLocalTime: '10:00',
  });
});

it("keeps the editor's date for a new time when the date was removed meanwhile", async () => {
  const device = await createTestDevice();
  const reminder = await createTimedReminder(device, {date: '2027-01-12'});
  await editReminder(device, buildEdit(reminder, {timing: EMPTY_TIMING}));
  const timing = {...EMPTY_TIMING, date: '2027-01-12', time: '10:00'};

  await editReminder(device, buildEdit(reminder, {timing}));

  expect((await findReminder(device.database, reminder.id)).dueAt).toBe(
    Date.parse('2027-01-12T10:00:00Z'),
  );
});

it('saves an edit beside an unchanged title that is past the limit', async () => {
  const device = await createTestDevice();
  const reminder = {...(await createTimedReminder(device)), title: 'a'.repeat(900)};

  await editReminder(device, buildEdit(reminder, {notes: 'Balcony'}));

  expect((await findReminder(device.database, reminder.id)).notes).toBe('Balcony');
});

it('saves the draft as a new reminder when the original was deleted meanwhile', async () => {
  const device = await createTestDevice();
  const reminder = await createTimedReminder(device);
  await purgeReminder(device.database, reminder.id);

  const savedId = await editReminder(device, buildEdit(reminder, {notes: 'Balcony'}));

  expect(await findReminder(device.database, savedId)).toMatchObject({
    title: 'Water plants',
    notes: 'Balcony',
  });
});

it('keeps the file of a removed attachment when the save fails', async () => {
  const device = await createTestDevice();
  const {reminder, localUri} = await createReminderWithFile(device);
  const removedAttachments = await listAttachments(device.database, reminder.id);
  device.platform.sqlDriver.failNextWrite({pattern: /UPDATE reminders/});

  await expect(
    editReminder(device, {...buildEdit(reminder, {}), removedAttachments}),
  ).rejects.toThrow();

  expect(await device.platform.fileStore.getFileSize(localUri)).not.toBeNull();
});
