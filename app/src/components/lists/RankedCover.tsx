import type { AlbumCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Cover } from '../album/Cover';
import { Row, Text } from '../ui';

/** The leading part of an album's row in a ranked list. `index` starts at 0. */
export function RankedCover({ album, index }: { album: AlbumCard; index: number }): ReactNode {
  return (
    <Row gap="sm">
      <Text variant="bodyStrong" color={colors.textSecondary} align="center" isFigure style={styles.rank}>
        {index + 1}
      </Text>
      <Cover path={album.coverUrl} size={48} />
    </Row>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 24 },
});
