/** The settings that every server needs. An optional service reads its own with `readSettings`. */
import { resolve } from 'node:path';
import { pickBy } from 'lodash-es';
import { z } from 'zod';

export const serverSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
    .overwrite((url) => url.replace(/\/+$/, '')),
  MEDIA_DIR: z.string().overwrite((folder) => resolve(folder)),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535),
  HOST: z.string().default('0.0.0.0'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUST_PROXY: z.string().optional(),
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
