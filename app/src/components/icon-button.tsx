import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';
import type { ColourName } from '../config/theme';
import { Icon, type IconName } from './icon';

interface Props extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  colour?: ColourName;
}

export function IconButton({ icon, label, colour, className, ...props }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={clsx(
        'h-14 w-14 items-center justify-center rounded-2xl active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={26} colour={colour} />
    </Pressable>
  );
}
