import { APP_SCHEME } from '@chalklane/common/brand';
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
  appLinkPrefix: z.string().default(`${APP_SCHEME}://`),
  googleClientId: z.string().optional(),
  googleClientSecret: z.string().optional(),
  googleIssuerUrl: webUrlSchema.default('https://accounts.google.com'),
  appleClientId: z.string().optional(),
  appleTeamId: z.string().optional(),
  appleKeyId: z.string().optional(),
  applePrivateKey: z
    .string()
    .startsWith('-----BEGIN PRIVATE KEY-----', 'must be the content of the .p8 file')
    .transform((key) => key.replaceAll('\\n', '\n'))
    .optional(),
  appleIssuerUrl: webUrlSchema.default('https://appleid.apple.com'),
  host: z.string().default('127.0.0.1'),
  port: z.coerce.number().int().min(0).max(65535).default(4000),
  trustedProxies: z.string().default('loopback'),
  logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** The settings of a group are set together or not at all. */
const SETTING_GROUPS = [
  ['googleClientId', 'googleClientSecret'],
  ['appleClientId', 'appleTeamId', 'appleKeyId', 'applePrivateKey'],
];

const requireStartedGroups = (values) => {
  const names = SETTING_GROUPS.filter((group) => group.some((name) => values[name])).flat();
  return settingsSchema.required(Object.fromEntries(names.map((name) => [name, true])));
};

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
  const result = requireStartedGroups(values).safeParse(values);
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path: [name], message }) =>
      `  ${toVariableName(name)}: ${values[name] ? message : 'is not set'}`,
  );
  throw new SettingsError(`Invalid settings (see .env.example):\n${lines.join('\n')}`);
};
