/** The task fields that the app owns. Times are epoch milliseconds, in whole seconds. */
export interface RemoteTaskFields {
  title: string;
  /** HTML. */
  description: string;
  isDone: boolean;
  dueAt: number | null;
  repeatAfterSeconds: number;
  /** 0: by interval from the due date. 1: monthly. 2: by interval from the completion. */
  repeatMode: number;
}

export interface RemoteTask extends RemoteTaskFields {
  id: number;
  projectId: number;
  doneAt: number | null;
  createdAt: number;
  updatedAt: number;
}

/** The server's complete JSON object for a task. An update sends it back. */
export type RemoteTaskDocument = Readonly<Record<string, unknown>>;

export type RemoteTaskLookup =
  | {status: 'found'; task: RemoteTask; document: RemoteTaskDocument}
  | {status: 'deleted'}
  | {status: 'forbidden'};

export interface RemoteProject {
  id: number;
  title: string;
  isArchived: boolean;
  isReadOnly: boolean;
}

export interface RemoteTaskQuery {
  /** Exclusive lower bound. 0 starts at the first task. */
  afterId: number;
  /** Inclusive upper bound. */
  maxId?: number;
  /** Inclusive, in server time. */
  updatedSince?: number;
}

interface RemoteTaskPage {
  /** In ascending id order. Can be empty before the last page. */
  tasks: RemoteTask[];
  /** The `afterId` of the next page, or null on the last page. */
  nextAfterId: number | null;
}

interface RemoteTaskSummary {
  taskCount: number;
  /** 0 when `taskCount` is 0. */
  highestId: number;
}

export interface TaskServerResponse<Data> {
  data: Data;
  /** The response's `Date` header, in epoch milliseconds. */
  serverTimestamp: number;
}

/**
 * Every method rejects with a TaskServerError. Lists and counts cover the done and open tasks of
 * every readable project that is not archived, and favorite tasks of archived projects.
 */
export interface TaskServerClient {
  /** Returns every readable project, archived ones included. */
  listProjects(): Promise<TaskServerResponse<RemoteProject[]>>;
  listTasks(query: RemoteTaskQuery): Promise<TaskServerResponse<RemoteTaskPage>>;
  /** Counts the tasks whose id is at most `maxId`, or all tasks, in one request. */
  getTaskSummary(maxId?: number): Promise<TaskServerResponse<RemoteTaskSummary>>;
  getTask(taskId: number): Promise<TaskServerResponse<RemoteTaskLookup>>;
  createTask(projectId: number, fields: RemoteTaskFields): Promise<TaskServerResponse<RemoteTask>>;
  /**
   * Replaces the task with `document` plus `changes`, so that the fields outside `changes`
   * survive. `document` comes from a `getTask` call made just before.
   */
  updateTask(
    document: RemoteTaskDocument,
    changes: Partial<RemoteTaskFields>,
  ): Promise<TaskServerResponse<RemoteTask>>;
  /** Also succeeds when the server confirms that the task does not exist. */
  deleteTask(taskId: number): Promise<TaskServerResponse<null>>;
}
