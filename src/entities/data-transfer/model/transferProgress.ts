type TransferStage =
  | 'readingFile'
  | 'checkingFile'
  | 'writingReminders'
  | 'copyingAttachments'
  | 'compressing'
  | 'saving'
  | 'restoring'
  | 'importing';

export interface TransferProgress {
  stage: TransferStage;
  /** The finished part of the stage, from 0 to 1. */
  fraction: number;
}

export interface TransferOptions {
  /** Aborting rejects the operation, and leaves the app's data unchanged. */
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

/** Also a cancellation point: throws when `options.signal` is aborted. */
export function reportProgress(options: TransferOptions, stage: TransferStage, fraction: number) {
  options.onProgress?.({stage, fraction});
  if (options.signal?.aborted) throw new Error(`Transfer aborted: stage=${stage}`);
}
