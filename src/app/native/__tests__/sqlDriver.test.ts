import initSqlJs from 'sql.js';
import {loadOnPlatform} from './loadOnPlatform';

/** Runs the adapter on the library's real JavaScript, over a native module backed by sql.js. */
async function createDevice() {
  const database = new (await initSqlJs()).Database();
  const runStatement = ({qid, sql, params}) => {
    try {
      const rows = [];
      database.each(sql, params, row => rows.push(row));
      return {qid, type: 'success', result: {rows}};
    } catch (error) {
      return {qid, type: 'error', result: {message: error.message}};
    }
  };
  const nativeModule = {
    open: jest.fn((_options, onSuccess) => setImmediate(onSuccess)),
    close: (_options, onSuccess) => setImmediate(onSuccess),
    backgroundExecuteSqlBatch: ({executes}, onSuccess) =>
      setImmediate(() => onSuccess(executes.map(runStatement))),
  };
  loadOnPlatform('ios').NativeModules.SQLite = nativeModule;
  return {nativeModule, sqlDriver: jest.requireActual('../sqlDriver').sqlDriver};
}

async function openConnection() {
  const connection = await (await createDevice()).sqlDriver.open();
  await connection.execute('CREATE TABLE notes (text TEXT)');
  return connection;
}

it('binds parameters and returns rows', async () => {
  const connection = await openConnection();

  await connection.execute('INSERT INTO notes VALUES (?), (?)', ["it's", null]);

  expect(await connection.execute('SELECT text FROM notes')).toEqual([
    {text: "it's"},
    {text: null},
  ]);
});

it('keeps a transaction open across awaited statements', async () => {
  const connection = await openConnection();

  await connection.execute('BEGIN');
  await connection.execute('INSERT INTO notes VALUES (?)', ['draft']);
  await connection.execute('ROLLBACK');

  expect(await connection.execute('SELECT text FROM notes')).toEqual([]);
});

it("rejects a failed statement with SQLite's message", async () => {
  const connection = await openConnection();

  await expect(connection.execute('SELECT * FROM missing')).rejects.toThrow('no such table');
});

it('runs the next statement after a failure', async () => {
  const connection = await openConnection();
  await connection.execute('SELECT * FROM missing').catch(() => null);

  expect(await connection.execute('SELECT 1 AS value')).toEqual([{value: 1}]);
});

it('rejects when the database cannot be opened', async () => {
  const {nativeModule, sqlDriver} = await createDevice();
  nativeModule.open.mockImplementation((_options, _onSuccess, onError) => setImmediate(onError));

  await expect(sqlDriver.open()).rejects.toThrow('Could not open database');
});

it('opens the file in the directory that iCloud does not back up', async () => {
  const {nativeModule, sqlDriver} = await createDevice();

  await sqlDriver.open();

  expect(nativeModule.open.mock.calls[0][0]).toMatchObject({dblocation: 'nosync'});
});

it('closes directly after a statement', async () => {
  const connection = await openConnection();

  await expect(connection.close()).resolves.toBeUndefined();
});
