// A name or number given at sign-in or registration may correct the contact fields of a waiting
// report. These functions carry that correction back to it.
import type { Profile } from '@tidecall/core/accounts/schemas';
import { parsePhone } from '@tidecall/core/phone';
import type { ReportForm } from './report-form';

export type ContactCorrection = (
  form: ReportForm,
  account: Pick<Profile, 'authId' | 'displayName' | 'phone'>,
) => ReportForm;

// One wrong digit, or two that are swapped.
const MAX_MISTYPED_DIGITS = 2;

/** Infinity if `typedPhone` is empty, invalid or of another length than `accountPhone`. */
function countDifferentDigits(typedPhone: string, accountPhone: string): number {
  const parsed = parsePhone(typedPhone);
  if (!parsed.ok || parsed.phone.length !== accountPhone.length) return Infinity;
  return [...parsed.phone].filter((digit, index) => digit !== accountPhone[index]).length;
}

/** A contact field that a sighting left empty stays empty. */
export const withRegisteredContact: ContactCorrection = (form, { displayName, phone }) => {
  const keepsName = ['', displayName].includes(form.contactName.trim());
  const keepsPhone =
    !form.contactPhone.trim() || countDifferentDigits(form.contactPhone, phone) === 0;
  return {
    ...form,
    contactName: keepsName ? form.contactName : displayName,
    contactPhone: keepsPhone ? form.contactPhone : phone,
  };
};

/** A phone login replaces only a typo of itself: any other number may be a companion's. */
export const withSignedInContact: ContactCorrection = (form, { authId }) => {
  const digitCount = countDifferentDigits(form.contactPhone, authId);
  const isTypo = digitCount > 0 && digitCount <= MAX_MISTYPED_DIGITS;
  return isTypo ? { ...form, contactPhone: authId } : form;
};
