/** @jest-environment node */
import {discoverServer, endSession} from '../../src/shared/api';
import {systemClock} from '../../src/shared/platform';
import {createAccountClient, describeContract, transport} from './contractServer';

const PROJECT_PERMISSIONS = ['read_all', 'read_one'];
const TASK_PERMISSIONS = ['read_all', 'read_one', 'create', 'update', 'delete'];

describeContract('authentication', registerUser => {
  let user;
  beforeEach(async () => {
    user = await registerUser();
  });

  it('reports the user and the default project after a password login', () => {
    expect(user.account.username).toBe(user.login.username);
    expect(user.account.writableProjects).toMatchObject([{title: 'Inbox'}]);
  });

  it('refuses a wrong password', async () => {
    await expect(user.signIn({...user.login, password: 'wrong-password'})).rejects.toMatchObject({
      reason: 'wrongCredentials',
    });
  });

  it('does not take a page of the web app for a task server', async () => {
    await expect(discoverServer(transport, `${user.account.baseUrl}/other`)).rejects.toMatchObject({
      reason: 'notTaskServer',
    });
  });

  it('extends a login twice in a row with the credentials that it saved', async () => {
    let {credentials} = user.account;
    const saveCredentials = jest.fn(async newCredentials => (credentials = newCredentials));

    for (let count = 0; count < 2; count++) {
      // A refresh follows a refused token. Servers before 2.0 renew a token that is still valid.
      const staleFields = credentials.refreshToken ? {accessToken: 'expired'} : {renewAt: 0};
      const overrides = {credentials: {...credentials, ...staleFields}, saveCredentials};
      await createAccountClient(user.account, overrides).getTaskSummary();
    }

    expect(saveCredentials).toHaveBeenCalledTimes(2);
  });

  it('reports an unknown session as unauthorized', async () => {
    const credentials = {
      ...user.account.credentials,
      accessToken: 'unknown',
      refreshToken: user.account.credentials.refreshToken && 'unknown',
    };

    await expect(
      createAccountClient(user.account, {credentials}).getTaskSummary(),
    ).rejects.toMatchObject({kind: 'unauthorized'});
  });

  it('refuses to refresh a session that was ended', async () => {
    await endSession({...user.account, transport, clock: systemClock});
    const credentials = {...user.account.credentials, accessToken: 'expired'};

    await expect(
      createAccountClient(user.account, {credentials}).getTaskSummary(),
    ).rejects.toMatchObject({kind: 'unauthorized'});
  });

  it('edits a task with an API token that has the documented permissions', async () => {
    const token = await user.createApiToken({
      projects: PROJECT_PERMISSIONS,
      tasks: TASK_PERMISSIONS,
    });
    const {id} = await user.createTask();
    const client = createAccountClient(await user.signIn({authKind: 'token', token}));

    await client.updateTask((await client.getTask(id)).data.document, {title: 'Renamed'});

    expect((await client.listTasks({afterId: 0})).data.tasks).toMatchObject([{title: 'Renamed'}]);
  });

  it.each(TASK_PERMISSIONS)('reports that an API token lacks tasks.%s', async action => {
    const token = await user.createApiToken({
      projects: PROJECT_PERMISSIONS,
      tasks: TASK_PERMISSIONS.filter(grantedAction => grantedAction !== action),
    });

    await expect(user.signIn({authKind: 'token', token})).rejects.toMatchObject({
      reason: 'missingPermissions',
      missingPermissions: [{group: 'tasks', action}],
    });
  });

  it('refuses an unknown API token', async () => {
    const token = `tk_${'0'.repeat(40)}`;

    await expect(user.signIn({authKind: 'token', token})).rejects.toMatchObject({
      reason: 'invalidToken',
    });
  });
});
