import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { durations, getFlameColor } from '../../theme';
import { Icon, Row, Text } from '../ui';

const PULSE_HALF_CYCLES = 4;

/** The flame and the day count beside a handle. */
export function StreakFlame({ streak }: { streak: number }): ReactNode {
  const { t } = useTranslation();
  const color = getFlameColor(streak);
  return (
    <Row accessible role="img" aria-label={t('streaks.length', { count: streak })}>
      <Icon name="flame" size={14} color={color} />
      <Text variant="caption" color={color} isFigure>
        {streak}
      </Text>
    </Row>
  );
}

/** A flame that pulses twice when it mounts. */
export function PulsingFlame({ streak, size }: { streak: number; size: number }): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => scale.set(withRepeat(withTiming(1.25, { duration: durations.slow }), PULSE_HALF_CYCLES, true)),
    [scale],
  );
  return (
    <Animated.View style={animatedStyle}>
      <Icon name="flame" size={size} color={getFlameColor(streak)} />
    </Animated.View>
  );
}
