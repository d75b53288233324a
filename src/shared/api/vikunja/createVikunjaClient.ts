import type {HttpResponse, HttpTransport} from '../httpTransport';
import type {
  RemoteTask,
  RemoteTaskLookup,
  TaskServerClient,
  TaskServerResponse,
} from '../taskServerClient';
import {isTaskServerError, TaskServerError} from '../taskServerError';
import {createApiRequestSender, parseBody, parseIntegerHeader} from './apiRequest';
import {listProjects} from './listProjects';
import {PAGE_COUNT_HEADER, REQUESTED_PAGE_SIZE} from './pagination';
import {
  formatServerTime,
  messageSchema,
  serializeTaskFields,
  serverInfoSchema,
  taskDocumentSchema,
  taskSchema,
} from './schemas';
import {getTaskListPath, isVersionBefore} from './serverVersion';
import {createSessionSender, type SessionOptions} from './session';

const MAX_UTC_OFFSET_MS = 14 * 3_600_000;
const taskListSchema = taskSchema.array().nullable();

interface VikunjaClientOptions extends SessionOptions {
  transport: HttpTransport;
  baseUrl: string;
  username: string | null;
  serverVersion: string;
  saveServerVersion: (serverVersion: string) => Promise<void>;
}

export function createVikunjaClient(options: VikunjaClientOptions): TaskServerClient {
  const sendPublicRequest = createApiRequestSender(options.transport, options.baseUrl);
  const sendRequest = createSessionSender(sendPublicRequest, options);
  let serverVersion = options.serverVersion;

  async function updateServerVersion(): Promise<void> {
    const response = await sendPublicRequest({method: 'GET', path: '/info'});
    serverVersion = parseBody(response, serverInfoSchema).version;
    await options.saveServerVersion(serverVersion);
  }

  async function requestTaskList(query: Record<string, string | number>): Promise<HttpResponse> {
    const path = getTaskListPath(serverVersion);
    try {
      return await sendRequest({method: 'GET', path, query});
    } catch (error) {
      // Version 1.0 moved the list, so a refusal of the old path can mean an upgrade.
      const isRefusal = isTaskServerError(error, 'rejected', 'unauthorized', 'invalidResponse');
      if (!isRefusal || !isVersionBefore(options.serverVersion, 1, 0)) throw error;
      await updateServerVersion();
      if (getTaskListPath(serverVersion) === path) throw error;
      return requestTaskList(query);
    }
  }

  async function queryTasks(conditions: string[], order: 'asc' | 'desc', pageSize: number) {
    const response = await requestTaskList({
      filter: conditions.join(' && '),
      filter_timezone: 'UTC',
      sort_by: 'id',
      order_by: order,
      per_page: pageSize,
    });
    return {
      tasks: parseBody(response, taskListSchema) ?? [],
      pageCount: parseIntegerHeader(response, PAGE_COUNT_HEADER),
      serverTimestamp: response.serverTimestamp,
    };
  }

  function formatUpdatedCondition(updatedSince: number): string {
    // Before 2.4, the server shifts the boundary by its own UTC offset.
    const marginMs = isVersionBefore(serverVersion, 2, 4) ? MAX_UTC_OFFSET_MS : 0;
    // On SQLite the server compares times as text, and `>=` misses an equal time.
    return `updated > '${formatServerTime(updatedSince - marginMs - 1000)}'`;
  }

  return {
    listProjects: () => listProjects(sendRequest, options.username),

    async listTasks({afterId, maxId, updatedSince}) {
      const conditions = formatIdConditions(afterId, maxId);
      if (updatedSince !== undefined) conditions.push(formatUpdatedCondition(updatedSince));
      const page = await queryTasks(conditions, 'asc', REQUESTED_PAGE_SIZE);
      // A cache that ignores the query would repeat one page forever.
      if (page.tasks.some(task => task.id <= afterId)) throw new TaskServerError('invalidResponse');
      return {
        data: {
          tasks: page.tasks.filter(task => task.updatedAt >= (updatedSince ?? -Infinity)),
          nextAfterId: page.pageCount > 1 ? (page.tasks.at(-1)?.id ?? null) : null,
        },
        serverTimestamp: page.serverTimestamp,
      };
    },

    async getTaskSummary(maxId) {
      // With one task a page, the page count is the task count.
      const page = await queryTasks(formatIdConditions(0, maxId), 'desc', 1);
      return {
        data: {taskCount: page.pageCount, highestId: page.tasks[0]?.id ?? 0},
        serverTimestamp: page.serverTimestamp,
      };
    },

    async getTask(taskId): Promise<TaskServerResponse<RemoteTaskLookup>> {
      try {
        const response = await sendRequest({method: 'GET', path: `/tasks/${taskId}`});
        const task = parseBody(response, taskSchema);
        const document = parseBody(response, taskDocumentSchema);
        return {data: {status: 'found', task, document}, serverTimestamp: response.serverTimestamp};
      } catch (error) {
        if (isConfirmedDeletion(error)) return recoverFromFailure(error, {status: 'deleted'});
        if (!isTaskServerError(error, 'forbidden')) throw error;
        return recoverFromFailure(error, {status: 'forbidden'});
      }
    },

    async createTask(projectId, fields) {
      const path = `/projects/${projectId}/tasks`;
      return parseTask(await sendRequest({method: 'PUT', path, body: serializeTaskFields(fields)}));
    },

    async updateTask(document, changes) {
      const path = `/tasks/${Number(document.id)}`;
      const body = {...document, ...serializeTaskFields(changes)};
      return parseTask(await sendRequest({method: 'POST', path, body}));
    },

    async deleteTask(taskId) {
      try {
        const response = await sendRequest({method: 'DELETE', path: `/tasks/${taskId}`});
        // A captive portal also answers 200, so only the server's JSON confirms the deletion.
        parseBody(response, messageSchema);
        return {data: null, serverTimestamp: response.serverTimestamp};
      } catch (error) {
        if (!isConfirmedDeletion(error)) throw error;
        return recoverFromFailure(error, null);
      }
    },
  };
}

function formatIdConditions(afterId: number, maxId: number | undefined): string[] {
  return maxId === undefined ? [`id > ${afterId}`] : [`id > ${afterId}`, `id <= ${maxId}`];
}

function parseTask(response: HttpResponse): TaskServerResponse<RemoteTask> {
  return {data: parseBody(response, taskSchema), serverTimestamp: response.serverTimestamp};
}

function isConfirmedDeletion(error: unknown): error is TaskServerError {
  return isTaskServerError(error, 'taskNotFound', 'projectNotFound');
}

function recoverFromFailure<Data>(error: TaskServerError, data: Data): TaskServerResponse<Data> {
  const {serverTimestamp} = error.details;
  if (serverTimestamp === undefined) throw error;
  return {data, serverTimestamp};
}
