import path from 'node:path';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

const FINGERPRINT_PATTERN = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'expected an https:// URL' });

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'expected an email address'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' }),
  UPLOAD_DIRECTORY: z.string(),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  OPERATOR_NAME: z.string().optional(),
  SUPPORT_EMAIL: z.email('expected an email address').optional(),
  APP_STORE_URL: httpsUrlSchema.optional(),
  PLAY_STORE_URL: httpsUrlSchema.optional(),
  APPLE_APP_ID: z
    .string()
    .regex(/^\w+\.[\w.-]+$/, 'expected TEAMID.bundleId')
    .optional(),
  ANDROID_PACKAGE_NAME: z.string().default('app.amberlap'),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(z.string().trim().toUpperCase().regex(FINGERPRINT_PATTERN, 'expected SHA-256')))
    .optional(),
});

function parseEnvironment(schema, environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path: [name], message }) =>
    name in variables ? `${name} is invalid: ${message}` : `${name} is missing`,
  );
  throw new Error(messages.join('; '));
}

export const loadDatabaseUrl = environment =>
  parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;

/** Throws an error that names every missing or invalid variable, without its value. */
export function loadConfig(environment) {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  const [sender] = parseAddresses(variables.MAIL_FROM);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    uploadDirectory: path.resolve(variables.UPLOAD_DIRECTORY),
    trustProxyHops: variables.TRUST_PROXY_HOPS,
    port: variables.PORT,
    host: variables.HOST,
    logLevel: variables.LOG_LEVEL,
    operatorName: variables.OPERATOR_NAME ?? (sender.name || sender.address),
    supportEmail: variables.SUPPORT_EMAIL ?? sender.address,
    appStoreUrl: variables.APP_STORE_URL,
    playStoreUrl: variables.PLAY_STORE_URL,
    appleAppId: variables.APPLE_APP_ID,
    androidPackageName: variables.ANDROID_PACKAGE_NAME,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
  };
}
