/** My exact rank and the XP to the next prize or place, pinned below the standings. */
import { useNavigation } from '@react-navigation/native';
import type { MyStanding, Season } from '@runback/core/api/seasons';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { colors, radii, spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { RankRow } from '../league/RankRow';

function describeNextStep({ rank, toNextPlace, toNextPrize }: MyStanding, season: Season): string {
  if (season.isClosed) return t('season.seeRecap');
  if (toNextPlace === null) return t('season.leading');
  return joinDetails(
    toNextPrize?.xp !== toNextPlace && t('season.toNextPlace', { xp: toNextPlace, rank: rank - 1 }),
    toNextPrize && t(`season.toPrize.${toNextPrize.cup ?? 'rank'}`, { xp: toNextPrize.xp }),
  );
}

export function MyStandingRow({ standing, season }: { standing: MyStanding; season: Season }): ReactNode {
  const navigation = useNavigation();
  return (
    <RankRow
      rank={standing.rank}
      rankColor={colors.accent}
      person={useCurrentUser()}
      value={formatCount(standing.xp)}
      detail={describeNextStep(standing, season)}
      onPress={() => navigation.navigate('MySeason', { season: season.number })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.lg,
  },
});
