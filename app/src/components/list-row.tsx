import { Pressable } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  destructive?: boolean;
}

export function ListRow({ icon, label, onPress, destructive }: Props) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Icon name={icon} colour={destructive ? 'danger' : 'accent'} />
      <Text variant="strong" colour={destructive ? 'danger' : 'ink'} className="min-w-0 flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} colour="muted" />
    </Pressable>
  );
}
