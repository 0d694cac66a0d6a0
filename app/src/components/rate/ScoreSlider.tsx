/** A 0 to 10 slider. Only transforms and colours animate, so a drag triggers no layout pass. */
import { MAX_SCORE, toTenths, type TrackValue } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { type RatingEditor, SLIDER_MIDPOINT } from '../../services/drafts/ratingEditor';
import { colors, getScoreColor, radii, TOUCH_TARGET_SIZE } from '../../theme';
import { formatTrackValue } from '../../utils/formatNumbers';
import type { SliderGroup } from './sliderGroup';
import { THUMB_SIZE, useSliderGesture } from './useSliderGesture';

/** A screen reader's swipe moves by half a point. The steppers beside the slider move by a tenth. */
const ACCESSIBILITY_DELTAS: Record<string, number> = { increment: 0.5, decrement: -0.5 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_DELTAS).map((name) => ({ name }));

interface ScoreSliderProps {
  trackId: string;
  label: string;
  value: TrackValue;
  /** Equals `value`, except during a drag. */
  liveValue: SharedValue<TrackValue>;
  group: SliderGroup;
  editor: Pick<RatingEditor, 'setScore' | 'adjustScore'>;
}

export function ScoreSlider({
  trackId,
  label,
  value,
  liveValue,
  group,
  editor,
}: ScoreSliderProps): ReactNode {
  const { t } = useTranslation();
  const travel = useSharedValue(0);
  const gesture = useSliderGesture({
    trackId,
    committedValue: value,
    liveValue,
    travel,
    group,
    onCommit: editor.setScore,
  });

  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: getScoreColor(liveValue.get()),
    transform: [{ scaleX: (liveValue.get() ?? 0) / MAX_SCORE }],
  }));
  const thumbStyle = useAnimatedStyle(() => {
    const score = liveValue.get();
    const isUntouched = score === undefined;
    return {
      opacity: score === null || travel.get() === 0 ? 0 : 1,
      backgroundColor: isUntouched ? colors.card : colors.text,
      borderColor: isUntouched ? colors.textMuted : colors.text,
      transform: [{ translateX: ((score ?? SLIDER_MIDPOINT) / MAX_SCORE) * travel.get() }],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        // Android accepts only integers for these three, so they are in tenths.
        aria-valuemin={0}
        aria-valuemax={toTenths(MAX_SCORE)}
        aria-valuenow={toTenths(value ?? SLIDER_MIDPOINT)}
        aria-valuetext={value === undefined ? t('rate.notScored') : formatTrackValue(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          editor.adjustScore(trackId, ACCESSIBILITY_DELTAS[nativeEvent.actionName] ?? 0)
        }
        onLayout={({ nativeEvent }) => travel.set(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <View style={styles.rail}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  rail: {
    height: 6,
    marginHorizontal: THUMB_SIZE / 4,
    borderRadius: radii.full,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  fill: { flex: 1, transformOrigin: 'left' },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
  },
});
