import {z} from 'zod';
import type {RemoteTask, RemoteTaskFields} from '../taskServerClient';

// Write responses carry fractions of a second that the server does not store.
const timestampSchema = z.iso
  .datetime({offset: true})
  .transform(text => Date.parse(text.replace(/\.\d+/, '')));

// In a zone west of UTC, the null date falls in year 0.
const nullableTimestampSchema = z.union([
  z
    .string()
    .regex(/^000[01]-/)
    .nullable()
    .transform(() => null),
  timestampSchema,
]);

export const taskSchema = z
  .object({
    id: z.int().positive(),
    project_id: z.int(),
    title: z.string(),
    description: z.string(),
    done: z.boolean(),
    done_at: nullableTimestampSchema,
    due_date: nullableTimestampSchema,
    repeat_after: z.number(),
    repeat_mode: z.int(),
    created: timestampSchema,
    updated: timestampSchema,
  })
  .transform((task): RemoteTask => ({
    id: task.id,
    projectId: task.project_id,
    title: task.title,
    description: task.description,
    isDone: task.done,
    doneAt: task.done_at,
    dueAt: task.due_date,
    repeatAfterSeconds: task.repeat_after,
    repeatMode: task.repeat_mode,
    createdAt: task.created,
    updatedAt: task.updated,
  }));

export const taskDocumentSchema = z.record(z.string(), z.unknown());

export const projectSchema = z.object({
  id: z.int(),
  title: z.string(),
  is_archived: z.boolean(),
  parent_project_id: z.int().nullish(),
  max_permission: z.int().nullish(),
  owner: z.object({username: z.string()}).nullish(),
});

const authMethodSchema = z.object({enabled: z.boolean()});

export const serverInfoSchema = z.object({
  version: z.string(),
  auth: z.object({local: authMethodSchema, ldap: authMethodSchema.nullish()}),
});

export const userSchema = z.object({
  username: z.string(),
  settings: z.object({default_project_id: z.int()}).nullish(),
});

export const tokenSchema = z.object({token: z.string().min(1)});

export const messageSchema = z.object({message: z.string(), code: z.int().optional()});

export function formatServerTime(timestamp: number): string {
  return new Date(timestamp).toISOString().replace(/\.\d+/, '');
}

/** Returns the JSON properties for the fields that are present in `fields`. */
export function serializeTaskFields(fields: Partial<RemoteTaskFields>): Record<string, unknown> {
  const {dueAt} = fields;
  const properties = {
    title: fields.title,
    description: fields.description,
    done: fields.isDone,
    due_date: typeof dueAt === 'number' ? formatServerTime(dueAt) : dueAt,
    repeat_after: fields.repeatAfterSeconds,
    repeat_mode: fields.repeatMode,
  };
  return Object.fromEntries(Object.entries(properties).filter(([, value]) => value !== undefined));
}
