import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const MIN_SECRET_LENGTH = 32;
const MAX_DATABASE_TIMEOUT_SECONDS = 3600;

function must(be: string) {
  return {
    error: ({ input }: { input?: unknown }) =>
      input === undefined ? `is not set. It must be ${be}` : `must be ${be}`,
  };
}

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustedProxies = z
  .string()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : text.split(/[\s,]+/)))
  .refine(
    (proxies) => typeof proxies === 'number' || z.array(proxyAddress).safeParse(proxies).success,
    must('the number of proxies in front of the server, or their addresses'),
  );

const publicUrl = z
  .url({ protocol: /^https$/, ...must('an address like https://tidecall.example.org') })
  .regex(/^[^?#@]+$/)
  .transform((url) => new URL(url).href.replace(/\/+$/, ''));

const settingsSchema = z.object({
  DATABASE_URL: z
    .string(must('an address like postgres://user:password@host:5432/tidecall'))
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_TIMEOUT_SECONDS: z.coerce
    .number(must(`a whole number of seconds from 1 to ${MAX_DATABASE_TIMEOUT_SECONDS}`))
    .int()
    .min(1)
    .max(MAX_DATABASE_TIMEOUT_SECONDS)
    .default(10),
  TOKEN_SECRET: z
    .string(must(`${MIN_SECRET_LENGTH} or more random characters`))
    .min(MIN_SECRET_LENGTH),
  PHOTO_DIR: z.string(must('the directory that keeps the photos')),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    ...must('an address like smtps://user:password@host:465'),
  }),
  MAIL_FROM: z
    .string(must('a sender like "Tidecall <alerts@example.org>"'))
    .refine((text) => addressparser(text)[0]?.address?.includes('@')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(must('a port number')).int().min(0).max(65_535).default(4000),
  TRUST_PROXY: trustedProxies.default(['loopback']),
  PUBLIC_URL: publicUrl.optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_ENVIRONMENT: z
    .enum(['production', 'sandbox'], must('production or sandbox'))
    .default('production'),
  FCM_KEY_FILE: z.string().optional(),
});
export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new OperatorError([...faults, 'Every setting is listed in .env.example.'].join('\n'));
}
