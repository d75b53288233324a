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

/** The old phone is offline, and has pulled the task "Base", whose id is 1. */
async function createRestoreScenario() {
  const scenario = createSyncScenario();
  scenario.web.createTask({title: 'Base'});
  const oldPhone = await scenario.addDevice();
  await scenario.advanceBy(10_000);
  await setOnline(oldPhone, false);

  async function restoreOnNewPhone(reminders) {
    const phone = await scenario.addDevice({isConnected: false});
    await phone.commitChange(async transaction => {
      await insertReminders(transaction, reminders);
      await enqueueRestoredReminders(transaction, reminders, phone.getTimeContext().now);
    });
    await connectTestDevice(phone, scenario.server);
    return phone;
  }

  return {...scenario, oldPhone, restoreOnNewPhone};
}

it('writes nothing for reminders that were in sync', async () => {
  const {listWrites, oldPhone, restoreOnNewPhone} = await createRestoreScenario();
  const phone = await restoreOnNewPhone(await listReminders(oldPhone));

  expect(listWrites()).toEqual([]);
  expect((await getOnlyReminder(phone)).syncState).toBe('synced');
});

it('sends an edit that the old phone never sent', async () => {
  const {web, oldPhone, restoreOnNewPhone} = await createRestoreScenario();
  await editOnlyReminder(oldPhone, {title: 'Unsent'});
  await restoreOnNewPhone(await listReminders(oldPhone));

  expect(web.getTask(1).title).toBe('Unsent');
});

it('does not repeat an edit that was sent and then reverted on the web', async () => {
  const {web, advanceBy, oldPhone, restoreOnNewPhone} = await createRestoreScenario();
  await editOnlyReminder(oldPhone, {title: 'Sent later'});
  const backup = await listReminders(oldPhone);
  await setOnline(oldPhone, true);
  await advanceBy(10_000);
  web.updateTask(1, {title: 'Base'});

  expect(await listTitles(await restoreOnNewPhone(backup))).toEqual(['Base']);
});

it('adopts the task that the old phone created after the backup', async () => {
  const {web, advanceBy, oldPhone, restoreOnNewPhone} = await createRestoreScenario();
  await createReminder(oldPhone, {title: 'New'});
  const backup = await listReminders(oldPhone);
  await advanceBy(10_000);
  await setOnline(oldPhone, true);
  web.updateTask(2, {description: '<p>Newer</p>'});

  const phone = await restoreOnNewPhone(backup);

  expect(await listReminders(phone)).toMatchObject([{title: 'Base'}, {notes: 'Newer'}]);
});

it('asks before it deletes a restored reminder whose task is gone', async () => {
  const {web, oldPhone, restoreOnNewPhone} = await createRestoreScenario();
  web.createTask({title: 'Second'});
  await setOnline(oldPhone, true);
  const backup = await listReminders(oldPhone);
  web.deleteTask(2);

  const phone = await restoreOnNewPhone(backup);

  expect(getSyncStatus(phone).missingCount).toBe(1);
  expect(await listTitles(phone)).toEqual(['Base', 'Second']);
});
