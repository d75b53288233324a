import {connectTestDevice} from '../../../../test/createTestDevice';
import {
  createSyncScenario,
  editOnlyReminder,
  getOnlyReminder,
  getSyncStatus,
  listReminders,
  listTitles,
  setOnline,
} from '../../../../test/syncScenario';
import {insertReminders} from '../../../entities/reminder';
import {enqueueRestoredReminders} from '../../../entities/sync-operation';
import {createReminder} from '../../save-reminder';

let scenario;
let web;
let oldPhone;

beforeEach(async () => {
  scenario = createSyncScenario();
  web = scenario.web;
  web.createTask({title: 'Base'});
  oldPhone = await scenario.addDevice();
  await scenario.advanceBy(10_000);
  await setOnline(oldPhone, false);
});

async function restoreOnNewPhone(reminders) {
  const phone = await scenario.addDevice({isConnected: false});
  await phone.commitChange(async transaction => {
    await insertReminders(transaction, reminders);
    await enqueueRestoredReminders(transaction, reminders, phone.getTimeContext().now);
  });
  await connectTestDevice(phone, scenario.server);
  return phone;
}

it('writes nothing for reminders that were in sync', async () => {
  const phone = await restoreOnNewPhone(await listReminders(oldPhone));

  expect(scenario.listWrites()).toEqual([]);
  expect((await getOnlyReminder(phone)).syncState).toBe('synced');
});

it('sends an edit that the old phone never sent', async () => {
  await editOnlyReminder(oldPhone, {title: 'Unsent'});
  await restoreOnNewPhone(await listReminders(oldPhone));

  expect(web.getTask(1).title).toBe('Unsent');
});

it('does not repeat an edit that was sent and then reverted on the web', async () => {
  await editOnlyReminder(oldPhone, {title: 'Sent later'});
  const backup = await listReminders(oldPhone);
  await setOnline(oldPhone, true);
  await scenario.advanceBy(10_000);
  web.updateTask(1, {title: 'Base'});

  expect(await listTitles(await restoreOnNewPhone(backup))).toEqual(['Base']);
});

it('adopts the task that the old phone created after the backup', async () => {
  await createReminder(oldPhone, {title: 'New'});
  const backup = await listReminders(oldPhone);
  await scenario.advanceBy(10_000);
  await setOnline(oldPhone, true);
  web.updateTask(2, {description: '<p>Newer</p>'});

  const phone = await restoreOnNewPhone(backup);

  expect(await listReminders(phone)).toMatchObject([{title: 'Base'}, {notes: 'Newer'}]);
});

it('asks before it deletes a restored reminder whose task is gone', async () => {
  web.createTask({title: 'Second'});
  await setOnline(oldPhone, true);
  const backup = await listReminders(oldPhone);
  web.deleteTask(2);

  const phone = await restoreOnNewPhone(backup);

  expect(getSyncStatus(phone).missingCount).toBe(1);
  expect(await listTitles(phone)).toEqual(['Base', 'Second']);
});
