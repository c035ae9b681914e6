import * as v from 'valibot';
import { emailAddress, utcTimestamp } from '../base-schemas';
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
const displayName = v.pipe(
  boundedText(MAX_NAME_CHARACTERS),
  v.check((text) => VISIBLE_CHARACTER.test(text), problem('required')),
);
const phone = v.pipe(
  phoneOrEmpty,
  v.check((text) => text !== '', problem('required')),
);
const email = v.nullable(
  v.pipe(
    v.string(problem('email_invalid')),
    v.maxCodePoints(MAX_EMAIL_LENGTH, problem('too_long')),
    v.transform((text) => tidyEmail(text) || null),
    v.check((text) => text === null || v.is(emailAddress, text), problem('email_invalid')),
  ),
);
const language = v.picklist(LANGUAGES, problem('invalid'));
const login = v.pipe(
  storableString,
  v.maxCodePoints(MAX_EMAIL_LENGTH, problem('too_long')),
  v.transform(tidyLogin),
  v.nonEmpty(problem('required')),
);
const anyPassword = v.pipe(
  storableString,
  v.nonEmpty(problem('required')),
  v.maxCodePoints(MAX_PASSWORD_LENGTH, problem('too_long')),
);
const newPassword = v.pipe(
  anyPassword,
  v.minCodePoints(MIN_PASSWORD_LENGTH, problem('password_too_short')),
);

export const profileSchema = v.object({
  id: v.string(),
  authId: v.pipe(
    v.string(),
    v.description('The login: the e-mail if there is one, else the phone number'),
  ),
  displayName: v.string(),
  phone: v.string(),
  email: v.nullable(v.string()),
  language: v.picklist(LANGUAGES),
  role: v.picklist(['reporter', 'reviewer']),
  createdAt: utcTimestamp,
});
export type Profile = v.InferOutput<typeof profileSchema>;

export const registrationSchema = v.object({
  displayName,
  phone,
  email: v.optional(email, null),
  password: newPassword,
  language: v.optional(language, 'en'),
});
export type Registration = v.InferOutput<typeof registrationSchema>;

export const credentialsSchema = v.object({ login, password: anyPassword });
export type Credentials = v.InferOutput<typeof credentialsSchema>;

export const refreshTokenSchema = v.object({
  refreshToken: v.pipe(storableString, v.nonEmpty(problem('required')), v.maxCodePoints(512)),
});

export const signInSchema = v.object({
  accessToken: v.string(),
  refreshToken: v.string(),
  backgroundToken: v.pipe(
    v.optional(v.string()),
    v.description('Lives as long as the session, and can only send reports, updates and photos'),
  ),
  user: profileSchema,
});
export type SignIn = v.InferOutput<typeof signInSchema>;

const currentPassword = v.pipe(
  storableString,
  v.maxCodePoints(MAX_PASSWORD_LENGTH, problem('too_long')),
  v.description('Required if the change alters the login'),
);
export const profileChangeSchema = v.partial(
  v.object({ displayName, phone, email, language, currentPassword }),
);
export type ProfileChange = v.InferOutput<typeof profileChangeSchema>;

export const pushDeviceSchema = v.object({
  platform: v.picklist(['ios', 'android'], problem('invalid')),
  // The token becomes part of a gateway's URL.
  token: v.pipe(v.string(problem('invalid')), v.regex(/^[\w:-]{1,1024}$/, problem('invalid'))),
});
export type PushDevice = v.InferOutput<typeof pushDeviceSchema>;

export const resetRequestSchema = v.object({ login });

export const passwordResetSchema = v.object({
  login,
  code: v.pipe(
    v.string(problem('code_wrong')),
    v.transform((text) => text.normalize('NFKC').replace(/[\s-]/g, '')),
    v.regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`), problem('code_wrong')),
  ),
  password: newPassword,
});
export type PasswordReset = v.InferOutput<typeof passwordResetSchema>;
