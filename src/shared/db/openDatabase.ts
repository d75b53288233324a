import type {SqlDriver} from '../platform';
import {createDatabase, type Database} from './database';
import {MIGRATIONS, type Migration} from './migrations';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} is newer than supported version ${supportedVersion}`);
  }
}

async function applyMigrations(database: Database, migrations: readonly Migration[]) {
  const [row] = await database.query<{user_version: number}>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  const supportedVersion = migrations.at(-1)?.version ?? 0;
  if (storedVersion > supportedVersion) {
    throw new NewerDatabaseError(storedVersion, supportedVersion);
  }
  for (const migration of migrations.filter(({version}) => version > storedVersion)) {
    await database.runTransaction(async transaction => {
      for (const statement of migration.statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${migration.version}`);
    });
  }
}

/** Opens and migrates the database. A failure leaves the stored data unchanged. */
export async function openDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<Database> {
  const connection = await driver.open();
  try {
    const database = createDatabase(connection);
    await database.execute('PRAGMA foreign_keys = ON');
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
