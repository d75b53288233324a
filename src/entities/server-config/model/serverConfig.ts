import {z} from 'zod';

export const serverConfigSchema = z.object({
  baseUrl: z.string(),
  serverVersion: z.string(),
  authKind: z.enum(['password', 'token']),
  username: z.string().nullable(),
  defaultProjectId: z.int(),
  lastSyncAt: z.number().nullable(),
  /** `error`: the server refused the credentials, and the user must sign in again. */
  status: z.enum(['ok', 'error']),
});

/** The non-secret part of a connection. A disconnected app has none. */
export type ServerConfig = z.infer<typeof serverConfigSchema>;
