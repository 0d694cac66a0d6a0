import type { StaticScreenProps } from '@react-navigation/native';
import { getAlbum } from '@runback/core/api/catalogue';
import { getParty, type Party } from '@runback/core/api/parties';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRoom } from '../../components/party/LiveRoom';
import { PartyLobby } from '../../components/party/PartyLobby';
import { PartySummary } from '../../components/party/PartySummary';
import { RatingUnavailable } from '../../components/rate/RatingUnavailable';
import { PageSkeleton, QueryFallback, Screen, ScrollBody } from '../../components/ui';
import { usePartyRoom } from '../../hooks/party/usePartyRoom';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { hasErrorCode, isClientError } from '../../services/api/apiError';

const STATE_VIEWS = { lobby: PartyLobby, live: LiveRoom, ended: PartySummary };

function PartyFallback({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('party.title')}>
      <ScrollBody>
        {hasErrorCode(query.error, 'pro_required') ? (
          <RatingUnavailable requiresPro />
        ) : (
          <QueryFallback query={query} skeleton={<PageSkeleton />} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function ConnectedParty({ party }: { party: Party }): ReactNode {
  const albumQuery = useApiQuery(getAlbum, { params: { id: party.album.id } });
  const { room, channel } = usePartyRoom(party);
  const StateView = STATE_VIEWS[room.state];

  if (!albumQuery.data) return <PartyFallback query={albumQuery} />;
  return <StateView party={party} album={albumQuery.data} room={room} channel={channel} />;
}

export function PartyScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const partyQuery = useApiQuery(getParty, { params: { id: route.params.id } }, ALWAYS_STALE);
  const party = partyQuery.data;

  if (!party || isClientError(partyQuery.error)) return <PartyFallback query={partyQuery} />;
  return <ConnectedParty key={party.id} party={party} />;
}
