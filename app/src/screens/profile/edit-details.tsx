import { profileChangeSchema, type Profile } from '@tidecall/core/accounts/schemas';
import { formatPhone } from '@tidecall/core/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { AccountField } from '../../features/account/account-field';
import { SubmitBar } from '../../features/account/submit-bar';
import { useAccountForm } from '../../features/account/use-account-form';
import { isLoginEdited, pickEditedFields } from '../../models/profile-change';
import { useEngine } from '../../providers/services';
import { showToast } from '../../stores/toast';

/** The form outlives its sheet, so a stray tap outside loses nothing typed but the password. */
export function EditDetails({ user }: { user: Profile }) {
  const { t } = useTranslation();
  const { session } = useEngine();
  const [open, setOpen] = useState(false);
  const form = useAccountForm(
    profileChangeSchema,
    {
      displayName: user.displayName,
      phone: formatPhone(user.phone),
      email: user.email ?? '',
      currentPassword: '',
    },
    async (change, { editedNames, clearEdits }) => {
      const { authId } = await session.updateProfile(pickEditedFields(change, editedNames));
      showToast(authId === user.authId ? t('profile.saved') : t('profile.newLogin', { authId }));
      clearEdits();
      setOpen(false);
    },
  );
  // The server also asks for it if another phone has made the number the login.
  const showsPassword =
    isLoginEdited(user, form.values) ||
    Boolean(form.values.currentPassword || form.problems.currentPassword);

  function closeSheet() {
    form.setValue('currentPassword', '');
    setOpen(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('profile.edit')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('profile.edit')}
          onClose={closeSheet}
          footer={<SubmitBar label={t('common.save')} form={form} />}
        >
          <AccountField form={form} name="displayName" next="phone" />
          <AccountField form={form} name="phone" next="email" hint={t('account.phoneHint')} />
          <AccountField
            form={form}
            name="email"
            next={showsPassword ? 'currentPassword' : undefined}
            hint={t(user.role === 'reviewer' ? 'account.reviewerEmailHint' : 'account.emailHint')}
          />
          {showsPassword && (
            <AccountField
              form={form}
              name="currentPassword"
              hint={t('account.currentPasswordHint')}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
