import type {StoragePath} from '../../../shared/platform';

export type AttachmentKind = 'image' | 'audio' | 'video';

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 100_000_000;
export const ATTACHMENT_DIRECTORY = 'attachments';

export interface Attachment {
  id: string;
  reminderId: string;
  kind: AttachmentKind;
  /** Relative, inside ATTACHMENT_DIRECTORY, and never built from `fileName`. */
  localUri: StoragePath;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  createdAt: number;
}

/** A copied file that the editor has not saved with its reminder yet. */
export type DraftAttachment = Omit<Attachment, 'reminderId'>;
