import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { ZoomButtons } from '../../components/zoom-buttons';
import type { Size } from '../../models/chart/projection';
import { MAX_ZOOM, WHOLE_PHOTO, fittedSize, panned, zoomed } from './photo-view';

interface Props {
  source: ImageSource;
  label: string;
  frame: Size;
  onLoad: () => void;
  onError: () => void;
}

const TAP_ZOOM = 2.5;

/** Pinch and drag work, and so does one finger: buttons zoom, and a tap brings that spot to the middle. */
export function ZoomableImage({ source, label, frame, onLoad, onError }: Props) {
  const view = useSharedValue(WHOLE_PHOTO);
  const [zoom, setZoom] = useState(1);
  const [pixels, setPixels] = useState(frame);
  const bounds = { frame, photo: fittedSize(pixels, frame) };

  const fromMiddle = (x: number, y: number) => {
    'worklet';
    return { x: x - frame.width / 2, y: y - frame.height / 2 };
  };
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      view.set(zoomed(view.get(), scaleChange, fromMiddle(focalX, focalY), bounds)),
    )
    .onEnd(() => scheduleOnRN(setZoom, view.get().zoom));
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => view.set(panned(view.get(), changeX, changeY, bounds)));
  const tap = Gesture.Tap().onEnd(({ x, y }) => {
    const spot = fromMiddle(x, y);
    const isWhole = view.get().zoom === 1;
    view.set(
      isWhole
        ? zoomed(view.get(), TAP_ZOOM, spot, bounds)
        : panned(view.get(), -spot.x, -spot.y, bounds),
    );
    scheduleOnRN(setZoom, view.get().zoom);
  });

  const moved = useAnimatedStyle(() => {
    const { x, y, zoom: scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function zoomBy(factor: number) {
    const next = zoomed(view.get(), factor, { x: 0, y: 0 }, bounds);
    view.set(next);
    setZoom(next.zoom);
  }

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, drag), tap)}>
        <View collapsable={false} style={frame}>
          <Animated.View style={[{ pointerEvents: 'none' }, moved]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={source}
              style={frame}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="memory"
              onLoad={({ source: { width, height } }) => {
                setPixels({ width, height });
                onLoad();
              }}
              onError={onError}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomButtons onZoom={zoomBy} canZoomIn={zoom < MAX_ZOOM} canZoomOut={zoom > 1} />
    </GestureHandlerRootView>
  );
}
