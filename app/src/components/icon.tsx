import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import type { ColourName } from '../config/theme';
import { usePalette } from '../hooks/use-palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 22, colour = 'accent' }: Props) {
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Ionicons name={name} size={size} color={usePalette()[colour]} />
    </View>
  );
}
