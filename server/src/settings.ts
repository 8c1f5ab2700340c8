import { z } from 'zod';

const KEY_BYTES = 32;

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });

const KEYS_RULE = `must be base64 keys of ${KEY_BYTES} bytes, separated by commas`;
const PORT_RULE = 'must be a port number';
const SENDER_RULE = 'must be a sender like "Twinporch <hello@example.com>"';

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/twinporch'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string(SENDER_RULE).includes('@', SENDER_RULE),
  PUBLIC_URL: address(/^https?$/, 'https://example.com').transform(url => url.replace(/\/+$/, '')),
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE),
  DATA_KEYS: z
    .string(KEYS_RULE)
    .transform(keys => keys.split(',').map(key => Buffer.from(key.trim(), 'base64')))
    .refine(keys => keys.every(key => key.length === KEY_BYTES), KEYS_RULE),
  HOST: z.string().default('0.0.0.0'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** Throws one line that names every setting that is missing or wrong. */
export const readSettings = (environment: Record<string, string | undefined>): Settings => {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const faults = result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(faults.join('; '));
};
