import {z} from 'zod';

export const SNOOZE_CHOICES_MINUTES = [5, 10, 15, 30, 60] as const;
export const ON_TIME_GRACE_CHOICES_MINUTES = [0, 15, 60] as const;

/** A missing or invalid value takes its default, and leaves the other settings intact. */
export const settingsSchema = z.object({
  defaultAlertTime: z.iso.time({precision: -1}).catch('09:00'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  lightPalette: z.enum(['paper', 'ice']).catch('paper'),
  darkPalette: z.enum(['phosphor', 'ember', 'chalk', 'violet']).catch('phosphor'),
  hapticsEnabled: z.boolean().catch(true),
  snoozeMinutes: z.literal(SNOOZE_CHOICES_MINUTES).catch(10),
  onTimeGraceMinutes: z.literal(ON_TIME_GRACE_CHOICES_MINUTES).catch(0),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
