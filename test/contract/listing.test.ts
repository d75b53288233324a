/** @jest-environment node */
import {describeContract} from './contractServer';

const ITEM_COUNT_PAST_PAGE_LIMIT = 55;

describeContract('listing', registerUser => {
  let user;
  beforeEach(async () => {
    user = await registerUser();
  });

  async function createTaskIds(taskCount) {
    const taskIds = [];
    while (taskIds.length < taskCount) taskIds.push((await user.createTask()).id);
    return taskIds;
  }

  async function listTaskIds(query = {}) {
    const taskIds = [];
    for (let afterId = query.afterId ?? 0; afterId !== null;) {
      const {data} = await user.client.listTasks({...query, afterId});
      taskIds.push(...data.tasks.map(task => task.id));
      afterId = data.nextAfterId;
    }
    return taskIds;
  }

  it('lists no tasks for a new account', async () => {
    expect((await user.client.listTasks({afterId: 0})).data).toEqual({
      tasks: [],
      nextAfterId: null,
    });
  });

  it('counts no tasks for a new account', async () => {
    expect((await user.client.getTaskSummary()).data).toEqual({taskCount: 0, highestId: 0});
  });

  it('pages through more tasks than one page holds', async () => {
    const taskIds = await createTaskIds(ITEM_COUNT_PAST_PAGE_LIMIT);

    expect(await listTaskIds()).toEqual(taskIds);
  });

  it('lists only the requested id range', async () => {
    const taskIds = await createTaskIds(4);

    expect(await listTaskIds({afterId: taskIds[0], maxId: taskIds[2]})).toEqual(
      taskIds.slice(1, 3),
    );
  });

  it('lists done tasks', async () => {
    const {id} = await user.createTask({isDone: true});

    expect(await listTaskIds()).toEqual([id]);
  });

  it('includes a task updated at the updatedSince boundary', async () => {
    const {id, updatedAt} = await user.createTask();

    expect(await listTaskIds({updatedSince: updatedAt})).toEqual([id]);
  });

  it('omits a task updated before the updatedSince boundary', async () => {
    const {updatedAt} = await user.createTask();

    expect(await listTaskIds({updatedSince: updatedAt + 60_000})).toEqual([]);
  });

  it('reports the task count and the highest id', async () => {
    const taskIds = await createTaskIds(3);

    expect((await user.client.getTaskSummary()).data).toEqual({
      taskCount: 3,
      highestId: taskIds[2],
    });
  });

  it('counts the remaining tasks up to maxId after a deletion', async () => {
    const taskIds = await createTaskIds(4);
    await user.client.deleteTask(taskIds[0]);

    expect((await user.client.getTaskSummary(taskIds[2])).data.taskCount).toBe(2);
  });

  it('omits the tasks of an archived project', async () => {
    const project = await user.callApi('PUT', '/projects', {title: 'Garden'});
    await user.createTask({}, project.id);
    await user.callApi('POST', `/projects/${project.id}`, {title: 'Garden', is_archived: true});

    expect(await listTaskIds()).toEqual([]);
  });

  it('marks an archived project', async () => {
    const {id} = await user.callApi('PUT', '/projects', {title: 'Garden'});
    await user.callApi('POST', `/projects/${id}`, {title: 'Garden', is_archived: true});

    expect((await user.client.listProjects()).data).toContainEqual({
      id,
      title: 'Garden',
      isArchived: true,
      isReadOnly: false,
    });
  });

  it('marks the child of an archived project', async () => {
    const parent = await user.callApi('PUT', '/projects', {title: 'Garden'});
    const {id} = await user.callApi('PUT', '/projects', {
      title: 'Shed',
      parent_project_id: parent.id,
    });
    await user.callApi('POST', `/projects/${parent.id}`, {title: 'Garden', is_archived: true});

    const {data: projects} = await user.client.listProjects();

    expect(projects.find(project => project.id === id).isArchived).toBe(true);
  });

  it('pages through projects and discards the Favorites pseudo-project', async () => {
    const expectedIds = [user.projectId];
    while (expectedIds.length < ITEM_COUNT_PAST_PAGE_LIMIT) {
      expectedIds.push((await user.callApi('PUT', '/projects', {title: 'Garden'})).id);
    }
    await user.callApi('PUT', `/projects/${user.projectId}/tasks`, {title: 'A', is_favorite: true});

    const {data: projects} = await user.client.listProjects();

    expect(projects.map(project => project.id).sort((left, right) => left - right)).toEqual(
      expectedIds,
    );
  });

  it.each([
    [0, true],
    [1, false],
  ])('reads a project shared with permission %d as isReadOnly=%s', async (permission, expected) => {
    const owner = await registerUser();
    await owner.shareProject(owner.projectId, user.login.username, permission);

    const {data: projects} = await user.client.listProjects();

    expect(projects.find(project => project.id === owner.projectId).isReadOnly).toBe(expected);
  });
});
