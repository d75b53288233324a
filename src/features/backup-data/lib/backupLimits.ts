import {
  MAX_BACKUP_COMPLETION_COUNT,
  MAX_MANIFEST_BYTES,
  MAX_TRANSFER_REMINDER_COUNT,
  TransferRefusalError,
} from '../../../entities/data-transfer';

/** Writing checks the same limits as reading, so that every backup can be restored. */
export function assertWithinLimits({reminderCount = 0, completionCount = 0, manifestBytes = 0}) {
  if (
    reminderCount > MAX_TRANSFER_REMINDER_COUNT ||
    completionCount > MAX_BACKUP_COMPLETION_COUNT ||
    manifestBytes > MAX_MANIFEST_BYTES
  ) {
    throw new TransferRefusalError({reason: 'backupTooLarge'});
  }
}
