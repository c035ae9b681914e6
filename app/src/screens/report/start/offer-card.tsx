import { Pressable, View } from 'react-native';
import { Card } from '../../../components/card';
import { guardAgainstDoubleTap } from '../../../components/double-tap-guard';
import { Icon, type IconName } from '../../../components/icon';
import { IconButton } from '../../../components/icon-button';
import { Text } from '../../../components/text';
import { TONES, type Tone } from '../../../components/tones';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  onPress: () => void;
  sideButton: { icon: IconName; label: string; onPress: () => void };
}

/** A press may remove the card, and so move another control under the finger. */
function guardPress(onPress: () => void) {
  guardAgainstDoubleTap();
  onPress();
}

export function OfferCard({ icon, tone, title, message, onPress, sideButton }: Props) {
  const { fill, colour } = TONES[tone];
  return (
    <Card className="flex-row items-center gap-0 rounded-2xl p-0">
      <Pressable
        role="button"
        onPress={() => guardPress(onPress)}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-1.5 pl-3 active:opacity-70"
      >
        <View className={`rounded-full p-2 ${fill}`}>
          <Icon name={icon} colour={colour} />
        </View>
        <View className="flex-1">
          <Text variant="label" colour={colour}>
            {title}
          </Text>
          <Text variant="caption" colour="muted">
            {message}
          </Text>
        </View>
      </Pressable>
      <IconButton {...sideButton} colour="muted" onPress={() => guardPress(sideButton.onPress)} />
    </Card>
  );
}
