import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';

const TIMING = { duration: 260, reduceMotion: ReduceMotion.System };

interface Props {
  header: ReactNode;
  /** Mounted only while it is open or closing. */
  children: ReactNode;
}

export function ExpandableCard({ header, children }: Props) {
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const isOpen = phase === 'open';
  const progress = useSharedValue(0);
  const fullHeight = useSharedValue(0);
  const reveal = useAnimatedStyle(() => ({ height: progress.get() * fullHeight.get() }));
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${progress.get() * 180}deg` }] }));

  function toggle() {
    const settle = () => setPhase((now) => (now === 'closing' ? 'closed' : now));
    setPhase(isOpen ? 'closing' : 'open');
    progress.set(
      withTiming(isOpen ? 0 : 1, TIMING, (finished) => {
        if (finished) scheduleOnRN(settle);
      }),
    );
  }

  return (
    <Card className="gap-0 overflow-hidden p-0">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={toggle}
        className="flex-row items-center gap-3 rounded-3xl p-3 pr-4 active:opacity-70"
      >
        {header}
        <Animated.View style={turn}>
          <Icon name="chevron-down" />
        </Animated.View>
      </Pressable>
      <Animated.View style={[{ overflow: 'hidden' }, reveal]}>
        {phase !== 'closed' && (
          <View
            className="absolute inset-x-0"
            onLayout={({ nativeEvent }) => fullHeight.set(nativeEvent.layout.height)}
          >
            {children}
          </View>
        )}
      </Animated.View>
    </Card>
  );
}
