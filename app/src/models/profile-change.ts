import { changesLogin } from '@tidecall/core/accounts/login';
import {
  profileChangeSchema,
  type Profile,
  type ProfileChange,
} from '@tidecall/core/accounts/schemas';
import { tryParse } from '@tidecall/core/base-schemas';
import * as v from 'valibot';

/** `profile` may be stale, so sending an untouched field could undo a change made on another phone. */
export function omitUnchangedFields(profile: Profile, change: ProfileChange): ProfileChange {
  const { displayName, phone, email, currentPassword } = change;
  return {
    ...(displayName !== profile.displayName && { displayName }),
    ...(phone !== profile.phone && { phone }),
    ...(email !== profile.email && { email }),
    ...(currentPassword && { currentPassword }),
  };
}

/** Whether the text of a form, valid or not, differs from the login of `profile`. */
export function isLoginEdited(profile: Profile, typed: { email?: string | null; phone?: string }) {
  const { email, phone } = profileChangeSchema.entries;
  const parsedEmail = v.safeParse(email, typed.email);
  return changesLogin(profile, {
    email: parsedEmail.success ? parsedEmail.output : typed.email,
    phone: tryParse(phone, typed.phone),
  });
}
