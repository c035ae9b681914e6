import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons for the way forward. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', icon, title, message, children }: Props) {
  const look = TONES[tone];
  useAnnouncement(tone === 'danger' || tone === 'warning' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={clsx('gap-3 rounded-2xl p-3', look.fill)}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon ?? look.icon} colour={look.colour} />
        <View className="flex-1 justify-center gap-0.5">
          {title !== undefined && (
            <Text variant="strong" colour={look.colour}>
              {title}
            </Text>
          )}
          {message !== undefined && <Text variant="small">{message}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}
