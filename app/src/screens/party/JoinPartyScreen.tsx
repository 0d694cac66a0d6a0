import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { getParty, getPartyByCode, joinPartyByCode, type ListedParty } from '@runback/core/api/parties';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartyHero } from '../../components/party/PartyHero';
import { PersonView } from '../../components/person/PersonView';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  PageSkeleton,
  QueryScrollView,
  Screen,
  ScrollBody,
} from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { hasErrorCode } from '../../services/api/apiError';
import { joinDetails } from '../../utils/formatText';

function PartyPreview({ party }: { party: ListedParty }): ReactNode {
  const { t } = useTranslation();
  const details = joinDetails(
    t('party.host'),
    t('party.participantCount', { count: party.participantCount }),
  );
  return (
    <>
      <PartyHero album={party.album} />
      {party.host && (
        <Card>
          <PersonView person={party.host} detail={details} />
        </Card>
      )}
      <Notice
        icon="headset-outline"
        message={t(party.state === 'ended' ? 'party.join.ended' : 'party.lobby.sharing')}
      />
    </>
  );
}

function JoinButton({ party, code }: { party: ListedParty; code: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cache } = useAccount();
  const joinMutation = useApiMutation(joinPartyByCode, {
    onSuccess(joinedParty) {
      const params = { id: joinedParty.id };
      cache.setReply(getParty, { params }, joinedParty);
      // Back from the room must not return to the code screens.
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate('Party', params);
    },
  });

  if (party.state === 'ended') {
    return (
      <Button
        size="large"
        label={t('party.join.openAlbum')}
        onPress={() => navigation.navigate('Album', { id: party.album.id })}
      />
    );
  }
  return (
    <Button
      size="large"
      label={t('party.join.button')}
      requiresNetwork
      isLoading={joinMutation.isPending}
      onPress={() => joinMutation.mutate({ params: { code } })}
    />
  );
}

function UnknownCode(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('party.title')}>
      <ScrollBody>
        <EmptyState
          icon="key-outline"
          title={t('party.join.unknownTitle')}
          message={t('party.join.unknownMessage')}
          action={{
            label: t('party.join.retype'),
            onPress: () => navigation.dispatch(StackActions.popTo('PartyCode')),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}

export function JoinPartyScreen({ route }: StaticScreenProps<{ code: string }>): ReactNode {
  const { code } = route.params;
  const { t } = useTranslation();
  const partyQuery = useApiQuery(getPartyByCode, { params: { code } }, ALWAYS_STALE);

  if (hasErrorCode(partyQuery.error, 'not_found') || hasErrorCode(partyQuery.error, 'bad_input'))
    return <UnknownCode />;
  return (
    <Screen
      title={t('party.title')}
      footer={partyQuery.data && <JoinButton party={partyQuery.data} code={code} />}
    >
      <QueryScrollView query={partyQuery} skeleton={<PageSkeleton />}>
        {(party) => <PartyPreview party={party} />}
      </QueryScrollView>
    </Screen>
  );
}
