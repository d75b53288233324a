import {parseTime, type ServerEnvironment} from './serverEnvironment';
import type {TaskDocument} from './taskDocument';

const MONTHLY_MODE = 1;
const FROM_COMPLETION_MODE = 2;

export function isRepeatingTask(task: TaskDocument): boolean {
  return task.repeat_after > 0 || task.repeat_mode === MONTHLY_MODE;
}

/** Returns the fields that the server overrides when the repeating `storedTask` is marked done. */
export function getNextOccurrenceFields(
  environment: ServerEnvironment,
  storedTask: TaskDocument,
  sentTask: TaskDocument,
): Partial<TaskDocument> {
  const dueAt = parseTime(storedTask.due_date);
  return {
    done: false,
    due_date:
      dueAt === null
        ? sentTask.due_date
        : environment.formatApiTime(getNextDueAt(environment, storedTask, dueAt)),
    description: environment.isBefore('2.4')
      ? sentTask.description
      : sentTask.description.replaceAll('data-checked="true"', 'data-checked="false"'),
  };
}

function getNextDueAt(environment: ServerEnvironment, task: TaskDocument, dueAt: number): number {
  if (task.repeat_mode === MONTHLY_MODE) return addMonth(environment, dueAt);

  const now = environment.getTimestamp();
  const intervalMs = task.repeat_after * 1000;
  if (task.repeat_mode === FROM_COMPLETION_MODE) return now + intervalMs;
  return dueAt + Math.max(1, Math.floor((now - dueAt) / intervalMs) + 1) * intervalMs;
}

/** 31 January overflows to 3 March before 2.7.1, and is clamped to 28 February from then on. */
function addMonth(environment: ServerEnvironment, timestamp: number): number {
  const date = new Date(timestamp + environment.utcOffsetMs);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + 1);
  if (date.getUTCDate() !== dayOfMonth && !environment.isBefore('2.7.1')) date.setUTCDate(0);
  return date.getTime() - environment.utcOffsetMs;
}
