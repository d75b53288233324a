import assert from 'node:assert/strict';
import {getNextRuleDate, getSchedule, selectReminders} from '../../src/entities/reminder';
import {decodeTask} from '../../src/features/sync-tasks/lib/decodeTask';
import {addDays, HOUR_MS} from '../../src/shared/time';
import {parseItemId, type Edit, type Item} from './items';
import {readOccurrence, readTaskValues, removeLink} from './webActions';
import type {World} from './world';

/** The server's times are whole seconds. */
const TOLERANCE_MS = 1000;
const FIELDS = ['title', 'notes', 'dueAt'] as const;
const FOREIGN_FIELDS = [
  'priority',
  'percent_done',
  'hex_color',
  'is_favorite',
  'assignees',
  'reminders',
  'project_id',
];

const listTasksOf = (world: World, item: Item) =>
  world.server.web.listTasks().filter(({title}) => parseItemId(title) === item.id);

const findMaximum = values => values.reduce((first, second) => (first > second ? first : second));

/** 1. Every device shows the server's tasks, and has nothing left to send. */
async function checkConvergence(world: World) {
  const client = world.server.createClient();
  const tasks = [];
  for (const {id} of world.server.web.listTasks()) tasks.push((await client.getTask(id)).data.task);

  for (const {name, timeZone, services} of world.devices) {
    const reminders = await selectReminders(services.database, 'ORDER BY remote_id');
    const actual = reminders.map(reminder => ({
      title: reminder.title,
      notes: reminder.notes,
      state: reminder.state,
      schedule: getSchedule(reminder),
      syncState: reminder.syncState,
      isAccessible: reminder.isAccessible,
    }));
    const expected = tasks.map(task => ({
      title: task.title,
      notes: readTaskValues(world.server.web.getTask(task.id)).notes,
      state: task.isDone ? 'done' : 'todo',
      schedule: decodeTask({task, timeZone, correctedDueAt: null}, timeZone).schedule,
      syncState: 'synced',
      isAccessible: true,
    }));
    const [actualJson, expectedJson] = [actual, expected].map(value => JSON.stringify(value));
    assert.equal(
      actualJson,
      expectedJson,
      `Convergence: ${name} has\n${actualJson}, not\n${expectedJson}`,
    );
  }
}

function isDiscardedByDeletion(item: Item, {actor, time}): boolean {
  return item.deletions.some(deletion => deletion.actor === actor && deletion.time >= time);
}

/** The server stamps a write on arrival, so one that arrives later can outrank a newer edit. */
function hasLaterForeignWrite(item: Item, {actor, time}): boolean {
  return item.writes.some(write => write.actor !== actor && write.time >= time - TOLERANCE_MS);
}

function checkField(world: World, item: Item, field, task) {
  const edits: Edit[] = item.edits[field];
  const finalValue = readTaskValues(task)[field];
  const findEdit = value => edits.find(edit => edit.value === value);
  const isSuperseded = ({value}: Edit) => edits.some(edit => edit.previousValue === value);
  const unsupersededEdits = edits.filter(edit => !isSuperseded(edit));
  const latestEdit = edits.at(-1);
  if (!latestEdit || isDiscardedByDeletion(item, latestEdit)) return;

  const isUncontested = unsupersededEdits.length === 1 || !hasLaterForeignWrite(item, latestEdit);
  if (isUncontested && !world.hasClockJumped) {
    assert.equal(finalValue, latestEdit.value, `No lost edit: ${field} of item ${item.id}`);
  }
  for (const {before, after} of world.hasClockJumped ? [] : item.writes) {
    const previousTime = (before && findEdit(readTaskValues(before)[field])?.time) ?? 0;
    const time = findEdit(readTaskValues(after)[field])?.time ?? 0;
    assert(time >= previousTime, `No lost edit: an older ${field} of item ${item.id} won`);
  }

  // A phone that deletes a reminder also drops its conflict texts.
  if (field === 'dueAt' || item.deletions.length > 0) return;
  const conflictTexts = world.devices.flatMap(({sqlite}) =>
    sqlite.query('SELECT text FROM sync_conflict_texts').map(({text}) => text),
  );
  for (const {value} of unsupersededEdits) {
    const isRecoverable = value === finalValue || conflictTexts.includes(value);
    assert(isRecoverable, `No lost edit: "${value}" of item ${item.id} is not recoverable`);
  }
}

/** 2. Each edit is final, was seen and replaced, or lost to a newer one and is recoverable. */
function checkNoLostEdit(world: World, item: Item, task) {
  FIELDS.forEach(field => checkField(world, item, field, task));
  if (item.kind !== 'oneOff' || item.deletions.length > 0) return;

  const changes = [...item.completions, ...item.reopenings].sort((a, b) => a.time - b.time);
  const latest = changes.at(-1);
  const isOnlyChangeOfActor = changes.filter(({actor}) => actor === latest.actor).length === 1;
  const isDecisive =
    item.reopenings.length === 0 ||
    (isOnlyChangeOfActor && !world.hasClockJumped && !hasLaterForeignWrite(item, latest));
  if (!isDecisive) return;
  assert.equal(
    task.done,
    item.completions.includes(latest),
    `No lost edit: done of item ${item.id}`,
  );
}

/** Returns the writes on which the server advanced a repeat. */
function listAdvances({writes}: Item) {
  return writes.filter(
    ({before, after}) => before && !before.done && !after.done && before.done_at !== after.done_at,
  );
}

/** True when the server had already been moved back from that date, which is a documented limit. */
function isForCorrectedDate({writes}: Item, {occurrence, time}): boolean {
  return writes.some(
    write =>
      write.before &&
      write.time <= time &&
      readOccurrence(write.before) === occurrence &&
      readOccurrence(write.after) < occurrence,
  );
}

function checkDueDateAfterCompletions(world: World, item: Item, task) {
  const message = `Applied once: item ${item.id} is due ${task.due_date}`;
  const lastCompleted = findMaximum(item.completions.map(({occurrence}) => occurrence));
  const occurrence = readOccurrence(task);
  const isAnyDiscarded = item.deletions.length > 0 || item.reopenings.length > 0;
  const isOpen = item.completions.every(
    completion => occurrence > completion.occurrence || isForCorrectedDate(item, completion),
  );
  if (!isAnyDiscarded) assert(isOpen, `${message}, a completed occurrence`);

  if (item.kind === 'foreignRepeat') {
    assert(Number(occurrence) <= Number(lastCompleted) + HOUR_MS, `${message}, too late`);
    return;
  }
  const [{repeat_rule}] = world.devices[0].sqlite.query(
    'SELECT repeat_rule FROM reminders WHERE remote_id = ?',
    [task.id],
  );
  const getNextDate = date => getNextRuleDate(JSON.parse(repeat_rule), lastCompleted, date);
  // The server's own next date can remain, rounded up to the rule, if it came from a completed
  // occurrence. The added hour covers a daylight saving shift across midnight.
  const serverDates = listAdvances(item)
    .filter(({before}) => readOccurrence(before) <= lastCompleted)
    .map(({after}) => getNextDate(addDays(readOccurrence(after, HOUR_MS), -1)));
  const latestDate = findMaximum([getNextDate(lastCompleted), ...serverDates]);
  assert(occurrence <= latestDate, `${message}, after ${latestDate}`);
}

/** 3. No completion advances a repeat twice, or appears twice in a History. */
function checkAppliedOnce(world: World, item: Item, task) {
  assert(
    listAdvances(item).length <= item.completions.length,
    `Applied once: item ${item.id} advanced again`,
  );
  if (item.completions.length > 0 && ['fixedRepeat', 'foreignRepeat'].includes(item.kind)) {
    checkDueDateAfterCompletions(world, item, task);
  }

  for (const {name, sqlite} of world.devices) {
    const [{count}] = sqlite.query(
      `SELECT count(*) AS count FROM completions JOIN reminders ON reminders.id = reminder_id
       WHERE remote_id = ? AND reopened_at IS NULL`,
      [task.id],
    );
    const isCorrect =
      item.kind === 'oneOff' ? count === Number(task.done) : count <= item.completions.length;
    assert(isCorrect, `Applied once: ${name} has ${count} completions of item ${item.id}`);
  }
}

/** 4. A phone's write changes no foreign field, no unedited markup and no foreign repeat. */
function checkForeignData(item: Item) {
  for (const {actor, before, after} of item.writes) {
    if (actor === 'web' || !before) continue;
    const names = [...FOREIGN_FIELDS];
    if (item.kind === 'foreignRepeat') names.push('repeat_after', 'repeat_mode');
    for (const name of names) {
      const isSame = JSON.stringify(after[name]) === JSON.stringify(before[name]);
      assert(isSame, `Foreign data: ${actor} changed ${name} of item ${item.id}`);
    }
    if (readTaskValues(before).notes !== readTaskValues(after).notes) continue;
    const isSame = removeLink(after.description) === removeLink(before.description);
    assert(isSame, `Foreign data: ${actor} rewrote the description of item ${item.id}`);
  }
}

/** 5. A task is gone only after a deletion, and a deletion yields only to a later write. */
function checkDeletions(world: World, item: Item, exists: boolean) {
  const lastWriteTime = Math.max(0, ...item.writes.map(({time}) => time));
  const lastDeletionTime = Math.max(-Infinity, ...item.deletions.map(({time}) => time));
  const message = `Confirmed deletion: item ${item.id}`;
  if (item.deletions.length === 0) assert(exists, `${message} was never deleted, and is gone`);
  if (item.deletions.some(({actor}) => actor === 'web')) assert(!exists, `${message} came back`);
  if (world.hasClockJumped) return;
  if (lastDeletionTime > lastWriteTime + TOLERANCE_MS) assert(!exists, `${message} still exists`);

  const isEditedAfterDeletion = item.writes.some(
    ({actor, time}) => actor === 'web' && time > lastDeletionTime + TOLERANCE_MS,
  );
  if (isEditedAfterDeletion) assert(exists, `${message} was edited later, and is gone`);
}

/** 5. On a device, a reminder that nobody deleted keeps its row, and so its attachments. */
export function checkRowsRetained(world: World) {
  for (const {name, sqlite} of world.devices) {
    const rows = sqlite.query('SELECT id, title FROM reminders');
    for (const item of world.items.values()) {
      const id = rows.find(({title}) => parseItemId(title) === item.id)?.id;
      if (id && !item.reminderIds.has(name)) item.reminderIds.set(name, id);
      if (item.deletions.length > 0 || !item.reminderIds.has(name)) continue;
      const isRetained = rows.some(row => row.id === item.reminderIds.get(name));
      assert(isRetained, `Confirmed deletion: ${name} lost item ${item.id}`);
    }
  }
}

export async function checkGuarantees(world: World) {
  for (const item of world.items.values()) {
    const [task, duplicate] = listTasksOf(world, item);
    assert(!duplicate, `Applied once: item ${item.id} has two tasks`);
    checkDeletions(world, item, task !== undefined);
    checkForeignData(item);
    if (!task) continue;
    checkNoLostEdit(world, item, task);
    checkAppliedOnce(world, item, task);
  }
  checkRowsRetained(world);
  await checkConvergence(world);
}
