import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

interface Point {
  x: number;
  y: number;
}

// A double tap takes up to 300 ms. The rest allows for a second touch that is delivered late.
const GUARD_DURATION_MS = 450;
const GUARD_SIZE = 88;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});

let lastTouch: Point | null = null;
let releaseTimer: ReturnType<typeof setTimeout> | undefined;
const useGuard = create<{ point: Point | null }>(() => ({ point: null }));

function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
  lastTouch = { x: nativeEvent.pageX, y: nativeEvent.pageY };
  return false;
}

/**
 * Briefly absorbs touches around the last one, so that the second tap of a double tap does not
 * press what the first one revealed. The rest of the screen stays responsive.
 */
export function guardAgainstDoubleTap(): void {
  if (!lastTouch) return;
  useGuard.setState({ point: lastTouch });
  clearTimeout(releaseTimer);
  releaseTimer = setTimeout(() => useGuard.setState({ point: null }), GUARD_DURATION_MS);
}

/** Applies `guardAgainstDoubleTap` to `children`, which must fill the app's window or a modal's. */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const { point } = useGuard();
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={recordTouch}>
      {children}
      {point && (
        <View style={styles.overlay}>
          <View
            collapsable={false}
            onStartShouldSetResponder={() => true}
            style={{
              position: 'absolute',
              left: point.x - GUARD_SIZE / 2,
              top: point.y - GUARD_SIZE / 2,
              width: GUARD_SIZE,
              height: GUARD_SIZE,
            }}
          />
        </View>
      )}
    </View>
  );
}
