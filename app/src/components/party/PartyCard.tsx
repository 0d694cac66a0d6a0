import { useNavigation } from '@react-navigation/native';
import { leaveParty, type ListedParty } from '@runback/core/api/parties';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { joinDetails } from '../../utils/formatText';
import { AlbumRow } from '../album/AlbumRow';
import { Badge, Card, Confirmation, IconButton } from '../ui';
import { formatStartTime } from './formatStartTime';

function DeclineButton({ party }: { party: ListedParty }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const dialog = useDisclosure();
  const declineMutation = useApiMutation(leaveParty);
  return (
    <>
      <IconButton
        icon="close"
        color={colors.textSecondary}
        label={t('party.leave.decline', { album: party.album.title })}
        isDisabled={!isOnline || declineMutation.isPending}
        onPress={dialog.onOpen}
      />
      <Confirmation
        {...dialog}
        title={t('party.leave.declineTitle')}
        message={t('party.leave.declineMessage')}
        confirmLabel={t('party.leave.declineButton')}
        onConfirm={() => declineMutation.mutate({ params: { id: party.id } })}
      />
    </>
  );
}

export function PartyCard({ party }: { party: ListedParty }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const isLive = party.state === 'live';
  const isInvitation = !party.isRelease && !party.hasJoined;

  function describeParty(): string {
    const name = getDisplayName(party.host);
    const roomSize = t('party.participantCount', { count: party.participantCount });
    if (isInvitation) return t('party.invitedBy', { name });
    if (party.isRelease)
      return joinDetails(t('party.releaseTitle'), isLive ? roomSize : formatStartTime(party.startsAt));
    return joinDetails(
      party.host?.id === userId ? t('party.hostedByYou') : t('party.hostedBy', { name }),
      roomSize,
    );
  }

  return (
    <Card isDense>
      <AlbumRow
        album={party.album}
        subtitle={describeParty()}
        trailing={isLive && <Badge label={t('party.live')} />}
        action={isInvitation && <DeclineButton party={party} />}
        onPress={() => navigation.navigate('Party', { id: party.id })}
      />
    </Card>
  );
}
