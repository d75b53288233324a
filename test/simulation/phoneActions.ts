import {
  findReminder,
  getOccurrenceKey,
  selectReminders,
  UNDO_WINDOW_MS,
} from '../../src/entities/reminder';
import {
  completeReminder,
  reopenReminder,
  undoCompletion,
} from '../../src/features/complete-reminder';
import {deleteReminder, undoDeletion} from '../../src/features/delete-reminder';
import {skipOccurrence} from '../../src/features/reschedule-reminder';
import {createReminder, editReminder} from '../../src/features/save-reminder';
import {addDays} from '../../src/shared/time';
import {buildEdit} from '../reminderFactory';
import {pickTiming} from './items';
import {isCreateUnacknowledged, type World} from './world';

async function createOnPhone(world: World, device) {
  const item = world.addItem(world.random.pickItem(['oneOff', 'fixedRepeat', 'free']), device.name);
  const title = `${item.id} v${world.createVersion()}`;
  const timing = pickTiming(world.random, item.kind);
  world.log(`${device.name} creates ${title} (${item.kind}) ${JSON.stringify(timing)}`);
  const {id} = await createReminder(device.services, {title, timing});
  item.reminderIds.set(device.name, id);
}

async function saveChanges({services, timeZone}, reminder, changes) {
  await editReminder(services, buildEdit(reminder, changes, timeZone));
}

async function editField(world: World, device, reminder, field, changes) {
  await saveChanges(device, reminder, changes);
  const value = (await findReminder(device.services.database, reminder.id))[field];
  const edit = {actor: device.name, time: world.getTimestamp(), previousValue: reminder[field]};
  world.findItem(reminder.title).edits[field].push({...edit, value});
}

function canRenameOrDelete(world: World, device, item) {
  return item.creator === device.name || !isCreateUnacknowledged(world, item);
}

async function editTitle(world: World, device, reminder, item) {
  if (!canRenameOrDelete(world, device, item)) return;
  await editField(world, device, reminder, 'title', {
    title: `${item.id} v${world.createVersion()}`,
  });
}

async function editNotes(world: World, device, reminder) {
  const notes = `v${world.createVersion()}\na < b & c`;
  await editField(world, device, reminder, 'notes', {notes});
}

async function editSchedule(world: World, device, reminder, item) {
  if (item.kind === 'oneOff') {
    const date = addDays('2027-04-10', 3 * world.createVersion());
    const timing = {date, time: '12:00', repeatRule: null};
    await editField(world, device, reminder, 'dueAt', {timing});
  }
  if (item.kind !== 'free') return;
  if (world.random.hasChance(30)) {
    await skipOccurrence(device.services, reminder.id, getOccurrenceKey(reminder));
  } else {
    await saveChanges(device, reminder, {timing: pickTiming(world.random, item.kind)});
  }
}

async function toggleDone(world: World, {name, services}, reminder, item) {
  const record = {actor: name, time: world.getTimestamp()};
  if (reminder.state === 'done') {
    await reopenReminder(services, reminder.id);
    item.reopenings.push(record);
    return undefined;
  }
  const isUndoable = world.random.hasChance(70);
  const occurrenceKey = getOccurrenceKey(reminder);
  const result = await completeReminder(services, {
    reminderId: reminder.id,
    occurrenceKey,
    isUndoable,
  });
  const completion = {...record, occurrence: occurrenceKey};
  item.completions.push(completion);
  if (!isUndoable) return undefined;
  return async () => {
    // Undoing the earlier of two completions would leave the later one without an occurrence.
    if (item.completions.findLast(({actor}) => actor === name) !== completion) return;
    await undoCompletion(services, result);
    item.completions.splice(item.completions.indexOf(completion), 1);
    // A reopening of the undone completion leaves no change either.
    item.reopenings = item.reopenings.filter(
      ({actor, time}) => actor !== name || time < record.time,
    );
  };
}

async function deleteOnPhone(world: World, device, reminder, item) {
  if (!canRenameOrDelete(world, device, item)) return undefined;
  const {name, services} = device;
  const deletion = {actor: name, time: world.getTimestamp()};
  const deletedReminder = await deleteReminder(services, reminder.id);
  item.deletions.push(deletion);
  return async () => {
    await undoDeletion(services, deletedReminder);
    item.deletions.splice(item.deletions.indexOf(deletion), 1);
  };
}

const REMINDER_ACTIONS = [
  ...Array(3).fill(editTitle),
  ...Array(2).fill(editNotes),
  ...Array(3).fill(editSchedule),
  ...Array(6).fill(toggleDone),
  deleteOnPhone,
];

/** Returns a function that undoes the action while its undo bar still shows, or undefined. */
export async function actOnPhone(world: World, device) {
  const {services} = device;
  const reminders = await selectReminders(
    services.database,
    "WHERE state <> 'deleted' AND is_accessible = 1 AND title <> 'Anchor' ORDER BY title",
  );
  if (world.random.hasChance(100 / (1 + 4 * reminders.length))) return createOnPhone(world, device);

  const reminder = world.random.pickItem(reminders);
  const action = world.random.pickItem(REMINDER_ACTIONS);
  const undoExpiresAt = world.getTimestamp() + UNDO_WINDOW_MS;
  world.log(
    `${device.name} ${action.name} ${reminder.title} (${reminder.state} ${getOccurrenceKey(reminder)})`,
  );
  const undo = await action(world, device, reminder, world.findItem(reminder.title));
  if (!undo) return undefined;
  return async () => {
    if (device.services !== services || world.getTimestamp() >= undoExpiresAt) return;
    world.log(`${device.name} undoes it`);
    await undo();
  };
}
