import {createFakeTaskServer} from '../../../../test/fakes/createFakeTaskServer';

function setUpClient(options = {}) {
  const server = createFakeTaskServer(options);
  return {server, client: server.createClient(), task: server.web.createTask({title: 'Pack'})};
}

const createJsonResponse = (status, json, headers = {}) => ({
  status,
  headers,
  body: JSON.stringify(json),
});

describe('failures', () => {
  it.each([
    ['serverError', 'serverError'],
    ['unauthorized', 'unauthorized'],
    ['rejected', 'rejected'],
    ['htmlPage', 'invalidResponse'],
    ['truncatedBody', 'invalidResponse'],
    ['proxyNotFound', 'invalidResponse'],
    [createJsonResponse(404, {message: 'no Route matched'}), 'invalidResponse'],
    [{status: 403, headers: {}, body: '<h1>Access denied</h1>'}, 'invalidResponse'],
    [createJsonResponse(200, {id: 1}), 'invalidResponse'],
  ])('rejects a read that gets %j as %s', async (fault, kind) => {
    const {server, client, task} = setUpClient();
    server.failNextRequest(fault);

    await expect(client.getTask(task.id)).rejects.toMatchObject({kind});
  });

  it.each(['htmlPage', 'proxyNotFound'])('does not take %s for a completed delete', async fault => {
    const {server, client, task} = setUpClient();
    server.failNextRequest(fault);

    await expect(client.deleteTask(task.id)).rejects.toMatchObject({kind: 'invalidResponse'});
  });

  it('does not take a list without pagination headers for an empty account', async () => {
    const {server, client} = setUpClient();
    server.failNextRequest(createJsonResponse(200, []));

    await expect(client.getTaskSummary()).rejects.toMatchObject({kind: 'invalidResponse'});
  });

  it.each([4040, 3018])('reports a task in the trash (code %d) as deleted', async code => {
    const {server, client, task} = setUpClient();
    server.failNextRequest(createJsonResponse(404, {code, message: 'In the trash.'}));

    expect((await client.getTask(task.id)).data).toEqual({status: 'deleted'});
  });

  it.each([
    [{'retry-after': '30'}, 30_000],
    [{'retry-after': 'Mon, 11 Jan 2027 09:02:00 GMT'}, 120_000],
    [{'x-ratelimit-reset': String(Date.parse('2027-01-11T09:00:45Z') / 1000)}, 45_000],
    [{}, 60_000],
  ])('reads the delay of a 429 from %j', async (headers, retryAfterMs) => {
    const {server, client} = setUpClient();
    server.failNextRequest(createJsonResponse(429, {}, headers));

    await expect(client.getTaskSummary()).rejects.toMatchObject({
      kind: 'rateLimited',
      details: {retryAfterMs},
    });
  });
});

describe('responses', () => {
  it('sends an unknown field back in an update', async () => {
    const {server, client, task} = setUpClient();
    server.failNextRequest(createJsonResponse(200, {...task, estimate: {hours: 2}}));

    await client.updateTask((await client.getTask(task.id)).data.document, {title: 'Unpack'});

    expect(server.requests.at(-1).body).toEqual({...task, title: 'Unpack', estimate: {hours: 2}});
  });

  it.each([
    ['2027-01-11T18:00:00.987654321+09:00', Date.parse('2027-01-11T09:00:00Z')],
    ['0001-01-01T00:00:00Z', null],
    ['0000-12-31T19:03:58-04:56', null],
  ])('reads the due date %s', async (dueDate, dueAt) => {
    const {server, client, task} = setUpClient();
    server.failNextRequest(createJsonResponse(200, {...task, due_date: dueDate}));

    expect((await client.getTask(task.id)).data.task.dueAt).toBe(dueAt);
  });

  it('lists a recent change of a server before 2.4 that is east of UTC', async () => {
    const {server, client} = setUpClient({version: 'v2.3.0', utcOffsetMinutes: 14 * 60});

    const {data} = await client.listTasks({afterId: 0, updatedSince: server.clock.getTimestamp()});

    expect(data.tasks).toHaveLength(1);
  });

  it('keeps listing after the server is upgraded from 0.24', async () => {
    const {server, client} = setUpClient({version: 'v0.24.6'});

    server.setVersion('v2.4.0');

    expect((await client.listTasks({afterId: 0})).data.tasks).toHaveLength(1);
  });
});

it('rejects a page that a cache repeats for a later afterId', async () => {
  const {server, client, task} = setUpClient();
  server.failNextRequest(createJsonResponse(200, [task], {'x-pagination-total-pages': '2'}));

  await expect(client.listTasks({afterId: task.id})).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});
