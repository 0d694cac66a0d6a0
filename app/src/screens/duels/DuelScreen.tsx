import type { StaticScreenProps } from '@react-navigation/native';
import { getDuel } from '@runback/core/api/duels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DuelActions } from '../../components/duel/DuelActions';
import { DuelReveal } from '../../components/duel/DuelReveal';
import { DuelStatus } from '../../components/duel/DuelStatus';
import { PageSkeleton, QueryScrollView, Screen } from '../../components/ui';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { isSettledDuel } from '../../utils/settledDuel';

export function DuelScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const duelQuery = useApiQuery(getDuel, { params: { id: route.params.id } }, ALWAYS_STALE);
  const duel = duelQuery.data;

  if (duel && isSettledDuel(duel)) return <DuelReveal key={duel.id} duel={duel} />;
  return (
    <Screen title={t('duels.title')} footer={duel && <DuelActions duel={duel} />}>
      <QueryScrollView query={duelQuery} skeleton={<PageSkeleton />}>
        {(loadedDuel) => <DuelStatus duel={loadedDuel} />}
      </QueryScrollView>
    </Screen>
  );
}
