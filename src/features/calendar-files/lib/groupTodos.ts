import {v5 as createNameBasedUuid, validate as isUuid} from 'uuid';
import {findProperty, getText, type CalendarComponent} from './calendarComponent';

/** Changing it would make an earlier import's to-dos look new. */
const ID_NAMESPACE = '6f1d0c52-8a47-4b1e-9d53-2f6b7c0e41a9';

const CONTENT_PROPERTIES = ['summary', 'description', 'due', 'dtstart'];

/** A to-do, with the to-dos that override single occurrences of it. */
export interface TodoGroup {
  reminderId: string;
  todo: CalendarComponent;
  overrides: CalendarComponent[];
}

/** Returns the same id for the same `key` on every phone. An exported UID maps to itself. */
export function deriveId(key: string): string {
  return isUuid(key) ? key.toLowerCase() : createNameBasedUuid(key, ID_NAMESPACE);
}

function getContentKey(todo: CalendarComponent): string {
  return CONTENT_PROPERTIES.map(name => getText(todo, name)).join('\n');
}

/** Gives each to-do an id that a second import of the file repeats, and drops exact copies. */
export function groupTodos(todos: CalendarComponent[]): TodoGroup[] {
  const groupsByKey = new Map<string, TodoGroup>();
  const countByContentKey = new Map<string, number>();

  function buildKey(todo: CalendarComponent): string {
    const uid = getText(todo, 'uid');
    const contentKey = getContentKey(todo);
    if (uid === '') {
      const count = (countByContentKey.get(contentKey) ?? 0) + 1;
      countByContentKey.set(contentKey, count);
      return `${contentKey}\n${count}`;
    }
    const firstTodo = groupsByKey.get(uid)?.todo;
    const isUidReused = firstTodo !== undefined && getContentKey(firstTodo) !== contentKey;
    return isUidReused ? `${uid}\n${contentKey}` : uid;
  }

  function addGroup(key: string, todo: CalendarComponent): void {
    if (!groupsByKey.has(key))
      groupsByKey.set(key, {reminderId: deriveId(key), todo, overrides: []});
  }

  const isOverride = (todo: CalendarComponent) => findProperty(todo, 'recurrence-id') !== undefined;
  for (const todo of todos.filter(candidate => !isOverride(candidate)))
    addGroup(buildKey(todo), todo);
  for (const override of todos.filter(isOverride)) {
    const uid = getText(override, 'uid');
    const group = groupsByKey.get(uid);
    if (group) group.overrides.push(override);
    else addGroup(`${uid}\n${getText(override, 'recurrence-id')}`, override);
  }
  return [...groupsByKey.values()];
}
