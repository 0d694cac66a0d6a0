import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';
import { Column, Icon, type IconName } from '../ui';

export const ROW_TILE_SIZE = 48;

/** Takes the place of a cover in a list row. */
export function IconTile({ icon, color }: { icon: IconName; color: string }): ReactNode {
  return (
    <Column align="center" justify="center" style={styles.tile}>
      <Icon name={icon} size={22} color={color} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ROW_TILE_SIZE,
    height: ROW_TILE_SIZE,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
});
