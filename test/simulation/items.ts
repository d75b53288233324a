import {addDays} from '../../src/shared/time';

/**
 * - `oneOff`: never repeats.
 * - `fixedRepeat`: a phone's repeat that is due in the future and never rescheduled, so the exact
 *   due date after its completions is known.
 * - `foreignRepeat`: the web's hourly repeat, which the app cannot express.
 * - `free`: any schedule, overdue ones included, changed by anyone.
 */
export type ItemKind = 'oneOff' | 'fixedRepeat' | 'foreignRepeat' | 'free';

export interface Edit {
  actor: string;
  time: number;
  /** Unique within a run. */
  value: string | number;
  /** The value that the actor saw. */
  previousValue: string | number | null;
}

/** What the users did to one task, wherever they did it. The checks compare outcomes with it. */
export type Item = ReturnType<typeof createItem>;

export function createItem(id: number, kind: ItemKind, creator: string) {
  return {
    id,
    kind,
    creator,
    edits: {title: [] as Edit[], notes: [] as Edit[], dueAt: [] as Edit[]},
    completions: [] as {actor: string; time: number; occurrence}[],
    reopenings: [] as {actor: string; time: number}[],
    deletions: [] as {actor: string; time: number}[],
    /** Each write that the server applied, with the task before and after it. */
    writes: [] as {actor: string; time: number; before; after}[],
    /** The reminder id that each device first gave it. */
    reminderIds: new Map<string, string>(),
  };
}

/** Every title starts with its item's id, so that a task can be traced across devices. */
export function parseItemId(title: string): number {
  return parseInt(title, 10);
}

const RULES = [
  {kind: 'daily'},
  {kind: 'weekly', weekdays: [1, 3, 5]},
  {kind: 'weekly', weekdays: [2]},
  {kind: 'monthly', dayOfMonth: 31},
  {kind: 'yearly', month: 3, dayOfMonth: 26},
  {kind: 'interval', intervalDays: 3},
];

/** Runs start on 8 March 2027. The clocks change on 14 March, 28 March and 4 April. */
export function pickTiming(random, kind: ItemKind) {
  const time = random.pickItem([null, '00:30', '01:30', '02:30', '18:00', '23:45']);
  if (kind === 'fixedRepeat') {
    const date = addDays('2027-03-24', random.getIndex(12));
    return {date, time, repeatRule: random.pickItem(RULES)};
  }
  if (kind === 'oneOff' || random.hasChance(10)) return {date: null, time: null, repeatRule: null};
  const date = addDays('2027-03-01', random.getIndex(16));
  return {date, time, repeatRule: random.hasChance(70) ? random.pickItem(RULES) : null};
}
