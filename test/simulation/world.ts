import initSqlJs from 'sql.js';
import {DAY_MS, HOUR_MS} from '../../src/shared/time';
import {createFakeTaskServer} from '../fakes/createFakeTaskServer';
import {createItem, parseItemId, type Item, type ItemKind} from './items';
import {createRandom} from '../random';
import {createSimulatedDevice} from './simulatedDevice';
import {createSimulatedSqlite} from './simulatedSqlite';

const START_TIMESTAMP = Date.parse('2027-03-08T09:00:00Z');
const TIME_ZONES = ['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'];
const SKEWS_MS = [0, 0, 1700, -40_000, 3 * HOUR_MS, -DAY_MS];

/** Runs take turns with the same three databases. */
let databases;

export type World = Awaited<ReturnType<typeof createWorld>>;

/** One server, three phones and a web user, with the record of what they did. */
export async function createWorld(seed: number) {
  const {Database} = await initSqlJs();
  databases ??= TIME_ZONES.map(() => createSimulatedSqlite(new Database()));
  databases.forEach(sqlite => sqlite.reset());
  const random = createRandom(seed);
  const items = new Map<number, Item>();
  let now = START_TIMESTAMP;
  let versionCount = 0;

  const server = createFakeTaskServer({
    clock: {getTimestamp: () => now},
    version: random.pickItem(['v0.24.6', 'v1.1.0', 'v2.4.0', 'v2.9.1']),
    utcOffsetMinutes: random.pickItem([0, 540, -300]),
    maxItemsPerPage: random.pickItem([2, 50, 50]),
  });

  const world = {
    random,
    server,
    items,
    trace: [] as string[],
    /** A second project, which the web user archives and unarchives. */
    sideProjectId: server.web.createProject({title: 'Side'}).id,
    wasArchived: false,
    /** Without it, edit times are comparable across devices. */
    hasClockJumped: false,
    /** Replaced to inject faults and concurrent actions. `send` passes the request on. */
    handleRequest: (_device, _request, send) => send(),

    devices: TIME_ZONES.map((timeZone, index) =>
      createSimulatedDevice({
        name: `phone${index}`,
        timeZone,
        skewMs: random.pickItem(SKEWS_MS),
        sqlite: databases[index],
        getTimestamp: () => now,
        sendRequest: async (device, request) =>
          world.handleRequest(device, request, () => {
            const send = () => server.transport(request);
            // Others act during a read, and their writes are not this device's.
            return request.method === 'GET' ? send() : world.recordWrites(device.name, send);
          }),
      }),
    ),

    getTimestamp: () => now,
    advanceTime: (durationMs: number) => (now += durationMs),
    createVersion: () => ++versionCount,
    findItem: (title: string) => items.get(parseItemId(title)),

    log(message: string) {
      world.trace.push(`${new Date(now).toISOString().slice(5, 23)} ${message}`);
    },

    addItem(kind: ItemKind, creator: string) {
      const item = createItem(items.size + 1, kind, creator);
      items.set(item.id, item);
      return item;
    },

    /** Runs `action`, and records each task that it created or changed on the server. */
    async recordWrites(actor: string, action) {
      const previousTasks = new Map(server.web.listTasks().map(task => [task.id, task]));
      try {
        return await action();
      } finally {
        for (const after of server.web.listTasks()) {
          const before = previousTasks.get(after.id);
          if (before === after) continue;
          world.findItem(after.title)?.writes.push({actor, time: now, before, after});
          const {id, title, description, done, due_date, repeat_after} = after;
          world.log(`  ${actor} wrote ${[id, title, description, done, due_date, repeat_after]}`);
        }
      }
    },
  };
  return world;
}

/**
 * True while the task's creator does not know that its create succeeded. Renaming or deleting it
 * elsewhere then makes a second task, which is a documented limit.
 */
export function isCreateUnacknowledged(world: World, item: Item): boolean {
  const creator = world.devices.find(({name}) => name === item.creator);
  const sql = 'SELECT 1 FROM reminders WHERE id = ? AND remote_id IS NULL';
  return !!creator && creator.sqlite.query(sql, [item.reminderIds.get(creator.name)]).length > 0;
}
