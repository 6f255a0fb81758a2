import { resolve } from 'node:path';
import { z } from 'zod';
import type { StoredLocation } from './database';
import { OperatorError } from './errors';

export type Environment = Readonly<Record<string, string | undefined>>;

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://…')
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUSTED_PROXIES: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(30_000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Reads settings from the environment. An empty value counts as unset. */
export function readSettings(env: Environment): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new OperatorError(`Bad settings.\n${problems.join('\n')}`);
}

export function databaseLocation({ DATABASE_URL, DATA_DIR }: Settings): StoredLocation {
  return DATABASE_URL
    ? { kind: 'server', url: DATABASE_URL }
    : { kind: 'folder', path: resolve(DATA_DIR) };
}
