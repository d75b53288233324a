import type {Reminder} from '../../../entities/reminder';

/** Returns null for a reminder that is linked to no server task. */
export function getServerIdentity({remoteId, remoteCreatedAt}: Reminder): string | null {
  return remoteId === null ? null : `${remoteId} ${remoteCreatedAt}`;
}

/**
 * Returns `fileReminder` with the phone's link, when the phone's version is linked to another task
 * than the file knows of. Without it, sync would upload the reminder a second time.
 */
export function inheritServerLink(fileReminder: Reminder, phoneReminder: Reminder): Reminder {
  const phoneIdentity = getServerIdentity(phoneReminder);
  if (phoneIdentity === null || phoneIdentity === getServerIdentity(fileReminder)) {
    return fileReminder;
  }
  const {remoteId, remoteCreatedAt, remoteUpdatedAt, projectId, baseSnapshot} = phoneReminder;
  const {isReadOnly, isAccessible} = phoneReminder;
  const link = {remoteId, remoteCreatedAt, remoteUpdatedAt, projectId, baseSnapshot};
  // 'synced' tells sync that the file has no edit to send, so the server's newer values win.
  const syncState = fileReminder.updatedAt > (remoteUpdatedAt ?? 0) ? 'pending' : 'synced';
  return {...fileReminder, ...link, isReadOnly, isAccessible, syncState};
}
