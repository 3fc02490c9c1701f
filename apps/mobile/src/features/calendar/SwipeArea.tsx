import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 60;

type Props = { onSwipe: (direction: number) => void; children: ReactNode };

export function SwipeArea({ onSwipe, children }: Props): ReactNode {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX }, wasCompleted) => {
      if (wasCompleted && Math.abs(translationX) >= SWIPE_DISTANCE)
        onSwipe(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
