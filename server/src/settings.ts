/** The settings that every server needs. An optional service uses `readOptionalSettings`. */
import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { pickBy } from 'lodash-es';
import { z } from 'zod';

export const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
export const baseUrl = httpUrl.overwrite((url) => url.replace(/\/+$/, ''));

export const serverSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  PUBLIC_URL: baseUrl,
  MEDIA_DIR: z.string().overwrite((folder) => resolve(folder)),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535),
  HOST: z.string().default('0.0.0.0'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUST_PROXY: z.string().optional(),
  TERMS_URL: httpUrl.optional(),
  PRIVACY_URL: httpUrl.optional(),
  SUPPORT_URL: httpUrl.optional(),
});
export type Settings = z.infer<typeof serverSettings>;

/** Checks the environment. A blank value counts as unset, and the error names every faulty setting. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const given = pickBy(env, (value) => value?.trim());
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in given ? message : 'is not set'}`;
  });
  throw new Error(['Check these settings (.env.example lists them all):', ...faults].join('\n'));
}

/** Returns `undefined` when none of the schema's settings is set. Throws when only some of them are. */
export function readOptionalSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> | undefined {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]?.trim());
  return isConfigured ? readSettings(schema, environment) : undefined;
}

/** A setting that holds a path. Its value is the result of `parseFile` on the file's content. */
export function createFileSetting<Value>(
  description: string,
  parseFile: (content: Buffer) => Value,
): z.ZodType<Value, string> {
  return z.string().transform((path, context) => {
    try {
      return parseFile(readFileSync(path));
    } catch {
      // The parser's own message is omitted, because it can quote a private key.
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

export const appleKeyFile = createFileSetting('.p8 key file', (content) => {
  const key = createPrivateKey(content);
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Expected a P-256 key');
  return key;
});
