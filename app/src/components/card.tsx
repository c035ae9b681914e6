import { tva } from '@gluestack-ui/nativewind-utils/tva';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';
import { CARD_SHADOW } from '../config/theme';

const classes = tva({ base: 'gap-3 rounded-3xl border border-line bg-card p-4' });

export function Card({ className, ...props }: Omit<ViewProps, 'style'>) {
  return <View className={classes({ class: className })} style={CARD_SHADOW} {...props} />;
}

export function PressableCard({ className, ...props }: Omit<PressableProps, 'style'>) {
  return (
    <Pressable
      role="button"
      className={classes({ class: ['active:opacity-70', className] })}
      style={CARD_SHADOW}
      {...props}
    />
  );
}
