import { z } from 'zod';

type BuildSettings = {
  gatewayUuids: { service: string; write: string; notify: string };
  monitorUrls: { event: string; deletion: string } | null;
};

// `z.uuid` demands the version bits of RFC 9562, which vendors' Bluetooth UUIDs often lack.
const uuidSchema = z.guid('expected a 128-bit UUID').toLowerCase();
const httpsUrlSchema = z.url('expected a URL').startsWith('https://', 'expected the prefix https://');

const variablesSchema = z.object({
  // The defaults are those of the Nordic UART Service.
  EXPO_PUBLIC_GATEWAY_SERVICE_UUID: uuidSchema.default('6e400001-b5a3-f393-e0a9-e50e24dcca9e'),
  EXPO_PUBLIC_GATEWAY_WRITE_UUID: uuidSchema.default('6e400002-b5a3-f393-e0a9-e50e24dcca9e'),
  EXPO_PUBLIC_GATEWAY_NOTIFY_UUID: uuidSchema.default('6e400003-b5a3-f393-e0a9-e50e24dcca9e'),
  EXPO_PUBLIC_MONITOR_EVENT_URL: httpsUrlSchema.optional(),
  EXPO_PUBLIC_MONITOR_DELETION_URL: httpsUrlSchema.optional(),
}).refine(variables => variables.EXPO_PUBLIC_MONITOR_EVENT_URL || !variables.EXPO_PUBLIC_MONITOR_DELETION_URL, {
  path: ['EXPO_PUBLIC_MONITOR_EVENT_URL'],
  error: 'required when the deletion URL is set',
}).refine(variables => variables.EXPO_PUBLIC_MONITOR_DELETION_URL || !variables.EXPO_PUBLIC_MONITOR_EVENT_URL, {
  path: ['EXPO_PUBLIC_MONITOR_DELETION_URL'],
  error: 'required when the event URL is set',
});

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function readBuildSettings(): BuildSettings {
  // Expo inlines a variable only where its full name follows `process.env`.
  const variables: Record<string, string | undefined> = {
    EXPO_PUBLIC_GATEWAY_SERVICE_UUID: process.env.EXPO_PUBLIC_GATEWAY_SERVICE_UUID || undefined,
    EXPO_PUBLIC_GATEWAY_WRITE_UUID: process.env.EXPO_PUBLIC_GATEWAY_WRITE_UUID || undefined,
    EXPO_PUBLIC_GATEWAY_NOTIFY_UUID: process.env.EXPO_PUBLIC_GATEWAY_NOTIFY_UUID || undefined,
    EXPO_PUBLIC_MONITOR_EVENT_URL: process.env.EXPO_PUBLIC_MONITOR_EVENT_URL || undefined,
    EXPO_PUBLIC_MONITOR_DELETION_URL: process.env.EXPO_PUBLIC_MONITOR_DELETION_URL || undefined,
  };

  const { data, error } = variablesSchema.safeParse(variables);
  if (error) {
    const messages = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `Invalid build setting ${name}=${variables[name] ?? ''}: ${message}`;
    });
    throw new Error(messages.join('\n'));
  }

  const { EXPO_PUBLIC_MONITOR_EVENT_URL: event, EXPO_PUBLIC_MONITOR_DELETION_URL: deletion } = data;
  return {
    gatewayUuids: {
      service: data.EXPO_PUBLIC_GATEWAY_SERVICE_UUID,
      write: data.EXPO_PUBLIC_GATEWAY_WRITE_UUID,
      notify: data.EXPO_PUBLIC_GATEWAY_NOTIFY_UUID,
    },
    monitorUrls: event && deletion ? { event, deletion } : null,
  };
}
