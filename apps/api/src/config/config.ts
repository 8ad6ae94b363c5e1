import * as z from 'zod';

import { describeIssues } from '../common/validation';

export const CONFIG = Symbol('Config');

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureUrl(value: string): boolean {
  const url = new URL(value);
  return url.protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(url.hostname);
}

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be a SHA-256 fingerprint with colons');

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(isSecureUrl, 'must use https, except on localhost')
    .transform((url) => new URL(url).origin),
  AUTH_SECRET: z.string().min(32),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  IOS_BUNDLE_ID: z.string().optional(),
  IOS_TEAM_ID: z.string().optional(),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprintSchema))
    .default([]),
});
export type Config = z.infer<typeof configSchema>;

/** A zod error map. Other issues keep their default message. */
export function describeMissingValue(issue: z.core.$ZodRawIssue): string | undefined {
  return issue.input === undefined ? 'is required' : undefined;
}

function parseEnvironment<Result>(
  schema: z.ZodType<Result>,
  environment: NodeJS.ProcessEnv,
): Result {
  // Compose and .env files pass an unset variable as an empty string.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, { error: describeMissingValue });
  if (!result.success) {
    throw new Error(`Invalid environment. ${describeIssues(result.error.issues)}`);
  }
  return result.data;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
