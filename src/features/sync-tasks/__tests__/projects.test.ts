import {attachFile} from '../../../../test/attachmentFactory';
import {
  createSyncScenario,
  editOnlyReminder,
  getOnlyReminder,
  listTitles,
  poll,
} from '../../../../test/syncScenario';
import {listAttachments} from '../../../entities/attachment';
import {readReminderSyncDetails} from '..';

/** The phone has one task, in the project "Garden". */
async function createProjectScenario() {
  const scenario = createSyncScenario();
  const projectId = scenario.web.createProject({title: 'Garden'}).id;
  scenario.createTasks(1, {project_id: projectId});
  await scenario.advanceBy(60_000);
  return {...scenario, projectId, phone: await scenario.addDevice()};
}

it('gives the detail the project’s title', async () => {
  const {phone} = await createProjectScenario();
  const {id} = await getOnlyReminder(phone);

  expect((await readReminderSyncDetails(phone.database, id)).projectTitle).toBe('Garden');
});

it.each([
  [{is_archived: true}, {is_archived: false}],
  [{permission: 'none'}, {permission: 'write'}],
])('hides a reminder after %j, and returns it with its attachment', async (loss, recovery) => {
  const {web, phone, projectId} = await createProjectScenario();
  const {id} = await getOnlyReminder(phone);
  await attachFile(phone, id);
  web.updateProject(projectId, loss);
  await poll(phone);
  expect(await listTitles(phone)).toEqual([]);

  web.updateProject(projectId, recovery);
  await poll(phone);

  expect((await getOnlyReminder(phone)).id).toBe(id);
  expect(await listAttachments(phone.database, id)).toHaveLength(1);
});

it('sends a pending edit when access returns', async () => {
  const {web, phone, projectId} = await createProjectScenario();
  web.updateProject(projectId, {permission: 'none'});
  await editOnlyReminder(phone, {title: 'Renamed'});
  web.updateProject(projectId, {permission: 'write'});
  await poll(phone);

  expect(web.listTasks()[0].title).toBe('Renamed');
});

it('marks the tasks of a read-only project at the daily listing', async () => {
  const {web, setTime, phone, projectId} = await createProjectScenario();
  web.updateProject(projectId, {permission: 'read'});
  setTime('2027-01-12T10:00:00Z');
  await poll(phone);

  expect((await getOnlyReminder(phone)).isReadOnly).toBe(true);
});

it('polls with two requests although an archived favorite is listed', async () => {
  const {server, web, phone, projectId} = await createProjectScenario();
  web.updateTask(1, {is_favorite: true});
  web.updateProject(projectId, {is_archived: true});
  await phone.session.syncEngine.syncNow();
  server.requests.length = 0;
  await poll(phone);

  expect(server.requests).toHaveLength(2);
});
