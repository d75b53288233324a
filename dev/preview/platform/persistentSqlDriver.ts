import {clear, entries, get, set} from 'idb-keyval';
import initSqlJs, {type Database} from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {createFakeSqlDriver, runStatement, type SqlStatement} from '../../fakes/fakeSqlDriver';
import {journalStore, snapshotStore} from './browserStorage';

/*
 * sql.js keeps the database in memory, and exporting it takes time in proportion to its size. So
 * each commit appends its statements to a journal, and the next load replays that into a snapshot.
 * The journal is in localStorage, whose writes are synchronous, and overflows into IndexedDB.
 */

interface Snapshot {
  bytes: Uint8Array;
  lastSequenceNumber: number;
}

interface JournalEntry {
  sequenceNumber: number;
  foreignKeysSetting: number;
  statements: SqlStatement[];
}

export interface DatabaseDurations {
  /** The time taken to load the snapshot and replay the journal, before the app started. */
  loadDurationMs: number;
  /** The total time spent on journal writes since the load. */
  saveDurationMs: number;
}

const SNAPSHOT_KEY = 'database';
const JOURNAL_KEY_PREFIX = 'journal:';
const MAX_LOCAL_JOURNAL_LENGTH = 1_000_000;

const listLocalJournalKeys = () =>
  Object.keys(localStorage).filter(key => key.startsWith(JOURNAL_KEY_PREFIX));

async function readJournal(afterSequenceNumber: number): Promise<JournalEntry[]> {
  const overflowEntries = await entries<string, string>(journalStore);
  return [
    ...listLocalJournalKeys().map(key => localStorage.getItem(key)!),
    ...overflowEntries.map(([, json]) => json),
  ]
    .map(json => JSON.parse(json) as JournalEntry)
    .filter(entry => entry.sequenceNumber > afterSequenceNumber)
    .sort((a, b) => a.sequenceNumber - b.sequenceNumber);
}

function replayEntry(database: Database, {foreignKeysSetting, statements}: JournalEntry) {
  database.run(`PRAGMA foreign_keys = ${foreignKeysSetting}; BEGIN`);
  statements.forEach(statement => runStatement(database, statement));
  database.run('COMMIT');
}

async function loadDatabase() {
  const sqlJs = await initSqlJs({locateFile: () => wasmUrl});
  const snapshot = await get<Snapshot>(SNAPSHOT_KEY, snapshotStore);
  const database = new sqlJs.Database(snapshot?.bytes);
  const journal = await readJournal(snapshot?.lastSequenceNumber ?? 0);
  const lastSequenceNumber = journal.at(-1)?.sequenceNumber ?? snapshot?.lastSequenceNumber ?? 0;
  if (journal.length > 0) {
    journal.forEach(entry => replayEntry(database, entry));
    await set(SNAPSHOT_KEY, {bytes: database.export(), lastSequenceNumber}, snapshotStore);
    listLocalJournalKeys().forEach(key => localStorage.removeItem(key));
    await clear(journalStore);
  }
  return {database, lastSequenceNumber};
}

export async function createPersistentSqlDriver() {
  const loadStartTime = performance.now();
  const {database, lastSequenceNumber} = await loadDatabase();
  const durations: DatabaseDurations = {
    loadDurationMs: performance.now() - loadStartTime,
    saveDurationMs: 0,
  };
  let sequenceNumber = lastSequenceNumber;
  let localJournalLength = 0;

  async function appendToJournal(statements: SqlStatement[]) {
    const saveStartTime = performance.now();
    sequenceNumber += 1;
    const foreignKeysSetting = Number(database.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0]);
    const key = JOURNAL_KEY_PREFIX + sequenceNumber;
    const json = JSON.stringify({sequenceNumber, foreignKeysSetting, statements});
    if (localJournalLength + json.length <= MAX_LOCAL_JOURNAL_LENGTH) {
      localJournalLength += json.length;
      localStorage.setItem(key, json);
    } else {
      await set(key, json, journalStore);
    }
    durations.saveDurationMs += performance.now() - saveStartTime;
  }

  return {
    ...createFakeSqlDriver(database, {onCommit: appendToJournal}),
    getDurations: () => ({...durations}),
  };
}
