import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme';

/** The share of the free height that is left above the target, so that what follows it is in view too. */
const SPACE_ABOVE_FRACTION = 0.25;

/** Scrolls the view with `targetRef` into sight whenever `targetKey` changes, unless it is fully visible. */
export function useFollowScroll(targetKey: string) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (!contentRef.current || viewportHeight === 0) return;
    targetRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const freeHeight = viewportHeight - height;
      const spaceAbove = top - scrollOffset.current;
      if (spaceAbove >= 0 && spaceAbove <= freeHeight - spacing.sm) return;
      const y = top - Math.max(spacing.sm, freeHeight * SPACE_ABOVE_FRACTION);
      scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });
    });
  }, [isMotionReduced, targetKey, viewportHeight]);

  return {
    contentRef,
    targetRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 50,
      onLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
      onScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
