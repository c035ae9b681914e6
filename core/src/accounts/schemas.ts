import { z } from 'zod';
import { problem } from '../errors';
import { boundedText, phoneOrEmpty, storableString } from '../field-schemas';
import { LANGUAGES } from '../language';
import {
  MAX_NAME_CHARACTERS,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_DIGITS,
} from './limits';
import { tidyEmail, tidyLogin } from './login';

const MAX_EMAIL_LENGTH = 254;

const VISIBLE_CHARACTER = /[^\s\u200B-\u200F\u2060]/;
const displayName = boundedText(MAX_NAME_CHARACTERS).refine(
  (text) => VISIBLE_CHARACTER.test(text),
  problem('required'),
);
const phone = phoneOrEmpty.refine((text) => text !== '', problem('required'));
const email = z
  .string(problem('email_invalid'))
  .max(MAX_EMAIL_LENGTH, problem('too_long'))
  .transform((text) => tidyEmail(text) || null)
  .pipe(z.email(problem('email_invalid')).nullable())
  .nullable();
const language = z.enum(LANGUAGES, problem('invalid'));
const login = storableString.max(MAX_EMAIL_LENGTH, problem('too_long')).overwrite(tidyLogin).min(1);
const anyPassword = storableString.min(1).max(MAX_PASSWORD_LENGTH, problem('too_long'));
const newPassword = anyPassword.min(MIN_PASSWORD_LENGTH, problem('password_too_short'));

export const profileSchema = z.object({
  id: z.string(),
  authId: z.string().describe('The login: the e-mail if there is one, else the phone number'),
  displayName: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  language: z.enum(LANGUAGES),
  role: z.enum(['reporter', 'reviewer']),
  createdAt: z.iso.datetime(),
});
export type Profile = z.infer<typeof profileSchema>;

export const registrationSchema = z.object({
  displayName,
  phone,
  email: email.default(null),
  password: newPassword,
  language: language.default('en'),
});
export type Registration = z.output<typeof registrationSchema>;

export const credentialsSchema = z.object({ login, password: anyPassword });
export type Credentials = z.output<typeof credentialsSchema>;

export const refreshTokenSchema = z.object({ refreshToken: storableString.min(1).max(512) });

export const signInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  backgroundToken: z
    .string()
    .optional()
    .describe('Lives as long as the session, and can only send reports, updates and photos'),
  user: profileSchema,
});
export type SignIn = z.infer<typeof signInSchema>;

const currentPassword = storableString
  .max(MAX_PASSWORD_LENGTH, problem('too_long'))
  .describe('Required if the change alters the login');
export const profileChangeSchema = z
  .object({ displayName, phone, email, language, currentPassword })
  .partial();
export type ProfileChange = z.output<typeof profileChangeSchema>;

export const pushDeviceSchema = z.object({
  platform: z.enum(['ios', 'android'], problem('invalid')),
  // The token becomes part of a gateway's URL.
  token: z.string(problem('invalid')).regex(/^[\w:-]{1,1024}$/),
});
export type PushDevice = z.output<typeof pushDeviceSchema>;

export const resetRequestSchema = z.object({ login });

export const passwordResetSchema = z.object({
  login,
  code: z
    .string(problem('code_wrong'))
    .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`)),
  password: newPassword,
});
export type PasswordReset = z.output<typeof passwordResetSchema>;
