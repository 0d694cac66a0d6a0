import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations, spacing } from '../../theme';

interface FadeInProps extends PropsWithChildren {
  /** While false, the children occupy their space but are invisible, also to screen readers. */
  isVisible?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Reanimated skips the animation when the system's reduced motion setting is on. */
export function FadeIn({ isVisible = true, style, children }: FadeInProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(isVisible ? 1 : 0, { duration: durations.slow })),
    [isVisible, progress],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.sm }],
  }));
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[style, animatedStyle, !isVisible && { pointerEvents: 'none' }]}
    >
      {children}
    </Animated.View>
  );
}
