import { listStreaks } from '@runback/core/api/seasons';
import { FLAME_STEPS, flameLevel } from '@runback/core/streak';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RankRow } from '../../components/league/RankRow';
import { PulsingFlame, StreakFlame } from '../../components/person/StreakFlame';
import { Card, Column, EmptyState, PagedList, Row, Screen, Section, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedQuery } from '../../hooks/usePagedQuery';

function MyStreak(): ReactNode {
  const { t } = useTranslation();
  const { streak } = useCurrentUser();
  const nextStep = FLAME_STEPS.at(flameLevel(streak));
  return (
    <Column gap="sm">
      <Card gap="sm" align="center">
        <PulsingFlame streak={streak} size={56} />
        <Text variant="title" role="heading">
          {t('streaks.length', { count: streak })}
        </Text>
        <Text variant="caption" align="center">
          {nextStep ? t('streaks.nextColor', { count: nextStep - streak }) : t('streaks.keepGoing')}
        </Text>
        <Row gap="lg">
          {FLAME_STEPS.map((step) => (
            <StreakFlame key={step} streak={step} />
          ))}
        </Row>
      </Card>
      <Section title={t('streaks.longest')} />
    </Column>
  );
}

export function StreaksScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = usePagedQuery(listStreaks, { query: {} });
  return (
    <Screen title={t('streaks.title')}>
      <PagedList
        pages={pages}
        items={pages.items}
        getKey={({ person }) => person.id}
        header={<MyStreak />}
        renderItem={({ rank, person }) => (
          <RankRow rank={rank} person={person} value={t('streaks.days', { count: person.streak })} />
        )}
        empty={
          <EmptyState icon="flame-outline" title={t('streaks.emptyTitle')} message={t('streaks.keepGoing')} />
        }
      />
    </Screen>
  );
}
