import {createTestPlatform} from '../../../test/createTestPlatform';

async function openDatabase() {
  const {sqlDriver} = await createTestPlatform();
  const connection = await sqlDriver.open();
  await connection.execute('CREATE TABLE items (id INTEGER PRIMARY KEY, amount INTEGER)');
  return {sqlDriver, connection};
}

describe('parameter binding', () => {
  it('binds the parameters of a SELECT as text, and null as an empty string', async () => {
    const {connection} = await openDatabase();

    const rows = await connection.execute('SELECT ? AS number, ? AS absent', [5, null]);

    expect(rows).toEqual([{number: '5', absent: ''}]);
  });

  it('keeps null and millisecond timestamps in an INSERT', async () => {
    const {connection} = await openDatabase();

    await connection.execute('INSERT INTO items VALUES (?, ?)', [1799658000123, null]);

    expect(await connection.execute('SELECT * FROM items')).toEqual([
      {id: 1799658000123, amount: null},
    ]);
  });

  it('compares an expression with an uncast parameter as Android does', async () => {
    const {connection} = await openDatabase();
    await connection.execute('INSERT INTO items VALUES (1, 10)');

    const rows = await connection.execute('SELECT id FROM items WHERE amount + 0 > ?', [5]);

    expect(rows).toEqual([]);
  });
});

describe('SQLite 3.9 compatibility', () => {
  it.each([
    'INSERT INTO items VALUES (1, 1) ON CONFLICT (id) DO UPDATE SET amount = 2',
    'DELETE FROM items RETURNING id',
    'SELECT row_number() OVER (ORDER BY id) FROM items',
    'SELECT count(*) FILTER (WHERE amount > 1) FROM items',
    'SELECT id FROM items WHERE (amount, id) > (1, 2)',
    'SELECT id FROM items ORDER BY amount NULLS LAST',
    'SELECT iif(amount, 1, 0) FROM items',
    "SELECT json_extract('{}', '$.a')",
    'SELECT id FROM items WHERE amount = TRUE',
    'UPDATE items SET amount = other.id FROM items AS other',
    'ALTER TABLE items RENAME COLUMN amount TO total',
    'ALTER TABLE items DROP COLUMN amount',
    'CREATE TABLE others (id INTEGER) STRICT',
    '-- comment\nSELECT 1',
    'SELECT 1; SELECT 2',
    'BEGIN;',
    'SAVEPOINT first',
    'SELECT ?',
  ])('rejects %j', async sql => {
    const {connection} = await openDatabase();

    await expect(connection.execute(sql)).rejects.toThrow("Unsupported on Android's SQLite 3.9");
  });

  it.each([
    "SELECT 'RETURNING; true ?' FROM items",
    'SELECT id FROM items WHERE coalesce(amount, id) > 1 AND id IN (1, 2)',
    'INSERT OR REPLACE INTO items (id, amount) VALUES (1, 2), (3, 4)',
    'UPDATE items SET amount = (SELECT max(id) FROM items) WHERE id IN (SELECT id FROM items)',
    'ALTER TABLE items RENAME TO others',
    'CREATE TABLE IF NOT EXISTS others (id INTEGER)',
    'CREATE TRIGGER cleanup AFTER INSERT ON items BEGIN DELETE FROM items; SELECT 1; END',
  ])('accepts %j', async sql => {
    const {connection} = await openDatabase();

    await expect(connection.execute(sql)).resolves.toEqual([]);
  });

  it('rejects 1,000 variables', async () => {
    const {connection} = await openDatabase();
    const ids = Array.from({length: 1000}, (_, index) => index);
    const sql = `SELECT id FROM items WHERE id IN (${ids.map(() => '?').join()})`;

    await expect(connection.execute(sql, ids)).rejects.toThrow('variableCount=1000 exceeds 999');
  });
});

describe('controls', () => {
  it('counts statements and returned rows', async () => {
    const {sqlDriver, connection} = await openDatabase();
    sqlDriver.resetCounters();

    await connection.execute('INSERT INTO items VALUES (1, 1), (2, 2), (3, 3)');
    await connection.execute('SELECT id FROM items');

    expect(sqlDriver.getCounters()).toEqual({statementCount: 2, returnedRowCount: 3});
  });

  it('fails only the chosen write', async () => {
    const {sqlDriver, connection} = await openDatabase();
    sqlDriver.failNextWrite({skipCount: 1});

    await Promise.allSettled(
      [1, 2, 3].map(id => connection.execute('INSERT INTO items (id) VALUES (?)', [id])),
    );

    expect(sqlDriver.query('SELECT id FROM items')).toEqual([{id: 1}, {id: 3}]);
  });

  it('keeps only committed rows after a kill', async () => {
    const {sqlDriver, connection} = await openDatabase();
    await connection.execute('INSERT INTO items (id) VALUES (1)');
    await connection.execute('BEGIN');
    await connection.execute('INSERT INTO items (id) VALUES (2)');

    sqlDriver.kill();

    const nextConnection = await sqlDriver.open();
    expect(await nextConnection.execute('SELECT id FROM items')).toEqual([{id: 1}]);
  });

  it('rejects calls on a killed connection after the next open', async () => {
    const {sqlDriver, connection} = await openDatabase();

    sqlDriver.kill();
    await sqlDriver.open();

    await expect(connection.execute('SELECT 1')).rejects.toThrow('database has been closed');
  });
});
