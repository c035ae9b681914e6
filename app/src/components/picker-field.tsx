import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';

interface Props extends FieldProps {
  value: string;
  picture: ReactNode;
  onPress: () => void;
}

/** A field whose value is chosen on a sheet. */
export function PickerField({ value, picture, onPress, ...field }: Props) {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${value}`}
        onPress={onPress}
        className={clsx(
          'min-h-14 flex-row items-center gap-3 rounded-2xl bg-card px-3 py-1.5 active:opacity-70',
          field.error ? 'border-2 border-danger' : 'border border-edge',
        )}
      >
        {picture}
        <Text className="flex-1">{value}</Text>
        <Icon name="chevron-down" />
      </Pressable>
    </Field>
  );
}
