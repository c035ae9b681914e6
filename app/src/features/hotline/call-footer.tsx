import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { CallNowButton } from './hotline-card';

interface Props extends ComponentProps<typeof CallNowButton> {
  onward?: { label: string; onPress: () => void };
}

/** "Call now" beside the way onward. Large text stacks them. */
export function CallFooter({ onward, ...call }: Props) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="max-w-full grow-[8]">
        <CallNowButton {...call} />
      </View>
      {onward && (
        <Button variant="secondary" className="min-w-24 max-w-full grow px-3" {...onward} />
      )}
    </View>
  );
}
