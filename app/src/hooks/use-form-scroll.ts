import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, TextInput, type ScrollView, type View } from 'react-native';

export type FormScroll = ReturnType<typeof useFormScroll>;

const FIELD_MARGIN = 12;
const LABEL_HEIGHT = 32;

/** Scrolls a form to one of its fields, and to the focused input when the keyboard opens. */
export function useFormScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [fields] = useState(() => new Map<string, View | null>());

  function scrollToOffset(top: number) {
    const y = Math.max(0, top - FIELD_MARGIN);
    // Reanimated's `useReducedMotion` would make the Emergency panel wait for that library to load.
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    );
  }

  // KeyboardAvoidingView only pads, and iOS does not scroll a multiline input into view.
  const showFocusedInput = useEffectEvent(() => {
    if (!contentRef.current) return;
    // The measurement fails, and nothing scrolls, for an input that is outside this form.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollToOffset(top - LABEL_HEIGHT),
    );
  });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => showFocusedInput());
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    contentRef,
    /** Props for the view around a field. Android would otherwise flatten it away. */
    anchor: (name: string) => ({
      collapsable: false,
      ref: (view: View | null) => void fields.set(name, view),
    }),
    scrollToOffset,
    showTop: () => scrollToOffset(0),
    showFirstOf(names: string[]) {
      const content = contentRef.current;
      if (!content) return;
      let minTop = Infinity;
      for (const name of names) {
        fields.get(name)?.measureLayout(content, (_left, top) => {
          minTop = Math.min(minTop, top);
          scrollToOffset(minTop);
        });
      }
    },
  };
}
