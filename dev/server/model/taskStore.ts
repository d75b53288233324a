import {ApiError} from './apiError';
import {getNextOccurrenceFields, isRepeatingTask} from './repeatTask';
import {NULL_DATE, parseTime, type ServerEnvironment} from './serverEnvironment';
import {REPLACED_FIELD_DEFAULTS, type TaskDocument} from './taskDocument';

export type TaskStore = ReturnType<typeof createTaskStore>;

/** Stored documents are never mutated: each write replaces one. The router checks permissions. */
export function createTaskStore(environment: ServerEnvironment) {
  const tasks = new Map<number, TaskDocument>();
  let highestId = 0;

  const formatNow = () => environment.formatApiTime(environment.getTimestamp());
  const normalizeTime = (text: string | undefined) => environment.formatApiTime(parseTime(text));

  function readReplacedFields(body: Partial<TaskDocument>) {
    const entries = Object.entries(REPLACED_FIELD_DEFAULTS).map(([name, defaultValue]) => [
      name,
      body[name as keyof TaskDocument] ?? defaultValue,
    ]);
    return {
      ...(Object.fromEntries(entries) as Pick<TaskDocument, keyof typeof REPLACED_FIELD_DEFAULTS>),
      due_date: normalizeTime(body.due_date),
    };
  }

  function getTask(taskId: number): TaskDocument {
    const task = tasks.get(taskId);
    if (!task) throw new ApiError(404, 4002, 'This task does not exist.');
    return task;
  }

  return {
    getTask,

    /** In ascending id order. */
    listTasks: () => [...tasks.values()],

    createTask(projectId: number, body: Partial<TaskDocument>): TaskDocument {
      if (!body.title) throw new ApiError(400, 4001, 'The task title cannot be empty.');
      const task = {
        id: ++highestId,
        project_id: projectId,
        title: body.title,
        ...readReplacedFields(body),
        done_at: normalizeTime(body.done_at),
        labels: body.labels ?? null,
        created: formatNow(),
        updated: formatNow(),
      };
      tasks.set(task.id, task);
      return task;
    },

    replaceTask(taskId: number, body: Partial<TaskDocument>): TaskDocument {
      const storedTask = getTask(taskId);
      const task = {
        ...storedTask,
        ...readReplacedFields(body),
        title: body.title || storedTask.title,
        project_id: body.project_id || storedTask.project_id,
        updated: formatNow(),
      };
      if (task.done !== storedTask.done) task.done_at = task.done ? formatNow() : NULL_DATE;
      else if (environment.isBefore('1.0')) task.done_at = normalizeTime(body.done_at);
      if (task.done && !storedTask.done && isRepeatingTask(storedTask)) {
        Object.assign(task, getNextOccurrenceFields(environment, storedTask, task));
      }
      tasks.set(taskId, task);
      return task;
    },

    deleteTask(taskId: number): void {
      tasks.delete(getTask(taskId).id);
    },

    deleteProjectTasks(projectId: number): void {
      tasks.forEach(task => task.project_id === projectId && tasks.delete(task.id));
    },
  };
}
