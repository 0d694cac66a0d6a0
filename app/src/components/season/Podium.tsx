import { useNavigation } from '@react-navigation/native';
import type { Standing } from '@runback/core/api/seasons';
import { seasonPrize } from '@runback/core/season';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { formatCount } from '../../utils/formatNumbers';
import { PersonView } from '../person/PersonView';
import { PrizeIcon } from '../trophy/PrizeIcon';
import { Column, Row, Text, Touchable } from '../ui';

/** In display order, from left to right. */
const PODIUM_STEPS = [
  { rank: 2, height: 68, avatarSize: 46 },
  { rank: 1, height: 88, avatarSize: 58 },
  { rank: 3, height: 58, avatarSize: 46 },
];
export const PODIUM_SIZE = PODIUM_STEPS.length;

interface PodiumProps {
  standings: Standing[];
  /** Cups are awarded for the world table only. Other tables show the rank instead. */
  showsCups: boolean;
}

export function Podium({ standings, showsCups }: PodiumProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="flex-end">
      {PODIUM_STEPS.map(({ rank, height, avatarSize }) => {
        const standing = standings[rank - 1];
        if (!standing) return <Column key={rank} fill style={[styles.step, styles.vacant, { height }]} />;
        const { person, xp } = standing;
        return (
          <Touchable
            key={rank}
            aria-label={t('season.podiumLabel', { rank, name: getDisplayName(person), xp })}
            disabled={!person}
            onPress={() => person && navigation.navigate('Person', { id: person.id })}
            style={styles.column}
          >
            <PersonView person={person} isStacked avatarSize={avatarSize} nameVariant="captionStrong" />
            <Column align="center" style={[styles.step, { minHeight: height }]}>
              {showsCups ? (
                <PrizeIcon cup={seasonPrize(rank)?.cup ?? null} size={20} />
              ) : (
                <Text variant="caption">{t('season.rank', { rank })}</Text>
              )}
              <Text variant="bodyStrong" isFigure>
                {formatCount(xp)}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  step: {
    backgroundColor: colors.raised,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    paddingTop: spacing.sm,
  },
  vacant: { backgroundColor: colors.card },
});
