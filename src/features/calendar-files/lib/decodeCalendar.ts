import {
  reportProgress,
  TransferRefusalError,
  type TransferOptions,
} from '../../../entities/data-transfer';
import {logError, splitIntoChunks} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {getToday} from '../../../shared/time';
import type {CalendarIssueKind} from '../model/calendarIssue';
import {parseTodo, type CalendarComponent} from './calendarComponent';
import {splitCalendarFile} from './calendarText';
import {createCalendarZones} from './calendarTime';
import type {CalendarContext} from './decodeContext';
import {readTitle} from './decodeText';
import {decodeTodoGroup, getTodoStatus, type DecodedTodo} from './decodeTodo';
import {groupTodos, type TodoGroup} from './groupTodos';

const CHUNK_SIZE = 250;

export interface DecodedCalendar {
  todos: DecodedTodo[];
  skippedItems: {kind: CalendarIssueKind; title: string}[];
}

/** Lets the screen draw, and receive a press on Cancel, between chunks. */
async function forEachInChunks<Item>(
  items: Item[],
  processItem: (item: Item) => void,
  onProgress: (fraction: number) => void,
): Promise<void> {
  for (const [chunkIndex, chunk] of splitIntoChunks(items, CHUNK_SIZE).entries()) {
    if (chunkIndex > 0) await new Promise<void>(resolve => setTimeout(resolve, 0));
    onProgress((chunkIndex * CHUNK_SIZE) / items.length);
    chunk.forEach(processItem);
  }
}

/** Reads the summary alone, so that it also names a block that fails to parse. */
function readBlockTitle(block: string): string {
  const [summaryLine = ''] = /^SUMMARY[;:].*$/im.exec(block) ?? [];
  const component = parseTodo(`BEGIN:VTODO\n${summaryLine}\nEND:VTODO`);
  return component ? readTitle(component) : strings.calendar.untitled;
}

/** `byteString` holds one character for each byte of the file. */
export async function decodeCalendar(
  byteString: string,
  {now, timeZone, settings}: Pick<CalendarContext, 'now' | 'timeZone' | 'settings'>,
  options: TransferOptions = {},
): Promise<DecodedCalendar> {
  const blocks = splitCalendarFile(byteString);
  if (blocks.todos.length === 0) {
    throw new TransferRefusalError({reason: 'noTodos', eventCount: blocks.events.length});
  }
  const zones = createCalendarZones(blocks.timeZones, timeZone);
  const context = {now, timeZone, settings, zones, today: getToday({now, timeZone})};
  const components: CalendarComponent[] = [];
  const todos: DecodedTodo[] = [];
  const skippedItems: DecodedCalendar['skippedItems'] = blocks.events.map(block => ({
    kind: 'event',
    title: readBlockTitle(block),
  }));

  function parseBlock(block: string): void {
    const component = parseTodo(block);
    if (component) components.push(component);
    else skippedItems.push({kind: 'unreadable', title: readBlockTitle(block)});
  }

  function decodeGroup(group: TodoGroup): void {
    const title = readTitle(group.todo);
    try {
      const isCancelled = getTodoStatus(group.todo) === 'cancelled';
      const decodedTodos = isCancelled ? [] : decodeTodoGroup(group, context);
      if (decodedTodos.length === 0) skippedItems.push({kind: 'cancelled', title});
      todos.push(...decodedTodos);
    } catch (error) {
      // ical.js throws on some malformed rules and zone definitions only when it evaluates them.
      logError(`Decoding to-do id=${group.reminderId}`, error);
      skippedItems.push({kind: 'unreadable', title});
    }
  }

  await forEachInChunks(blocks.todos, parseBlock, fraction =>
    reportProgress(options, 'readingFile', fraction),
  );
  await forEachInChunks(groupTodos(components), decodeGroup, fraction =>
    reportProgress(options, 'checkingFile', fraction),
  );
  return {todos, skippedItems};
}
