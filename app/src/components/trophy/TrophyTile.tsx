import type { Trophy } from '@runback/core/api/seasons';
import { countryName } from '@runback/core/countries';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, metalColors, spacing } from '../../theme';
import { joinDetails } from '../../utils/formatText';
import { formatDate } from '../../utils/formatTime';
import { CrownIcon } from '../person/CrownIcon';
import { Card, Icon, Text } from '../ui';
import { PrizeIcon } from './PrizeIcon';

export const TROPHY_ICON_SIZE = 36;

export interface TrophyDescription {
  icon: ReactNode;
  title: string;
  detail: string;
}

export function describeTrophy({
  kind,
  level,
  tier,
  season,
  rank,
  country,
  times,
  awardedAt,
}: Trophy): TrophyDescription {
  switch (kind) {
    case 'season':
    case 'rank':
      return {
        icon: <PrizeIcon cup={level} size={TROPHY_ICON_SIZE} />,
        title: t(`trophies.prize.${level ?? 'rank'}`),
        detail: t('trophies.seasonRank', { season, rank }),
      };
    case 'crown':
      return {
        icon: <CrownIcon metal="gold" size={TROPHY_ICON_SIZE} />,
        title: t('people.crown.gold'),
        detail: formatDate(awardedAt),
      };
    case 'countryCrown':
      return {
        icon: <CrownIcon metal="silver" size={TROPHY_ICON_SIZE} />,
        title: t('people.crown.silver'),
        detail: countryName(country ?? ''),
      };
    case 'league':
      return {
        icon: <Icon name="shield" size={TROPHY_ICON_SIZE} color={level ? metalColors[level] : colors.text} />,
        title: t(`trophies.leaguePlace.${level ?? 'bronze'}`),
        detail: joinDetails(
          tier && t(`league.name.${tier}`),
          times > 1 && t('trophies.times', { count: times }),
        ),
      };
  }
}

export function TrophyTile({ icon, title, detail }: TrophyDescription): ReactNode {
  return (
    <Card
      gap="xs"
      align="center"
      accessible
      role="group"
      aria-label={`${title}, ${detail}`}
      style={styles.tile}
    >
      {icon}
      <Text variant="captionStrong" align="center">
        {title}
      </Text>
      <Text variant="caption" align="center">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    width: 128,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
});
