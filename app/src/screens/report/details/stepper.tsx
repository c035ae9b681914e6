import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/icon-button';

interface Step {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

export function Stepper({ down, up, children }: { down: Step; up: Step; children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon="remove" className="border border-edge bg-accent-tint" {...down} />
      <View className="flex-1">{children}</View>
      <IconButton icon="add" className="border border-edge bg-accent-tint" {...up} />
    </View>
  );
}
