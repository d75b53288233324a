export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /**
   * Runs one statement and returns its rows. Statements must be valid in SQLite 3.9 and start with
   * their keyword. On Android a SELECT binds every parameter as text, and null as ''.
   */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the app's database file, and creates it on the first run. */
  open(): Promise<SqlConnection>;
}
