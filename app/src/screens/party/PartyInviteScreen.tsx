import type { StaticScreenProps } from '@react-navigation/native';
import { getParty } from '@runback/core/api/parties';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartyInviteList } from '../../components/party/PartyInviteList';
import { EmptyState, PageSkeleton, QueryScrollView, Screen } from '../../components/ui';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';

export function PartyInviteScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const partyQuery = useApiQuery(getParty, { params: { id: route.params.id } }, ALWAYS_STALE);
  const party = partyQuery.data;

  return (
    <Screen title={t('party.invite.title')}>
      {party?.invite ? (
        <PartyInviteList party={party} invite={party.invite} />
      ) : (
        <QueryScrollView query={partyQuery} skeleton={<PageSkeleton imageSize={176} />}>
          {() => (
            <EmptyState
              icon="people-outline"
              title={t('party.invite.hostOnlyTitle')}
              message={t('party.invite.hostOnlyMessage')}
            />
          )}
        </QueryScrollView>
      )}
    </Screen>
  );
}
