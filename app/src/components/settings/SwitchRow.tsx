import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playToggleHaptic } from '../../services/haptics';
import { colors, durations, radii, spacing } from '../../theme';
import { ListRow, Touchable } from '../ui';

const THUMB_SIZE = 20;

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

/** An on/off setting. The whole row is the touch target, and one control for screen readers. */
export function SwitchRow({ title, subtitle, isOn, isDisabled, onToggle }: SwitchRowProps): ReactNode {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_SIZE : 0, { duration: durations.fast }) }],
  }));

  function handlePress(): void {
    playToggleHaptic();
    onToggle();
  }

  return (
    <Touchable role="switch" aria-checked={isOn} disabled={isDisabled} onPress={handlePress}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 2 * (THUMB_SIZE + spacing.xs),
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.inactive,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full, backgroundColor: colors.text },
  thumbOn: { backgroundColor: colors.onAccent },
});
