import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../models/chart/projection';

/** Fills its parent, and draws its content once it knows its size. */
export function Measured({ children }: { children: (size: Size) => ReactNode }) {
  const [size, setSize] = useState<Size>();
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another covers is measured as empty, and must keep its view.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }
  return (
    <View testID="measured" className="flex-1 overflow-hidden" onLayout={measure}>
      {size && children(size)}
    </View>
  );
}
