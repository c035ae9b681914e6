import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { Icon } from './icon';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={20} colour="danger" />
      <Text variant="label" colour="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" colour="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
