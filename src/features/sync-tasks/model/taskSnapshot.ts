import type {Reminder} from '../../../entities/reminder';
import type {RemoteTask} from '../../../shared/api';
import {DAY_MS, toLocalDateTime} from '../../../shared/time';
import {findCorrectedDueAt} from '../lib/correctDueDate';

/** A server task with what is needed to read it the same way again. Backups contain it as JSON. */
export interface TaskSnapshot {
  task: RemoteTask;
  /** The zone that a due date without a repeat link is read in. */
  timeZone: string;
  /** Replaces `task.dueAt` after a completion that the server advanced off the link's rule. */
  correctedDueAt: number | null;
}

/** A repeat keeps its wall-clock time during travel, so its zone stays until the time is changed. */
function chooseTimeZone({dueAt}: RemoteTask, previous: TaskSnapshot | null, timeZone: string) {
  const previousDueAt = previous?.task.dueAt ?? null;
  if (previous === null || previous.timeZone === timeZone) return timeZone;
  if (dueAt === null || previousDueAt === null) return timeZone;
  const getTime = (timestamp: number) => toLocalDateTime(timestamp, previous.timeZone).time;
  const isSameTime =
    (dueAt - previousDueAt) % DAY_MS === 0 || getTime(dueAt) === getTime(previousDueAt);
  return isSameTime ? previous.timeZone : timeZone;
}

export function buildTaskSnapshot(
  task: RemoteTask,
  previous: TaskSnapshot | null,
  timeZone: string,
): TaskSnapshot {
  return {
    task,
    timeZone: chooseTimeZone(task, previous, timeZone),
    correctedDueAt: findCorrectedDueAt(task, previous),
  };
}

export function parseBaseSnapshot({baseSnapshot}: Reminder): TaskSnapshot | null {
  return baseSnapshot === null ? null : (JSON.parse(baseSnapshot) as TaskSnapshot);
}

/** Returns the reminder fields that link it to `snapshot`. They always commit together. */
export function getLinkFields(snapshot: TaskSnapshot) {
  const {id, projectId, createdAt, updatedAt} = snapshot.task;
  return {
    remoteId: id,
    projectId,
    remoteCreatedAt: createdAt,
    remoteUpdatedAt: updatedAt,
    baseSnapshot: JSON.stringify(snapshot),
  };
}

export function isSameTask({remoteId, remoteCreatedAt}: Reminder, task: RemoteTask): boolean {
  return remoteId === task.id && remoteCreatedAt === task.createdAt;
}
