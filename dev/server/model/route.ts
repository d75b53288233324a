import type {AccountStore, User} from './accountStore';
import type {ProjectStore} from './projectStore';
import type {ServerEnvironment} from './serverEnvironment';
import type {TaskStore} from './taskStore';

export interface ServerState {
  environment: ServerEnvironment;
  accounts: AccountStore;
  projects: ProjectStore;
  tasks: TaskStore;
}

export interface ModelRequest {
  method: string;
  /** From the server's root, such as `/api/v1/info`. */
  path: string;
  query: Record<string, string>;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  body: unknown;
}

export interface ModelResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export interface RouteContext extends ServerState {
  request: ModelRequest;
  /** The first numeric segment of the path. */
  id: number;
  /** Returns the caller, or throws 401. An API token needs `permission`, as `group.action`. */
  authenticate: (permission?: string) => User;
}

export interface RouteResult {
  status?: number;
  headers?: Record<string, string>;
  json: unknown;
}

/** Handlers by method and path below the API root, such as `GET /tasks/:id`. */
export type Routes = Record<string, (context: RouteContext) => RouteResult>;

export const DELETED_RESULT: RouteResult = {json: {message: 'Successfully deleted.'}};

export function createRouteNotFoundResult(): RouteResult {
  return {status: 404, json: {message: 'Not Found'}};
}

/** Caps `per_page` silently. `extraItems` are appended to every page, even past the last one. */
export function paginateItems(
  {environment, request}: RouteContext,
  items: unknown[],
  extraItems: unknown[] = [],
): RouteResult {
  const {maxItemsPerPage} = environment;
  const pageSize = Math.min(Number(request.query.per_page ?? maxItemsPerPage), maxItemsPerPage);
  const startIndex = (Number(request.query.page ?? 1) - 1) * pageSize;
  const page = [...items.slice(startIndex, startIndex + pageSize), ...extraItems];
  const pageCount = startIndex >= items.length ? 0 : Math.ceil(items.length / pageSize);
  return {
    headers: {
      'x-pagination-total-pages': String(pageCount),
      'x-pagination-result-count': String(page.length),
    },
    json: page,
  };
}
