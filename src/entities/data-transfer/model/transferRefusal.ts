/** The reasons for which a file is not read or written. Each has its own message for the user. */
export type TransferRefusal =
  | {reason: 'unsupportedFile'}
  | {reason: 'emptyFile'}
  | {reason: 'damagedBackup'}
  | {reason: 'foreignArchive'}
  | {reason: 'newerBackup'}
  | {reason: 'unsafePath'}
  | {reason: 'backupTooLarge'}
  | {reason: 'damagedCalendar'}
  | {reason: 'calendarEncoding'}
  | {reason: 'calendarTooLarge'}
  | {reason: 'noTodos'; eventCount: number}
  | {reason: 'insufficientSpace'; missingBytes: number};

export class TransferRefusalError extends Error {
  constructor(
    readonly refusal: TransferRefusal,
    readonly underlyingError?: unknown,
  ) {
    super(`File refused: ${JSON.stringify(refusal)}`);
  }
}
