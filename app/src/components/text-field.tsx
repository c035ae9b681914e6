import { tva } from '@gluestack-ui/nativewind-utils/tva';
import { use, useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../hooks/use-palette';
import { Field, type FieldProps } from './field';
import { WindowShownContext } from './modal-window';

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
export function TextBox({
  label,
  invalid,
  multiline,
  autoFocus,
  className,
  ref,
  ...props
}: TextBoxProps) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);
  // Android raises no keyboard for a focus that comes before the modal's window is shown.
  const isWindowShown = use(WindowShownContext);
  useEffect(() => {
    if (autoFocus && isWindowShown) inputRef.current?.focus();
  }, [autoFocus, isWindowShown]);

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      multiline={multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      placeholderTextColor={usePalette().muted}
      className={classes({ invalid, multiline, class: className })}
      {...props}
    />
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextBoxProps, 'invalid'> {
  /** A button inside the box, at its end. */
  trailing?: ReactNode;
}

export function TextField({ label, hint, error, trailing, ...props }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <View className="justify-center">
        <TextBox
          label={label}
          invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          className={trailing ? 'pr-14' : undefined}
          {...props}
        />
        {trailing && <View className="absolute right-0">{trailing}</View>}
      </View>
    </Field>
  );
}
