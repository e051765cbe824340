import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { cubicBezier, useAnimatedStyle } from 'react-native-reanimated';
import { VictoryBar, VictoryPie } from 'victory-native';

/** The pause before each library, which leaves the JavaScript thread free for taps. */
const LOAD_INTERVAL_MS = 100;

/** The bundler evaluates a module when one of its exports is first read, which each of these functions does. */
const libraryLoaders = [
  () => [Animated.View, cubicBezier, useAnimatedStyle],
  () => [GestureHandlerRootView, GestureDetector, Swipeable],
  () => FlashList,
  () => [VictoryPie, VictoryBar],
];

/** Evaluates the large libraries that Home does without, so that neither the launch nor a tap waits for them. */
export function useLibraryPreload(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleLoad([loadLibrary, ...otherLoaders]: typeof libraryLoaders): void {
      if (!loadLibrary) return;
      timer = setTimeout(() => {
        loadLibrary();
        scheduleLoad(otherLoaders);
      }, LOAD_INTERVAL_MS);
    }
    scheduleLoad(libraryLoaders);
    return () => clearTimeout(timer);
  }, []);
}
