import { useNavigation } from '@react-navigation/native';
import { isLargeRoom } from '@runback/core/party';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRemainingTime } from '../../hooks/useServerTime';
import { formatTimeSpan } from '../../utils/formatTime';
import { Button, Notice, Row, ScrollBody } from '../ui';
import { AvatarStack } from './AvatarStack';
import { formatStartTime } from './formatStartTime';
import { HostControls } from './HostControls';
import { ParticipantList } from './ParticipantList';
import { PartyFrame } from './PartyFrame';
import { PartyHero } from './PartyHero';
import type { PartyViewProps } from './partyViewProps';

export function PartyLobby({ party, album, room, channel }: PartyViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHost = useAccount().userId === room.hostId;
  const remainingMs = useRemainingTime(party.startsAt);
  const isScheduled = party.isRelease && remainingMs > 0;
  const firstTrackId = album.status === 'announced' ? undefined : album.tracks[0]?.id;

  function describeStatus(): string {
    if (isScheduled)
      return t('party.lobby.scheduled', {
        time: formatStartTime(party.startsAt),
        span: formatTimeSpan(remainingMs),
      });
    if (!firstTrackId) return t('party.lobby.notReleased');
    return t(isHost ? 'party.lobby.host' : 'party.lobby.guest');
  }

  const advance = { label: t('party.lobby.start'), trackId: isScheduled ? undefined : firstTrackId };
  return (
    <PartyFrame
      party={party}
      isHost={isHost}
      hostControls={<HostControls channel={channel} advance={advance} />}
    >
      <ScrollBody refreshControl={useRefreshControl()}>
        <PartyHero album={album} />
        <Row justify="center">
          <AvatarStack room={room} />
        </Row>
        <Notice icon="time-outline" message={`${describeStatus()} ${t('party.lobby.sharing')}`} />
        {party.invite && (
          <Button
            variant="secondary"
            icon="person-add-outline"
            label={t('party.invite.button')}
            onPress={() => navigation.navigate('PartyInvite', { id: party.id })}
          />
        )}
        {!isLargeRoom(room.participantCount) && (
          <ParticipantList title={t('party.lobby.participants')} room={room} />
        )}
      </ScrollBody>
    </PartyFrame>
  );
}
