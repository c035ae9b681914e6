import { changesLogin } from '@tidecall/core/accounts/login';
import {
  profileChangeSchema,
  type Profile,
  type ProfileChange,
} from '@tidecall/core/accounts/schemas';
import { tryParse } from '@tidecall/core/base-schemas';
import * as v from 'valibot';

/**
 * The stored profile may be stale, so a comparison with it can't decide what to send: an untouched
 * field could undo another phone's change, and a restored one must undo an unconfirmed request.
 */
export function pickEditedFields(change: ProfileChange, editedNames: string[]): ProfileChange {
  const { displayName, phone, email, currentPassword } = change;
  return {
    ...(editedNames.includes('displayName') && { displayName }),
    ...(editedNames.includes('phone') && { phone }),
    ...(editedNames.includes('email') && { email }),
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
