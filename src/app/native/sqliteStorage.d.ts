// @types/react-native-sqlite-storage declares the wrong callback parameters for `executeSql`.
declare module 'react-native-sqlite-storage' {
  type ErrorCallback = (error: string | {message: string} | undefined) => void;

  export interface Database {
    executeSql<Row>(
      sql: string,
      parameters: unknown[],
      onSuccess: (result: {rows: {raw(): Row[]}}) => void,
      onError: ErrorCallback,
    ): void;
    close(onSuccess: () => void, onError: ErrorCallback): void;
  }

  const SQLite: {
    openDatabase(
      options: {name: string; location: 'default'},
      onSuccess: (database: Database) => void,
      onError: ErrorCallback,
    ): void;
  };
  export default SQLite;
}
