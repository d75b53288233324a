import {parseTime} from '../../dev/server/model/serverEnvironment';
import {DAY_MS, toLocalDateTime} from '../../src/shared/time';
import {isCreateUnacknowledged, type World} from './world';

const LINK_PARAGRAPH = /<p><a href="#bitbell-repeat\/.*?<\/a><\/p>/;

export function removeLink(description: string): string {
  return description.replace(LINK_PARAGRAPH, '');
}

/** Reads a task's fields without the app's decoder. It knows only the markup that runs produce. */
export function readTaskValues(task) {
  const notes = removeLink(task.description)
    .replaceAll('</p><p>', '\n')
    .replace(/<[^>]+>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&amp;', '&');
  return {title: task.title, notes, dueAt: parseTime(task.due_date)};
}

/** Returns the due date in the zone of the task's link, or else the due instant, as text. */
export function readOccurrence(task, shiftMs = 0): string {
  const dueAt = parseTime(task.due_date);
  const [, timeZone] = /#bitbell-repeat\/1\/.+?\/.+?\/(.+?)"/.exec(task.description) ?? [];
  if (dueAt === null || !timeZone) return String(dueAt);
  // The end of a day can have shifted past midnight across daylight saving.
  const isDateOnly = dueAt % 60_000 === 59_000;
  return toLocalDateTime(isDateOnly ? dueAt - DAY_MS / 2 : dueAt + shiftMs, timeZone).date;
}

function createOnWeb(world: World) {
  const {random, server} = world;
  const item = world.addItem(random.pickItem(['oneOff', 'foreignRepeat', 'free']), 'web');
  const fieldsByKind = {
    oneOff: {},
    foreignRepeat: {due_date: '2027-06-01T10:00:00Z', repeat_after: 3600},
    free: {
      due_date: random.pickItem(['2027-03-05T17:00:00Z', '2027-03-13T09:30:12Z']),
      repeat_after: random.pickItem([0, 86_400, 604_800]),
      repeat_mode: random.pickItem([0, 0, 1, 2]),
    },
  };
  world.log(`web creates ${item.id} (${item.kind})`);
  server.web.createTask({
    title: `${item.id} v${world.createVersion()}`,
    description: '<p><em>Made on the web</em></p>',
    project_id: random.pickItem([server.defaultProjectId, world.sideProjectId]),
    priority: 3,
    percent_done: 0.5,
    hex_color: 'ff0000',
    is_favorite: item.id % 2 === 0,
    assignees: [{id: 1}],
    reminders: [{relative_to: 'due_date', relative_period: -900}],
    ...fieldsByKind[item.kind],
  });
}

function editField(world: World, task, field, changes) {
  const value = readTaskValues(world.server.web.updateTask(task.id, changes))[field];
  const previousValue = readTaskValues(task)[field];
  const edit = {actor: 'web', time: world.getTimestamp(), value, previousValue};
  world.findItem(task.title).edits[field].push(edit);
}

function editTitle(world: World, task, item) {
  if (isCreateUnacknowledged(world, item)) return;
  editField(world, task, 'title', {title: `${item.id} v${world.createVersion()}`});
}

function editNotes(world: World, task) {
  const [link = ''] = LINK_PARAGRAPH.exec(task.description) ?? [];
  const description = `<p><strong>v${world.createVersion()}</strong></p>${link}`;
  editField(world, task, 'notes', {description});
}

function editSchedule(world: World, task, item) {
  const {random, server} = world;
  const formatDueDate = dayCount => new Date(Date.UTC(2027, 2, dayCount, 12)).toISOString();
  if (item.kind === 'oneOff') {
    editField(world, task, 'dueAt', {due_date: formatDueDate(41 + 3 * world.createVersion())});
  }
  if (item.kind !== 'free') return;
  const changes = random.hasChance(50)
    ? {due_date: formatDueDate(1 + random.getIndex(16))}
    : {repeat_after: random.pickItem([0, 7200, 86_400]), repeat_mode: 0};
  server.web.updateTask(task.id, changes);
}

function editPriority(world: World, task) {
  world.server.web.updateTask(task.id, {priority: world.createVersion()});
}

function toggleDone(world: World, task, item) {
  world.server.web.updateTask(task.id, {done: !task.done});
  const record = {actor: 'web', time: world.getTimestamp()};
  if (task.done) item.reopenings.push(record);
  else item.completions.push({...record, occurrence: readOccurrence(task)});
}

function deleteOnWeb(world: World, task, item) {
  if (isCreateUnacknowledged(world, item)) return;
  world.server.web.deleteTask(task.id);
  item.deletions.push({actor: 'web', time: world.getTimestamp()});
}

const TASK_ACTIONS = [
  ...Array(3).fill(editTitle),
  ...Array(2).fill(editNotes),
  ...Array(2).fill(editSchedule),
  ...Array(2).fill(editPriority),
  ...Array(5).fill(toggleDone),
  deleteOnWeb,
];

export function actOnWeb(world: World) {
  return world.recordWrites('web', () => {
    const tasks = world.server.web.listTasks().filter(({title}) => world.findItem(title));
    if (world.random.hasChance(100 / (1 + 3 * tasks.length))) {
      createOnWeb(world);
      return;
    }
    const task = world.random.pickItem(tasks);
    const action = world.random.pickItem(TASK_ACTIONS);
    world.log(`web ${action.name} ${task.title}`);
    action(world, task, world.findItem(task.title));
  });
}
