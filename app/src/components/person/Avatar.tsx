import type { Person } from '@runback/core/api/shapes';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { colors, getAvatarColor, radii } from '../../theme';
import { Icon, Text } from '../ui';

interface AvatarProps {
  /** `null` for a deleted account. */
  person: Person | null;
  size?: number;
  /** Replaces the gold frame that Pro members have by default. */
  ringColor?: string;
}

export function Avatar({ person, size = 36, ringColor }: AvatarProps): ReactNode {
  const imageUrl = useMediaUrl(person?.avatarUrl);
  const borderColor = ringColor ?? (person?.isPro ? colors.gold : undefined);
  const initial = person?.handle?.charAt(0).toUpperCase();

  return (
    <View
      aria-hidden
      style={[{ width: size, height: size }, borderColor !== undefined && [styles.ring, { borderColor }]]}
    >
      <View style={[styles.circle, { backgroundColor: person ? getAvatarColor(person.id) : colors.control }]}>
        {initial ? (
          <Text
            variant="bodyStrong"
            allowFontScaling={false}
            style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
          >
            {initial}
          </Text>
        ) : (
          <Icon name="person" size={size * 0.45} color={colors.textMuted} />
        )}
        {imageUrl !== null && (
          <Image source={imageUrl} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, padding: 2, borderRadius: radii.full },
  circle: {
    flex: 1,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
