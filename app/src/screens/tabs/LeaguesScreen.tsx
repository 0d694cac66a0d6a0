import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DuelList } from '../../components/duel/DuelList';
import { UnseenResults } from '../../components/league/UnseenResults';
import { WeekTable } from '../../components/league/WeekTable';
import { SeasonStandings } from '../../components/season/SeasonStandings';
import { IconButton, Screen, SegmentedControl } from '../../components/ui';
import { useInbox } from '../../hooks/useInbox';

const SECTIONS = ['week', 'season', 'duels'] as const;

export function LeaguesScreen({
  route,
}: StaticScreenProps<{ section?: (typeof SECTIONS)[number] } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inbox = useInbox().data;
  const section = route.params?.section ?? 'week';

  const actions = (
    <>
      <IconButton
        icon="flame-outline"
        label={t('streaks.title')}
        onPress={() => navigation.navigate('Streaks')}
      />
      <IconButton
        icon="ribbon-outline"
        label={t('crowns.title')}
        onPress={() => navigation.navigate('Crowns')}
      />
    </>
  );
  const toolbar = (
    <SegmentedControl
      values={SECTIONS}
      selectedValue={section}
      getLabel={(value) => t(`league.section.${value}`)}
      badgeCounts={{ duels: inbox?.duelMoves }}
      onSelect={(value) => navigation.navigate('Tabs', { screen: 'Leagues', params: { section: value } })}
    />
  );
  return (
    <Screen isTab title={t('tabs.Leagues')} actions={actions} toolbar={toolbar}>
      {section === 'week' && <WeekTable />}
      {section === 'season' && <SeasonStandings season="current" />}
      {section === 'duels' && <DuelList />}
      <UnseenResults />
    </Screen>
  );
}
