import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
}

/** A filter pill. */
export function Chip({ label, selected, onPress, role = 'radio', icon }: Props) {
  const colour = selected ? 'on-accent' : 'accent';
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      className={clsx(
        'min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 active:opacity-70',
        selected ? 'border-accent bg-accent' : 'border-edge bg-card',
      )}
    >
      {icon && <Icon name={icon} size={18} colour={colour} />}
      <Text variant="label" colour={colour} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
