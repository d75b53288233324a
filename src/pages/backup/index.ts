import {lazy} from 'react';

/** Lazy, so that the backup and calendar code loads on first use. */
export const BackupPage = lazy(async () => ({
  default: (await import('./ui/BackupPage')).BackupPage,
}));
