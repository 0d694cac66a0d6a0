import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { colors, radii, spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumbers';
import { PersonRow, type PersonRowProps } from '../person/PersonRow';
import { Text } from '../ui';

interface RankRowProps extends Pick<PersonRowProps, 'person' | 'detail' | 'onPress' | 'style'> {
  rank: number;
  /** The formatted figure that the table is ranked by. */
  value: string;
  rankColor?: string;
}

/** A leaderboard row. The signed-in user's is highlighted. */
export function RankRow({
  rank,
  value,
  rankColor = colors.textMuted,
  style,
  ...rowProps
}: RankRowProps): ReactNode {
  const isCurrentUser = useAccount().userId === rowProps.person?.id;
  return (
    <PersonRow
      {...rowProps}
      style={[isCurrentUser && styles.highlighted, style]}
      leading={
        <Text variant="bodyStrong" color={rankColor} isFigure style={styles.rank}>
          {formatCount(rank)}
        </Text>
      }
      trailing={
        <Text variant="bodyStrong" isFigure>
          {value}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  highlighted: {
    backgroundColor: colors.raised,
    borderRadius: radii.md,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
  },
  rank: { minWidth: 22 },
});
