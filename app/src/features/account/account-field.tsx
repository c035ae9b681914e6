import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { TextField, type TextFieldProps } from '../../components/text-field';
import { useErrorWords } from '../../hooks/use-error-words';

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

interface Props<Typed extends FieldValues, Clean> extends Partial<TextFieldProps> {
  form: {
    control: Control<Typed, unknown, Clean>;
    setFocus: (name: Path<Typed>) => void;
    submit: () => void;
  };
  name: NoInfer<Path<Typed>> & keyof typeof KINDS;
  /** Where the return key goes. In the last field it submits. */
  next?: NoInfer<Path<Typed>>;
}

export function AccountField<Typed extends FieldValues, Clean>({
  form,
  name,
  next,
  ...props
}: Props<Typed, Clean>) {
  const { t } = useTranslation();
  const { forProblem } = useErrorWords();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const [revealed, setRevealed] = useState(false);
  const kind: keyof typeof KINDS = name;
  const isPassword = kind === 'password' || kind === 'currentPassword';

  return (
    <TextField
      ref={ref}
      label={t(LABEL_KEYS[kind])}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={forProblem(fieldState.error?.message)}
      enterKeyHint={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={next ? () => form.setFocus(next) : form.submit}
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
