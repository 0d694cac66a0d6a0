/** Shows the result of the last closed week, and of a finished season, once. */
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { getWeek, markResultsSeen, type Week, type WeekResult } from '@runback/core/api/seasons';
import { leagueTrophy, tierMove } from '@runback/core/league';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { metalColors, tierColors } from '../../theme';
import { Button, Column, Icon, Intro, Notice, Row, Sheet } from '../ui';

function WeekOutcome({ result: { tier, nextTier, rank, xp } }: { result: WeekResult }): ReactNode {
  const { t } = useTranslation();
  const metal = leagueTrophy(tier, rank);
  return (
    <>
      <Row justify="center">
        <Icon name="shield" size={72} color={tierColors[nextTier]} />
      </Row>
      <Intro
        align="center"
        title={t(`league.result.${tierMove(tier, nextTier)}`, { tier: t(`league.tier.${nextTier}`) })}
        message={t('league.result.summary', { rank, xp, league: t(`league.name.${tier}`) })}
      />
      {metal && (
        <Notice
          icon="trophy"
          iconColor={metalColors[metal]}
          message={t('league.result.trophy', { metal: t(`trophies.metal.${metal}`) })}
        />
      )}
    </>
  );
}

function ResultsSheet({ unseenResult, unseenSeason }: Week): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seenMutation = useApiMutation(markResultsSeen);
  const [isOpen, setIsOpen] = useState(true);
  const recapSeason = useRef<number | null>(null);

  function closeSheet(seasonToOpen: number | null = null): void {
    recapSeason.current = seasonToOpen;
    setIsOpen(false);
  }

  function handleClosed(): void {
    seenMutation.mutate({ body: { weekStart: unseenResult?.weekStart, season: unseenSeason ?? undefined } });
    if (recapSeason.current !== null) navigation.navigate('MySeason', { season: recapSeason.current });
  }

  return (
    <Sheet
      title={t('league.result.title')}
      isOpen={isOpen}
      onClose={() => closeSheet()}
      onClosed={handleClosed}
    >
      {unseenResult && <WeekOutcome result={unseenResult} />}
      <Column gap="sm">
        {unseenSeason !== null && (
          <Button
            icon="trophy"
            label={t('league.result.openRecap', { season: unseenSeason })}
            onPress={() => closeSheet(unseenSeason)}
          />
        )}
        <Button
          variant={unseenSeason === null ? 'primary' : 'secondary'}
          label={t('common.continue')}
          onPress={closeSheet}
        />
      </Column>
    </Sheet>
  );
}

export function UnseenResults(): ReactNode {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { data: week, isFetching } = useApiQuery(getWeek, {}, ALWAYS_STALE);
  const [displayedKey, setDisplayedKey] = useState<string | null>(null);

  const hasResults =
    isFocused && isOnline && week && (week.unseenResult !== null || week.unseenSeason !== null);
  const resultsKey = hasResults ? `${week.unseenResult?.weekStart} ${week.unseenSeason}` : null;
  // A cached reply can list results that were already seen, so the sheet opens only after the refetch.
  if (resultsKey !== displayedKey && (resultsKey === null || !isFetching)) setDisplayedKey(resultsKey);

  return week && displayedKey !== null && <ResultsSheet key={displayedKey} {...week} />;
}
