import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { fill, colour } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1',
        fill,
      )}
    >
      {icon && <Icon name={icon} size={14} colour={colour} />}
      <Text variant="caption" colour={colour} className="shrink font-bold">
        {label}
      </Text>
    </View>
  );
}
