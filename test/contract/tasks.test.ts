/** @jest-environment node */
import {createTaskFields, describeContract} from './contractServer';

const DAY_SECONDS = 86_400;
const DUE_AT = Date.parse('2090-03-10T09:00:00Z');

describeContract('tasks', registerUser => {
  let user;
  beforeEach(async () => {
    user = await registerUser();
  });

  const lookUpTask = async taskId => (await user.client.getTask(taskId)).data;

  it('stores the fields of a new task unchanged', async () => {
    const fields = {
      title: `Água & "chá" <b> 🌱`,
      description: '<p>a &lt; b<br>c &amp; d</p><p><a href="#repeat=daily">Repeats</a></p>',
      dueAt: DUE_AT,
      repeatAfterSeconds: DAY_SECONDS,
    };

    const {id} = await user.createTask(fields);

    expect((await lookUpTask(id)).task).toMatchObject(createTaskFields(fields));
  });

  it('returns the same identity from a create as from a read', async () => {
    const {id, createdAt} = await user.createTask();

    expect((await lookUpTask(id)).task).toMatchObject({id, createdAt});
  });

  it('returns the same identity from an update as from a create', async () => {
    const {id, createdAt} = await user.createTask();

    const {data} = await user.client.updateTask((await lookUpTask(id)).document, {title: 'B'});

    expect(data).toMatchObject({id, createdAt});
  });

  it.each([
    ['a completion', 0, [{isDone: true}]],
    ['a reopen', 0, [{isDone: true}, {isDone: false}]],
    ['the completion of a repeat', DAY_SECONDS, [{isDone: true}]],
    ['a new due date after a completion', DAY_SECONDS, [{isDone: true}, {dueAt: DUE_AT}]],
  ])('returns the stored task from %s', async (_name, repeatAfterSeconds, changeSets) => {
    const {id} = await user.createTask({dueAt: DUE_AT, repeatAfterSeconds});

    let response;
    for (const changes of changeSets) {
      response = await user.client.updateTask((await lookUpTask(id)).document, changes);
    }

    expect(response.data).toEqual((await lookUpTask(id)).task);
  });

  it('reports the time of the server with a response', async () => {
    const {data, serverTimestamp} = await user.client.createTask(
      user.projectId,
      createTaskFields(),
    );

    expect(serverTimestamp).toBeGreaterThanOrEqual(data.createdAt);
  });

  it('refuses a task without a title', async () => {
    await expect(user.createTask({title: ''})).rejects.toMatchObject({kind: 'rejected'});
  });

  it('changes only the title when a task with foreign fields is renamed', async () => {
    const {id: userId} = await user.callApi('GET', '/user');
    const {id} = await user.callApi('PUT', `/projects/${user.projectId}/tasks`, {
      title: 'Pack',
      description: '<ul data-type="taskList"><li data-checked="true">Tent</li></ul>',
      due_date: '2090-03-10T09:00:00Z',
      start_date: '2090-03-01T09:00:00Z',
      priority: 4,
      percent_done: 0.5,
      hex_color: 'ff8800',
      is_favorite: true,
      assignees: [{id: userId}],
      reminders: [{relative_to: 'due_date', relative_period: -900}],
    });
    const documentBefore = await user.callApi('GET', `/tasks/${id}`);

    await user.editTask(id, {title: 'Pack for the trip'});

    expect(await user.callApi('GET', `/tasks/${id}`)).toEqual({
      ...documentBefore,
      title: 'Pack for the trip',
      updated: expect.any(String),
    });
  });

  it('loses the fields that a partial update omits', async () => {
    const path = `/projects/${user.projectId}/tasks`;
    const {id} = await user.callApi('PUT', path, {title: 'Pack', priority: 4});

    await user.callApi('POST', `/tasks/${id}`, {title: 'Pack'});

    expect((await lookUpTask(id)).document.priority).toBe(0);
  });

  it('clears the description, the due date and the repeat', async () => {
    const {id} = await user.createTask({
      description: '<p>Balcony</p>',
      dueAt: DUE_AT,
      repeatAfterSeconds: DAY_SECONDS,
      repeatMode: 1,
    });

    expect(await user.editTask(id, createTaskFields())).toMatchObject(createTaskFields());
  });

  it('stamps a completion', async () => {
    const {id} = await user.createTask();

    expect(await user.editTask(id, {isDone: true})).toMatchObject({
      isDone: true,
      doneAt: expect.any(Number),
    });
  });

  it('clears the completion time when a task is reopened', async () => {
    const {id} = await user.createTask();
    await user.editTask(id, {isDone: true});

    expect(await user.editTask(id, {isDone: false})).toMatchObject({isDone: false, doneAt: null});
  });

  it('advances a repeating task from its stored due date, not from the sent one', async () => {
    const {id} = await user.createTask({dueAt: DUE_AT, repeatAfterSeconds: DAY_SECONDS});

    expect(await user.editTask(id, {isDone: true, dueAt: DUE_AT + 5_000})).toMatchObject({
      isDone: false,
      doneAt: expect.any(Number),
      dueAt: DUE_AT + DAY_SECONDS * 1000,
    });
  });

  it('advances an overdue repeating task past the current time', async () => {
    const {id, createdAt} = await user.createTask({repeatAfterSeconds: DAY_SECONDS});
    const dayMs = DAY_SECONDS * 1000;
    await user.editTask(id, {dueAt: createdAt - 3.5 * dayMs});

    expect((await user.editTask(id, {isDone: true})).dueAt).toBe(createdAt + 0.5 * dayMs);
  });

  it('advances a monthly task by one month', async () => {
    const {id} = await user.createTask({dueAt: Date.parse('2090-01-10T09:00:00Z'), repeatMode: 1});

    expect((await user.editTask(id, {isDone: true})).dueAt).toBe(
      Date.parse('2090-02-10T09:00:00Z'),
    );
  });

  it('keeps the completion time of a repeating task when its due date is corrected', async () => {
    const {id} = await user.createTask({dueAt: DUE_AT, repeatAfterSeconds: DAY_SECONDS});
    const {doneAt} = await user.editTask(id, {isDone: true});

    expect(await user.editTask(id, {dueAt: DUE_AT})).toMatchObject({dueAt: DUE_AT, doneAt});
  });

  it('reports a deleted task as deleted', async () => {
    const {id} = await user.createTask();

    await user.client.deleteTask(id);

    expect(await lookUpTask(id)).toEqual({status: 'deleted'});
  });

  it('accepts a second delete', async () => {
    const {id} = await user.createTask();
    await user.client.deleteTask(id);

    await expect(user.client.deleteTask(id)).resolves.toMatchObject({data: null});
  });

  it('refuses an update of a deleted task', async () => {
    const {id} = await user.createTask();
    const {document} = await lookUpTask(id);
    await user.client.deleteTask(id);

    await expect(user.client.updateTask(document, {})).rejects.toMatchObject({
      kind: 'taskNotFound',
    });
  });

  it('reports the task of a deleted project as deleted', async () => {
    const project = await user.callApi('PUT', '/projects', {title: 'Garden'});
    const {id} = await user.createTask({}, project.id);

    await user.callApi('DELETE', `/projects/${project.id}`);

    expect(await lookUpTask(id)).toEqual({status: 'deleted'});
  });

  it('refuses a new task in a deleted project', async () => {
    const project = await user.callApi('PUT', '/projects', {title: 'Garden'});
    await user.callApi('DELETE', `/projects/${project.id}`);

    await expect(user.createTask({}, project.id)).rejects.toMatchObject({kind: 'projectNotFound'});
  });

  it("reports another user's task as forbidden", async () => {
    const owner = await registerUser();
    const {id} = await owner.createTask();

    expect(await lookUpTask(id)).toEqual({status: 'forbidden'});
  });

  it('refuses an update in a read-only project', async () => {
    const owner = await registerUser();
    await owner.shareProject(owner.projectId, user.login.username, 0);
    const {id} = await owner.createTask();

    await expect(user.editTask(id, {title: 'B'})).rejects.toMatchObject({kind: 'forbidden'});
  });

  it('reads a task of an archived project but refuses its update', async () => {
    const project = await user.callApi('PUT', '/projects', {title: 'Garden'});
    const {id} = await user.createTask({}, project.id);
    await user.callApi('POST', `/projects/${project.id}`, {title: 'Garden', is_archived: true});

    await expect(user.editTask(id, {title: 'B'})).rejects.toMatchObject({kind: 'projectArchived'});
  });
});
