import { z } from 'zod';
import { gatewaySchema, MAX_NODE_COUNT, nodeSchema } from '@/lib/furniture/model';
import { nodeIdSchema } from '@/lib/gateway/frames';
import { LANGUAGES } from '@/lib/i18n/languages';

/** A change to any schema below needs a new version and a migration from every released one. */
export const FORMAT_VERSION = 1;
const version = z.literal(FORMAT_VERSION);

export const THEMES = ['system', 'light', 'dark'] as const;

export const furnitureRecord = {
  key: 'divan.furniture',
  schema: z.object({ version, gateway: gatewaySchema.nullable(), nodes: z.array(nodeSchema).max(MAX_NODE_COUNT) }),
};

export const settingsRecord = {
  key: 'divan.settings',
  schema: z.object({
    version,
    installId: z.uuid(),
    pinEnabled: z.boolean(),
    theme: z.enum(THEMES),
    /** `null` follows the device language. */
    language: z.enum(LANGUAGES).nullable(),
    /** `null` follows the app language. */
    speechLanguage: z.enum(LANGUAGES).nullable(),
    spokenStopEnabled: z.boolean(),
    analyticsEnabled: z.boolean(),
  }),
};

/** Timed runs that may be driving a motor, so that a launch after a crash can stop them. */
export const runsRecord = {
  key: 'divan.runs',
  schema: z.object({ version, runs: z.array(z.object({ nodeId: nodeIdSchema, endsAt: z.number() })) }),
};

/** Deletion requests that the monitoring service has not confirmed. It is the only record that a data reset keeps. */
export const deletionQueueRecord = {
  key: 'divan.deletionQueue',
  schema: z.object({ version, installIds: z.array(z.uuid()) }),
};

/** The only record in secure storage. */
export const pinRecord = {
  key: 'divan.pin',
  schema: z.object({
    version,
    pinHash: z.string().min(1),
    pinSalt: z.string().min(1),
    failedAttempts: z.int().nonnegative(),
    lockedUntil: z.iso.datetime().nullable(),
  }),
};

export type FurnitureRecord = z.infer<typeof furnitureRecord.schema>;
export type Settings = z.infer<typeof settingsRecord.schema>;
export type RunsRecord = z.infer<typeof runsRecord.schema>;
export type DeletionQueueRecord = z.infer<typeof deletionQueueRecord.schema>;
export type PinRecord = z.infer<typeof pinRecord.schema>;

export function createDefaultSettings(installId: string): Settings {
  return {
    version: FORMAT_VERSION,
    installId,
    pinEnabled: false,
    theme: 'system',
    language: null,
    speechLanguage: null,
    spokenStopEnabled: false,
    analyticsEnabled: false,
  };
}
