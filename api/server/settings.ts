import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import addressparser from 'nodemailer/lib/addressparser';
import * as v from 'valibot';
import { OperatorError } from './operator-error';

const MIN_SECRET_LENGTH = 32;
const MAX_DATABASE_TIMEOUT_SECONDS = 3600;
const NAMED_PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** Reports any issue of `schema` as `expectation`, and never quotes the value, which may be secret. */
function defineSetting<Schema extends v.GenericSchema>(expectation: string, schema: Schema) {
  return v.message(schema, ({ input }) =>
    input === undefined ? `is not set. It must be ${expectation}` : `must be ${expectation}`,
  );
}

function isProxyAddress(text: string): boolean {
  const [address = '', prefixLength] = text.split('/');
  if (!isIP(address)) return NAMED_PROXY_RANGES.includes(text);
  return prefixLength === undefined || ipaddr.isValidCIDR(text);
}

const integerText = v.pipe(v.string(), v.toNumber(), v.integer());

const trustedProxies = v.pipe(
  v.string(),
  v.transform((text) => (/^\d+$/.test(text) ? Number(text) : text.split(/[\s,]+/))),
  v.check((proxies) => typeof proxies === 'number' || proxies.every(isProxyAddress)),
);

const publicUrl = v.pipe(
  v.string(),
  v.url(),
  v.regex(/^https:\/\/[^?#@]+$/i),
  v.transform((url) => new URL(url).href.replace(/\/+$/, '')),
);

const settingsSchema = v.object({
  DATABASE_URL: defineSetting(
    'an address like postgres://user:password@host:5432/tidecall',
    v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//)),
  ),
  DATABASE_TIMEOUT_SECONDS: defineSetting(
    `a whole number of seconds from 1 to ${MAX_DATABASE_TIMEOUT_SECONDS}`,
    v.optional(v.pipe(integerText, v.minValue(1), v.maxValue(MAX_DATABASE_TIMEOUT_SECONDS)), '10'),
  ),
  TOKEN_SECRET: defineSetting(
    `${MIN_SECRET_LENGTH} or more random characters`,
    v.pipe(v.string(), v.minCodePoints(MIN_SECRET_LENGTH)),
  ),
  PHOTO_DIR: defineSetting('the directory that keeps the photos', v.string()),
  SMTP_URL: defineSetting(
    'an address like smtps://user:password@host:465',
    v.pipe(v.string(), v.url(), v.regex(/^smtps?:\/\/[^/?#]/i)),
  ),
  MAIL_FROM: defineSetting(
    'a sender like "Tidecall <alerts@example.org>"',
    v.pipe(
      v.string(),
      v.check((text) => Boolean(addressparser(text)[0]?.address?.includes('@'))),
    ),
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: defineSetting(
    'a port number',
    v.optional(v.pipe(integerText, v.minValue(0), v.maxValue(65_535)), '4000'),
  ),
  TRUST_PROXY: defineSetting(
    'the number of proxies in front of the server, or their addresses',
    v.optional(trustedProxies, 'loopback'),
  ),
  PUBLIC_URL: defineSetting('an address like https://tidecall.example.org', v.optional(publicUrl)),
  APNS_KEY_FILE: v.optional(v.string()),
  APNS_KEY_ID: v.optional(v.string()),
  APNS_TEAM_ID: v.optional(v.string()),
  APNS_BUNDLE_ID: v.optional(v.string()),
  APNS_ENVIRONMENT: defineSetting(
    'production or sandbox',
    v.optional(v.picklist(['production', 'sandbox']), 'production'),
  ),
  FCM_KEY_FILE: v.optional(v.string()),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  // Every key is present, so that an unset one is reported with its own message.
  const given = Object.keys(settingsSchema.entries).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const result = v.safeParse(settingsSchema, Object.fromEntries(given), { abortPipeEarly: true });
  if (result.success) return result.output;
  const faults = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`);
  throw new OperatorError([...faults, 'Every setting is listed in .env.example.'].join('\n'));
}
