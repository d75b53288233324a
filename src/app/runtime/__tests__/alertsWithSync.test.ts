import {
  addReminder,
  advanceTo,
  createPermittedDevice,
  getDisplayed,
  listScheduledTimes,
} from '../../../../test/alertFixtures';
import {connectTestDevice, killApp} from '../../../../test/createTestDevice';
import {createFakeTaskServer} from '../../../../test/fakes/createFakeTaskServer';

/** Returns a connected device at 18:00 that shows the alert of one synced reminder. */
async function createAlertingDevice() {
  const server = createFakeTaskServer({
    clock: {getTimestamp: () => device.platform.clock.getTimestamp()},
  });
  const device = await createPermittedDevice({server});
  await connectTestDevice(device, server);
  await addReminder(device, {date: '2027-01-11', time: '18:00'});
  await advanceTo(device, '2027-01-11 18:00');
  const [task] = server.web.listTasks();
  return {server, device, task, notification: getDisplayed(device)[0]};
}

it('has sent Done to the server when the handler of a killed app resolves', async () => {
  const {server, device, task, notification} = await createAlertingDevice();
  killApp(device);

  await device.platform.notificationScheduler.emitAction('done', notification.id);

  expect(server.web.getTask(task.id).done).toBe(true);
});

it.each([
  ['completed', (web, id) => web.updateTask(id, {done: true})],
  ['moved', (web, id) => web.updateTask(id, {due_date: '2027-01-12T18:00:00Z'})],
  ['deleted', (web, id) => web.deleteTask(id)],
])('withdraws the notification of a task %s on the web', async (_, changeTask) => {
  const {server, device, task} = await createAlertingDevice();
  changeTask(server.web, task.id);

  await device.platform.backgroundTasks.runTask();

  expect(getDisplayed(device)).toEqual([]);
});

it('drops the snooze of a task moved on the web', async () => {
  const {server, device, task, notification} = await createAlertingDevice();
  await device.platform.notificationScheduler.emitAction('snooze', notification.id);
  server.web.updateTask(task.id, {due_date: '2027-01-12T18:00:00Z'});

  await device.platform.backgroundTasks.runTask();

  expect(listScheduledTimes(device)).toEqual(['2027-01-12 18:00']);
});
