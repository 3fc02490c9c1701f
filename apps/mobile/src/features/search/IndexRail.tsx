import { SECTIONS, type Section } from '@tsuyanote/shared';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, radius, spacing, tones } from '../../theme';

const LAST_INDEX = SECTIONS.length - 1;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { onJump: (section: Section) => void };

/** A section index that responds to taps and drags. */
export function IndexRail({ onJump }: Props): ReactNode {
  const { t } = useTranslation();
  const frame = useRef({ top: 0, height: 1 });
  const [activeIndex, setActiveIndex] = useState(0);
  const [isPressed, setPressed] = useState(false);

  const selectIndex = (targetIndex: number): void => {
    const next = Math.min(LAST_INDEX, Math.max(0, targetIndex));
    if (isPressed && next === activeIndex) return;
    setActiveIndex(next);
    onJump(SECTIONS[next]);
  };
  const handleTouchMove = ({ nativeEvent }: GestureResponderEvent): void => {
    const { top, height } = frame.current;
    selectIndex(
      Math.floor(((nativeEvent.pageY - top) / height) * SECTIONS.length),
    );
  };
  const handleTouchStart = (event: GestureResponderEvent): void => {
    // On Android, `locationY` is relative to the rail only while the touch is inside it.
    frame.current.top = event.nativeEvent.pageY - event.nativeEvent.locationY;
    handleTouchMove(event);
    setPressed(true);
  };

  return (
    <View style={styles.gutter}>
      <View
        accessible
        role="slider"
        aria-label={t('search.index')}
        aria-valuemin={0}
        aria-valuemax={LAST_INDEX}
        aria-valuenow={activeIndex}
        aria-valuetext={SECTIONS[activeIndex]}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(
            activeIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
        onLayout={({ nativeEvent }) =>
          (frame.current.height = nativeEvent.layout.height)
        }
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
        onResponderEnd={() => setPressed(false)}
        style={styles.rail}
      >
        {SECTIONS.map((section, index) => (
          <View
            key={section}
            style={[
              styles.letter,
              isPressed && index === activeIndex && styles.pressed,
            ]}
          >
            <AppText variant="tag" color={colors.wine} allowFontScaling={false}>
              {section}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: {
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
  },
  rail: {
    flex: 1,
    width: 32,
    maxHeight: SECTIONS.length * 32,
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  letter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pressed: { backgroundColor: tones.rose.fill },
});
