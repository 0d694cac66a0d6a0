import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { colors, radii } from '../../theme';
import { Icon } from '../ui';

interface CoverProps {
  /** A media path from an API reply. */
  path: string | null | undefined;
  size: number;
  /** Crops to a circle, for an artist. */
  isRound?: boolean;
}

/** An album cover. The placeholder shows while the image is missing, loading or unreachable. */
export function Cover({ path, size, isRound = false }: CoverProps): ReactNode {
  const url = useMediaUrl(path);
  const cornerRadius = size > 80 ? radii.lg : radii.sm;
  return (
    <View
      aria-hidden
      style={[styles.cover, { width: size, height: size, borderRadius: isRound ? radii.full : cornerRadius }]}
    >
      <Icon name={isRound ? 'mic-outline' : 'disc-outline'} size={size * 0.45} color={colors.inactive} />
      {url !== null && <Image source={url} recyclingKey={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    backgroundColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
