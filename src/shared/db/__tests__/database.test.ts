import {insertRows, NewerDatabaseError, openDatabase} from '..';
import {createTestPlatform} from '../../../../test/createTestPlatform';

const VERSION_1 = {version: 1, statements: ['CREATE TABLE items (name TEXT)']};
const VERSION_2 = {version: 2, statements: ['ALTER TABLE items ADD COLUMN size INTEGER']};

async function createVersion1Database() {
  const {sqlDriver} = await createTestPlatform();
  const database = await openDatabase(sqlDriver, [VERSION_1]);
  await database.execute("INSERT INTO items VALUES ('first')");
  return {sqlDriver, database};
}

it('keeps existing rows through a migration', async () => {
  const {sqlDriver} = await createVersion1Database();

  const database = await openDatabase(sqlDriver, [VERSION_1, VERSION_2]);

  expect(await database.query('SELECT * FROM items')).toEqual([{name: 'first', size: null}]);
});

it('leaves the data unchanged when a migration fails', async () => {
  const {sqlDriver} = await createVersion1Database();
  const failing = {version: 2, statements: ['DELETE FROM items', 'DROP TABLE missing']};

  await expect(openDatabase(sqlDriver, [VERSION_1, failing])).rejects.toThrow('missing');

  expect(sqlDriver.query('SELECT * FROM items')).toEqual([{name: 'first'}]);
});

it('refuses a database that a newer release wrote', async () => {
  const {sqlDriver} = await createTestPlatform();
  await openDatabase(sqlDriver, [VERSION_1, VERSION_2]);

  await expect(openDatabase(sqlDriver, [VERSION_1])).rejects.toThrow(NewerDatabaseError);
});

it('hides the rows of a failing transaction from a concurrent read', async () => {
  const {database} = await createVersion1Database();

  const write = database.runTransaction(async transaction => {
    await transaction.execute("INSERT INTO items VALUES ('second')");
    throw new Error('Failure');
  });
  const read = database.query('SELECT * FROM items');

  await expect(write).rejects.toThrow('Failure');
  expect(await read).toEqual([{name: 'first'}]);
});

it('inserts more values than one statement can bind', async () => {
  const {database} = await createVersion1Database();
  const rows = Array.from({length: 2500}, (_, index) => ({name: `Item ${index}`}));

  await insertRows(database, 'items', rows);

  expect(await database.query('SELECT COUNT(*) AS count FROM items')).toEqual([{count: 2501}]);
});
