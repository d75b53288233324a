import {SignInError, type TokenPermission} from '../signInError';
import {isTaskServerError} from '../taskServerError';
import {addBearerToken, type ApiRequest, type ApiRequestSender} from './apiRequest';
import {getTaskListPath, isVersionBefore} from './serverVersion';

const API_TOKEN_PATTERN = /^tk_\w+$/;

type PermissionProbe = TokenPermission & {request: ApiRequest};

/** No task or project has id 0, so no probe changes anything. */
function listPermissionProbes(version: string): PermissionProbe[] {
  const query = {per_page: 1};
  const taskListPath = getTaskListPath(version);
  const probes: PermissionProbe[] = [
    {group: 'projects', action: 'read_all', request: {method: 'GET', path: '/projects', query}},
    {group: 'tasks', action: 'read_all', request: {method: 'GET', path: taskListPath, query}},
    {group: 'tasks', action: 'read_one', request: {method: 'GET', path: '/tasks/0'}},
    {
      group: 'tasks',
      action: 'create',
      request: {method: 'PUT', path: '/projects/0/tasks', body: {}},
    },
    {group: 'tasks', action: 'update', request: {method: 'POST', path: '/tasks/0', body: {}}},
    {group: 'tasks', action: 'delete', request: {method: 'DELETE', path: '/tasks/0'}},
  ];
  if (!isVersionBefore(version, 1, 0)) return probes;
  return [
    {group: 'projects', action: 'read_one', request: {method: 'GET', path: '/projects/0'}},
    ...probes,
  ];
}

/**
 * The server answers an unknown token and a missing permission with the same 401, so each
 * permission is tried. A token that is refused everywhere counts as invalid.
 */
export async function verifyApiToken(
  sendRequest: ApiRequestSender,
  version: string,
  token: string,
): Promise<void> {
  if (!API_TOKEN_PATTERN.test(token)) throw new SignInError('invalidToken');

  const probes = listPermissionProbes(version);
  const missingPermissions: TokenPermission[] = [];
  for (const {request, ...permission} of probes) {
    if (!(await isAuthorized(sendRequest, addBearerToken(request, token)))) {
      missingPermissions.push(permission);
    }
  }
  if (missingPermissions.length === probes.length) throw new SignInError('invalidToken');
  if (missingPermissions.length > 0)
    throw new SignInError('missingPermissions', missingPermissions);
}

async function isAuthorized(sendRequest: ApiRequestSender, request: ApiRequest): Promise<boolean> {
  try {
    await sendRequest(request);
    return true;
  } catch (error) {
    if (isTaskServerError(error, 'unauthorized')) return false;
    if (isTaskServerError(error, 'taskNotFound', 'projectNotFound', 'forbidden', 'rejected')) {
      return true;
    }
    throw error;
  }
}
