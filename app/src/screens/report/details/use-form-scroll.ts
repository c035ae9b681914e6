import { useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ReportForm } from '../../../models/form/report-form';

export type FieldName = keyof ReportForm;
export type FormScroll = ReturnType<typeof useFormScroll>;

const ROOM_ABOVE_PX = 12;

/** Scrolls a form to one of its fields, or to the notices above them. */
export function useFormScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [fields] = useState(() => new Map<string, View | null>());
  const animated = !useReducedMotion();
  const scrollTo = (y: number) => scrollRef.current?.scrollTo({ y, animated });

  return {
    scrollRef,
    contentRef,
    /** Props for the view around a field. Android would otherwise flatten it away. */
    anchor: (name: FieldName) => ({
      collapsable: false,
      ref: (view: View | null) => void fields.set(name, view),
    }),
    showTop: () => scrollTo(0),
    showFirstOf(names: string[]) {
      const content = contentRef.current;
      if (!content) return;
      let highest = Infinity;
      for (const name of names) {
        fields.get(name)?.measureLayout(content, (_left, top) => {
          highest = Math.min(highest, top);
          scrollTo(Math.max(0, highest - ROOM_ABOVE_PX));
        });
      }
    },
  };
}
