import {restartTestDevice} from '../../../../test/createTestDevice';
import {saveEdit} from '../../../../test/reminderFactory';
import {
  getOnlyReminder,
  isTaskWrite,
  listReminders,
  listTitles,
  poll,
  setOnline,
} from '../../../../test/syncScenario';
import {deleteReminder} from '../../delete-reminder';
import {createReminder} from '../../save-reminder';
import {createPushScenario} from './pushScenario';

afterEach(() => jest.restoreAllMocks());

/** Does not wait for the sync, so a request interceptor can call it. */
function getStoredId(phone) {
  return phone.platform.sqlDriver.query('SELECT id FROM reminders')[0].id;
}

it('sends reminders made offline when the network returns', async () => {
  const {web, phone} = await createPushScenario();
  await setOnline(phone, false);
  await createReminder(phone, {title: 'One'});
  await createReminder(phone, {title: 'Two'});
  expect(await listReminders(phone)).toMatchObject(Array(2).fill({syncState: 'pending'}));

  await setOnline(phone, true);

  expect(await listReminders(phone)).toMatchObject(Array(2).fill({syncState: 'synced'}));
  expect(web.listTasks()).toMatchObject([{title: 'One'}, {title: 'Two'}]);
});

it('delivers notes with markup characters and a line break to the web and a second phone', async () => {
  const {web, addDevice, phone} = await createPushScenario();
  const secondPhone = await addDevice();
  await createReminder(phone, {title: 'Compare', notes: 'a < b\nc & d'});
  await poll(phone, secondPhone);

  expect(web.listTasks()[0].description).toBe('<p>a &lt; b</p><p>c &amp; d</p>');
  expect((await getOnlyReminder(secondPhone)).notes).toBe('a < b\nc & d');
});

it.each(['dropResponse', 'truncatedBody', 'timeout'])('makes one task after %s', async fault => {
  const {server, web, advanceBy, phone} = await createPushScenario();
  server.failNextRequest(fault, isTaskWrite);
  const {id} = await createReminder(phone, {title: 'Water plants'});
  await advanceBy(10_000);

  expect(web.listTasks()).toHaveLength(1);
  expect(await getOnlyReminder(phone)).toMatchObject({id, syncState: 'synced'});
});

it('makes one task when the app is killed before it stores the response', async () => {
  const {web, phone} = await createPushScenario();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.platform.sqlDriver.killOnNextWrite({pattern: /UPDATE reminders SET remote_id/});
  await createReminder(phone, {title: 'Water plants'});
  await phone.session.waitForIdle();

  const restartedPhone = await restartTestDevice(phone);

  expect(web.listTasks()).toHaveLength(1);
  expect(await listTitles(restartedPhone)).toEqual(['Water plants']);
});

it('sends a rename that was made while the create was unanswered', async () => {
  const {server, web, advanceBy, phone} = await createPushScenario();
  server.setRequestInterceptor(async request => {
    if (request.method !== 'PUT') return undefined;
    await saveEdit(phone, getStoredId(phone), {title: 'Final'});
    return 'dropResponse';
  });
  await createReminder(phone, {title: 'Draft'});
  await phone.session.waitForIdle();
  await advanceBy(10_000);

  expect(web.listTasks()).toMatchObject([{title: 'Final'}]);
});

it('does not adopt a task of the same title that someone else made', async () => {
  const {server, web, advanceBy, phone} = await createPushScenario();
  server.failNextRequest('timeout', isTaskWrite);
  await createReminder(phone, {title: 'Call', notes: 'the bank'});
  await phone.session.waitForIdle();
  web.createTask({title: 'Call', description: '<p>the dentist</p>'});
  await advanceBy(10_000);

  const notes = (await listReminders(phone)).map(reminder => reminder.notes);
  expect(notes.sort()).toEqual(['the bank', 'the dentist']);
});

it('sends nothing for a reminder that was deleted before any send', async () => {
  const {advanceBy, listWrites, phone} = await createPushScenario();
  await setOnline(phone, false);
  const {id} = await createReminder(phone, {title: 'Mistake'});
  await deleteReminder(phone, id);
  await advanceBy(5000);
  await setOnline(phone, true);

  expect(listWrites()).toEqual([]);
});

it('deletes the task of a reminder that was deleted while its create was in flight', async () => {
  const {server, web, advanceBy, phone} = await createPushScenario();
  server.setRequestInterceptor(async request => {
    if (request.method !== 'PUT') return undefined;
    await deleteReminder(phone, getStoredId(phone));
    return 'dropResponse';
  });
  await createReminder(phone, {title: 'Mistake'});
  await phone.session.waitForIdle();
  await advanceBy(10_000);

  expect(web.listTasks()).toEqual([]);
  expect(await listTitles(phone)).toEqual([]);
});
