/** A score that the UI thread updates directly. `Text` cannot be updated that way, so this is a read-only input. */
import { formatScore, type TrackValue } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { getScoreColor, typography } from '../../theme';
import { formatTrackValue, NO_SCORE_TEXT } from '../../utils/formatNumbers';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** The width of "10.0" in bold tabular digits, in multiples of the font size. */
const WIDTH_IN_EM = 2.4;

interface LiveScoreProps {
  liveValue: DerivedValue<TrackValue>;
  /** Displayed until the UI thread's first update. */
  initialValue: TrackValue;
  variant: 'title' | 'hero';
  testID?: string;
}

/** Hidden from screen readers: the parent supplies the accessible value. */
export function LiveScore({ liveValue, initialValue, variant, testID }: LiveScoreProps): ReactNode {
  const { t } = useTranslation();
  const notApplicableText = t('common.notApplicable');
  const { fontSize, fontWeight, lineHeight } = typography[variant];

  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const value = liveValue.get();
    if (typeof value === 'number') return { text: formatScore(value) };
    return { text: value === null ? notApplicableText : NO_SCORE_TEXT };
  });
  const colorStyle = useAnimatedStyle(() => ({ color: getScoreColor(liveValue.get()) }));

  return (
    <AnimatedTextInput
      readOnly
      aria-hidden
      tabIndex={-1}
      allowFontScaling={false}
      testID={testID}
      defaultValue={formatTrackValue(initialValue)}
      animatedProps={animatedProps}
      style={[
        styles.input,
        { fontSize, fontWeight, height: lineHeight, width: fontSize * WIDTH_IN_EM },
        colorStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    pointerEvents: 'none',
  },
});
