import { tva } from '@gluestack-ui/nativewind-utils/tva';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { usePalette } from '../hooks/use-palette';
import { guardAgainstDoubleTap } from './double-tap-guard';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const LABEL_COLOURS = {
  primary: 'on-accent',
  secondary: 'accent',
  quiet: 'accent',
  alarm: 'on-alarm',
  destructive: 'danger',
  disabled: 'muted',
} as const;

const classes = tva({
  base: 'min-h-14 flex-row items-center justify-center gap-2 rounded-2xl border border-transparent px-4 py-2 active:opacity-70',
  variants: {
    look: {
      primary: 'bg-accent',
      secondary: 'border-edge bg-card',
      quiet: 'bg-transparent',
      alarm: 'bg-alarm',
      destructive: 'bg-danger-tint',
      disabled: 'bg-line',
    },
  },
});

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: Exclude<keyof typeof LABEL_COLOURS, 'disabled'>;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  className,
  onPress,
  ...props
}: Props) {
  const palette = usePalette();
  const look = disabled ? 'disabled' : variant;
  const colour = LABEL_COLOURS[look];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes({ look, class: className })}
      onPress={(event) => {
        guardAgainstDoubleTap();
        onPress?.(event);
      }}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[colour]} />
      ) : (
        icon && <Icon name={icon} colour={colour} />
      )}
      <Text variant="strong" colour={colour} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
