export const MAX_TRANSFER_REMINDER_COUNT = 150_000;
export const MAX_BACKUP_COMPLETION_COUNT = 750_000;
export const MAX_MANIFEST_BYTES = 250_000_000;
export const MAX_CALENDAR_BYTES = 50_000_000;

/** Rows, search columns, indexes and the journal take up to this multiple of their source text. */
export const DATABASE_SIZE_FACTOR = 3;
