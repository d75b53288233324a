import {
  READ_ONLY_TEST_API_TOKEN,
  TEST_API_TOKEN,
  TEST_LOGIN,
  TWO_FACTOR_TEST_LOGIN,
} from '../testLogins';
import {accountRoutes, registerUser} from './accountRoutes';
import {createAccountStore} from './accountStore';
import {ApiError} from './apiError';
import {projectRoutes} from './projectRoutes';
import {createProjectStore} from './projectStore';
import {
  createRouteNotFoundResult,
  type ModelRequest,
  type ModelResponse,
  type RouteResult,
  type ServerState,
} from './route';
import {createServerEnvironment, type ServerModelOptions} from './serverEnvironment';
import {taskRoutes} from './taskRoutes';
import {createTaskStore} from './taskStore';
import {createWebUser} from './webUser';

const API_ROOT = '/api/v1';
const ID_SEGMENT_PATTERN = /\/(\d+)/;
const routes = {...accountRoutes, ...projectRoutes, ...taskRoutes};

/** The answer to every path outside the API. */
export const WEB_APP_RESPONSE: ModelResponse = {
  status: 200,
  headers: {'content-type': 'text/html'},
  body: '<!doctype html><title>Stand-in task server</title><p>The API is under /api/v1.</p>',
};

export type ServerModel = ReturnType<typeof createServerModel>;

/** An in-memory imitation of the parts of Vikunja's API that the app and its tests use. */
export function createServerModel(options: ServerModelOptions = {}) {
  const environment = createServerEnvironment(options);
  const state: ServerState = {
    environment,
    accounts: createAccountStore(environment),
    projects: createProjectStore(),
    tasks: createTaskStore(environment),
  };

  const user = registerUser(state, TEST_LOGIN);
  registerUser(state, TWO_FACTOR_TEST_LOGIN);
  const readActions = ['read_all', 'read_one'];
  const readPermissions = {projects: readActions, tasks: readActions};
  const allActions = [...readActions, 'create', 'update', 'delete'];
  state.accounts.addApiToken(user, readPermissions, READ_ONLY_TEST_API_TOKEN);
  state.accounts.addApiToken(user, {...readPermissions, tasks: allActions}, TEST_API_TOKEN);

  return {
    environment,
    defaultProjectId: user.defaultProjectId,
    web: createWebUser(state, user),

    handleRequest(request: ModelRequest): ModelResponse {
      if (!request.path.startsWith(`${API_ROOT}/`)) return WEB_APP_RESPONSE;
      const {status = 200, headers, json} = routeRequest(state, request);
      return {
        status,
        headers: {'content-type': 'application/json', ...headers},
        body: JSON.stringify(json),
      };
    },
  };
}

function routeRequest(state: ServerState, request: ModelRequest): RouteResult {
  const path = request.path.slice(API_ROOT.length);
  const handleRoute = routes[`${request.method} ${path.replace(ID_SEGMENT_PATTERN, '/:id')}`];
  if (!handleRoute) return createRouteNotFoundResult();

  const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
  try {
    return handleRoute({
      ...state,
      request,
      id: Number(ID_SEGMENT_PATTERN.exec(path)?.[1]),
      authenticate: permission => state.accounts.authenticate(token, permission ?? null),
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return {status: error.status, json: {code: error.code, message: error.message}};
  }
}
