import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { TextField, type TextFieldProps } from '../../components/text-field';
import { useErrorWords } from '../../hooks/use-error-words';
import type { AccountForm } from './use-account-form';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and the autofill hint of each field. */
const KINDS = {
  displayName: { autoComplete: 'name', autoCapitalize: 'words' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  email: { autoComplete: 'email', inputMode: 'email', ...AS_TYPED },
  login: { autoComplete: 'username', inputMode: 'email', ...AS_TYPED },
  code: { autoComplete: 'one-time-code', inputMode: 'numeric' },
  password: { autoComplete: 'new-password', ...AS_TYPED },
  currentPassword: { autoComplete: 'current-password', ...AS_TYPED },
} satisfies Record<string, TextInputProps>;

const LABEL_KEYS = {
  displayName: 'account.fields.displayName',
  phone: 'account.fields.phone',
  email: 'account.fields.email',
  login: 'credentials.login',
  code: 'account.fields.code',
  password: 'credentials.password',
  currentPassword: 'credentials.password',
} as const;

type FieldName = keyof typeof KINDS;

interface Props<Name extends FieldName> extends Partial<TextFieldProps> {
  form: AccountForm<Name>;
  name: NoInfer<Name>;
  /** Where the return key goes. In the last field it submits. */
  next?: NoInfer<Name>;
}

export function AccountField<Name extends FieldName>({ form, name, next, ...props }: Props<Name>) {
  const { t } = useTranslation();
  const { forProblem } = useErrorWords();
  const [revealed, setRevealed] = useState(false);
  const kind: FieldName = name;
  const isPassword = kind === 'password' || kind === 'currentPassword';

  return (
    <TextField
      ref={(input) => form.registerInput(name, input)}
      label={t(LABEL_KEYS[kind])}
      value={form.values[name]}
      onChangeText={(value) => form.setValue(name, value)}
      error={forProblem(form.problems[name])}
      enterKeyHint={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={next ? () => form.focusInput(next) : form.submit}
      secureTextEntry={isPassword && !revealed}
      trailing={
        isPassword && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'account.hidePassword' : 'account.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )
      }
      {...KINDS[kind]}
      {...props}
    />
  );
}
