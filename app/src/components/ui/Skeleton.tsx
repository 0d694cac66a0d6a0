/** Loading placeholders shaped like the content that replaces them. */
import range from 'lodash/range';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../../theme';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 800;

function Pulse({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={animatedStyle}>
      {children}
    </Animated.View>
  );
}

function Block({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  return (
    <View
      style={{
        width,
        height,
        borderRadius: height > 60 ? radii.lg : radii.sm,
        backgroundColor: colors.raised,
      }}
    />
  );
}

export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <Pulse>
      <Column gap="lg">
        {range(rowCount).map((index) => (
          <Row key={index} gap="md">
            <Block width={48} height={48} />
            <Column fill gap="sm">
              <Block width="65%" height={14} />
              <Block width="40%" height={12} />
            </Column>
          </Row>
        ))}
      </Column>
    </Pulse>
  );
}

/** For a page that starts with an image of `imageSize` points, a title and a card. */
export function PageSkeleton({ imageSize = 96 }: { imageSize?: number }): ReactNode {
  return (
    <Pulse>
      <Column gap="lg" align="center">
        <Block width={imageSize} height={imageSize} />
        <Block width="60%" height={24} />
        <Block width="35%" height={14} />
        <Block width="100%" height={104} />
        <Block width="100%" height={48} />
      </Column>
    </Pulse>
  );
}
