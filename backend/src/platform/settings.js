import { z } from 'zod';

const webUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' });

/** Each setting is read from the environment variable of the same name in UPPER_SNAKE_CASE. */
const settingsSchema = z.object({
  databaseUrl: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  databasePoolSize: z.coerce.number().int().min(2).default(10),
  smtpUrl: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  mailFrom: z.string(),
  publicUrl: webUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  secretKey: z.string().min(32, 'must have at least 32 characters'),
  uploadsDirectory: z.string(),
  contactEmail: z.email('must be an e-mail address'),
  termsUrl: webUrlSchema,
  privacyUrl: webUrlSchema,
  androidStoreUrl: webUrlSchema.optional(),
  iosStoreUrl: webUrlSchema.optional(),
  host: z.string().default('127.0.0.1'),
  port: z.coerce.number().int().min(0).max(65535).default(4000),
  trustedProxies: z.string().default('loopback'),
  logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const toVariableName = (settingName) => settingName.replace(/[A-Z]/g, '_$&').toUpperCase();

export class SettingsError extends Error {}

/**
 * Reads the settings from `environment`. An empty variable counts as unset.
 * @throws {SettingsError} naming every missing or invalid variable
 */
export const parseSettings = (environment) => {
  const values = Object.fromEntries(
    Object.keys(settingsSchema.shape).map((name) => [
      name,
      environment[toVariableName(name)] || undefined,
    ]),
  );
  const result = settingsSchema.safeParse(values);
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path: [name], message }) =>
      `  ${toVariableName(name)}: ${values[name] ? message : 'is not set'}`,
  );
  throw new SettingsError(`Invalid settings (see .env.example):\n${lines.join('\n')}`);
};
