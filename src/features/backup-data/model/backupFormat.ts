import {z} from 'zod';
import type {Attachment} from '../../../entities/attachment';
import type {Completion} from '../../../entities/completion';
import {
  ALERT_REPEAT_CHOICES_MINUTES,
  EARLY_ALERT_CHOICES_MINUTES,
  normalizeRepeatRule,
  repeatRuleSchema,
  type Reminder,
} from '../../../entities/reminder';
import {settingsSchema, type Settings} from '../../../entities/settings';

/** Raise it when an earlier release would misread a new file, and keep reading the old versions. */
export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'bitbell-manifest.json';
export const MANIFEST_PAGE_DIRECTORY = 'manifest';

export type SectionName = 'reminders' | 'completions' | 'attachments';

/** `pageNumber` starts at 1. */
export function getPagePath(section: SectionName, pageNumber: number): string {
  return `${MANIFEST_PAGE_DIRECTORY}/${section}-${pageNumber}.json`;
}

const idSchema = z.string().min(1).max(200);
const timestampSchema = z
  .int()
  .min(Date.parse('0001-01-01T00:00:00Z'))
  .max(Date.parse('9999-12-31T23:59:59Z'));
const sectionSchema = z.object({rowCount: z.int().min(0), pageCount: z.int().min(0)});

/** The part of the manifest that every format version has. */
export const manifestVersionSchema = z.object({formatVersion: z.int().positive()});

export const manifestSchema = manifestVersionSchema.extend({
  createdAt: timestampSchema,
  settings: settingsSchema,
  reminders: sectionSchema,
  completions: sectionSchema,
  attachments: sectionSchema,
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Its type makes a new Reminder field a compile error here, until the format handles it. */
export const reminderSchema: z.ZodType<Reminder> = z.object({
  id: idSchema,
  title: z.string(),
  notes: z.string(),
  dueAt: timestampSchema.nullable(),
  hasTime: z.boolean(),
  dueLocalDate: z.iso.date().nullable(),
  dueLocalTime: z.iso.time({precision: -1}).nullable(),
  repeatRule: repeatRuleSchema.transform(normalizeRepeatRule).nullable(),
  alertEnabled: z.boolean(),
  alertRepeatMinutes: z.literal(ALERT_REPEAT_CHOICES_MINUTES).nullable(),
  earlyAlertMinutes: z.literal(EARLY_ALERT_CHOICES_MINUTES).nullable(),
  snoozedUntil: timestampSchema.nullable(),
  state: z.enum(['todo', 'done']),
  completedAt: timestampSchema.nullable(),
  completedOnTime: z.boolean().nullable(),
  undoExpiresAt: z.null(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  remoteId: z.int().nullable(),
  projectId: z.int().nullable(),
  remoteCreatedAt: z.int().nullable(),
  remoteUpdatedAt: z.int().nullable(),
  baseSnapshot: z.string().nullable(),
  syncState: z.enum(['synced', 'pending', 'error']),
  isReadOnly: z.boolean(),
  isAccessible: z.boolean(),
});

export const completionSchema: z.ZodType<Completion> = z.object({
  id: idSchema,
  reminderId: idSchema,
  dueAt: timestampSchema.nullable(),
  completedAt: timestampSchema,
  onTime: z.boolean(),
  reopenedAt: timestampSchema.nullable(),
});

export const attachmentSchema: z.ZodType<Attachment> = z.object({
  id: idSchema,
  reminderId: idSchema,
  kind: z.enum(['image', 'audio', 'video']),
  // The file's path in the archive, relative to the manifest.
  localUri: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int().min(0),
  createdAt: timestampSchema,
});

export interface BackupRows {
  reminders: Reminder[];
  completions: Completion[];
  attachments: Attachment[];
}

/** A validated backup. Each attachment's `localUri` is its extracted file. */
export interface BackupContent extends BackupRows {
  createdAt: number;
  settings: Settings;
}
