import { FlashList } from '@shopify/flash-list';
import { randomUUID } from 'expo-crypto';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { cubicBezier, useAnimatedStyle } from 'react-native-reanimated';
import { v5 } from 'uuid';
import { VictoryBar, VictoryPie } from 'victory-native';

/** The bundler evaluates a module when one of its exports is first read, which each of these functions does. */
export const libraryLoaders = [
  () => [Animated.View, cubicBezier, useAnimatedStyle],
  () => [GestureHandlerRootView, GestureDetector, Swipeable],
  () => [FlashList, randomUUID, v5],
  () => [VictoryPie, VictoryBar],
];
