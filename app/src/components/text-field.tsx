import { tva } from '@gluestack-ui/nativewind-utils/tva';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../hooks/use-palette';
import { Field, type FieldProps } from './field';

const classes = tva({
  base: 'min-h-14 min-w-0 rounded-2xl border border-edge bg-card px-4 py-3 font-sans text-[1.0625rem] text-ink focus:border-accent',
  variants: {
    invalid: { true: 'border-2 border-danger focus:border-danger' },
    multiline: { true: 'min-h-24' },
  },
});

interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare input, for controls that draw their own label. */
export function TextBox({ label, invalid, multiline, className, ...props }: TextBoxProps) {
  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      placeholderTextColor={usePalette().muted}
      className={classes({ invalid, multiline, class: className })}
      {...props}
    />
  );
}

export type TextFieldProps = FieldProps & Omit<TextBoxProps, 'invalid'>;

export function TextField({ label, hint, error, ...props }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox
        label={label}
        invalid={error !== undefined}
        accessibilityHint={error ?? hint}
        {...props}
      />
    </Field>
  );
}
