import {isCompletedOnTime, type Completion} from '../../../entities/completion';
import {
  buildReminder,
  buildSchedule,
  computeDueAt,
  type Reminder,
} from '../../../entities/reminder';
import type {CalendarIssueKind, ReportIssue} from '../model/calendarIssue';
import {findProperty, getText, type CalendarComponent} from './calendarComponent';
import {readTime} from './calendarTime';
import {decodeAlarms} from './decodeAlarms';
import type {CalendarContext} from './decodeContext';
import {buildNotes, readTitle, reportExtraProperties} from './decodeText';
import {decodeOneOffTiming, decodeTiming, type OccurrenceOverrides} from './decodeTiming';
import {deriveId, type TodoGroup} from './groupTodos';
import {readDueTime} from './readDueTime';

export interface DecodedTodo {
  reminder: Reminder;
  completions: Completion[];
  issueKinds: Set<CalendarIssueKind>;
}

/** STATUS decides when it is present: some apps keep the other two on a reopened to-do. */
export function getTodoStatus(todo: CalendarComponent): 'open' | 'completed' | 'cancelled' {
  const status = getText(todo, 'status');
  if (status === 'CANCELLED') return 'cancelled';
  const isCompleted =
    status === ''
      ? getText(todo, 'completed') !== '' || getText(todo, 'percent-complete') === '100'
      : status === 'COMPLETED';
  return isCompleted ? 'completed' : 'open';
}

/** Returns the first valid property of `names`, and never a time in the future. */
function readPastTimestamp(todo: CalendarComponent, names: string[], context: CalendarContext) {
  const [value] = names.flatMap(name => readTime(findProperty(todo, name)) ?? []);
  return value ? Math.min(context.zones.toTimestamp(value), context.now) : context.now;
}

function decodeCompletion(todo: CalendarComponent, reminderId: string, context: CalendarContext) {
  const due = readDueTime(todo, {...context, reportIssue() {}});
  const phoneDue = due && context.zones.toPhoneTime(due);
  const times = {
    dueAt: phoneDue && computeDueAt(phoneDue.date, phoneDue.time, context.timeZone),
    completedAt: readPastTimestamp(todo, ['completed', 'last-modified', 'dtstamp'], context),
  };
  return {
    id: deriveId(`${reminderId}\ncompletion\n${getText(todo, 'recurrence-id')}`),
    reminderId,
    ...times,
    onTime: isCompletedOnTime(times, context.settings.onTimeGraceMinutes),
    reopenedAt: null,
  };
}

function getStartText(todo: CalendarComponent): string {
  return getText(todo, 'dtstart') || getText(todo, 'due');
}

/** Returns the time from the start to DUE, or 0 without DUE. */
function getWallClockSpanMs(todo: CalendarComponent): number {
  const parseAsUtc = (text: string) => Date.parse(text.replace(/(T[\d:]+)Z?$/, '$1Z'));
  return parseAsUtc(getText(todo, 'due')) - parseAsUtc(getStartText(todo)) || 0;
}

/** Thunderbird keeps an override for an occurrence that was only checked and unchecked again. */
function isChangedOccurrence(override: CalendarComponent, master: CalendarComponent): boolean {
  if (getTodoStatus(override) !== 'open') return false;
  return (
    getStartText(override) !== getText(override, 'recurrence-id') ||
    getWallClockSpanMs(override) !== getWallClockSpanMs(master) ||
    ['summary', 'description'].some(name => getText(override, name) !== getText(master, name))
  );
}

function classifyOverrides({todo, overrides}: TodoGroup): OccurrenceOverrides {
  const listRecurrenceIds = (isMatch: (override: CalendarComponent) => boolean) =>
    overrides
      .filter(isMatch)
      .flatMap(override => readTime(findProperty(override, 'recurrence-id')) ?? []);
  return {
    completed: listRecurrenceIds(override => getTodoStatus(override) === 'completed'),
    removed: listRecurrenceIds(
      override => getTodoStatus(override) === 'cancelled' || isChangedOccurrence(override, todo),
    ),
  };
}

/** Returns null for a repeat that has neither an open nor a completed occurrence. */
function decodeReminder(group: TodoGroup, calendarContext: CalendarContext): DecodedTodo | null {
  const {reminderId, todo, overrides} = group;
  const issueKinds = new Set<CalendarIssueKind>();
  const issueNotes = new Set<string>();
  const reportIssue: ReportIssue = (kind, note) => {
    issueKinds.add(kind);
    if (note !== undefined) issueNotes.add(note);
  };
  const context = {...calendarContext, reportIssue};

  const completedTodos = [todo, ...overrides].filter(item => getTodoStatus(item) === 'completed');
  const completions = completedTodos
    .map(item => decodeCompletion(item, reminderId, context))
    .sort((first, second) => first.completedAt - second.completedAt);
  const lastCompletion = completions.at(-1);

  reportExtraProperties(todo, reportIssue);
  const due = readDueTime(todo, context);
  const isOpen = getTodoStatus(todo) === 'open';
  const openTiming = isOpen ? decodeTiming(todo, due, classifyOverrides(group), context) : null;
  if (openTiming === null && lastCompletion === undefined) return null;
  const timing = openTiming ?? decodeOneOffTiming(todo, due, context);

  const reminder = buildReminder({
    id: reminderId,
    title: readTitle(todo),
    ...buildSchedule(timing, context.timeZone),
    ...decodeAlarms(todo, due, context),
    notes: buildNotes(todo, issueNotes, reportIssue),
    state: openTiming === null ? 'done' : 'todo',
    completedAt: lastCompletion?.completedAt ?? null,
    completedOnTime: lastCompletion?.onTime ?? null,
    createdAt: readPastTimestamp(todo, ['created', 'dtstamp'], context),
    updatedAt: readPastTimestamp(todo, ['last-modified', 'dtstamp'], context),
  });
  return {reminder, completions, issueKinds};
}

/** Returns the to-do's reminder, and a one-off reminder for each occurrence that was changed. */
export function decodeTodoGroup(group: TodoGroup, context: CalendarContext): DecodedTodo[] {
  const occurrences = group.overrides
    .filter(override => isChangedOccurrence(override, group.todo))
    .flatMap(todo => {
      const reminderId = deriveId(`${group.reminderId}\n${getText(todo, 'recurrence-id')}`);
      return decodeReminder({reminderId, todo, overrides: []}, context) ?? [];
    });
  occurrences.forEach(({issueKinds}) => issueKinds.add('changedOccurrence'));
  const master = decodeReminder(group, context);
  return master ? [master, ...occurrences] : occurrences;
}
