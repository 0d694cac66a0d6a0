import type { Album } from '@runback/core/api/catalogue';
import type { PartyRoom } from '@runback/core/api/parties';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors } from '../../theme';
import { Cover } from '../album/Cover';
import { Column, Pill, ProgressBar, Row, Text } from '../ui';
import { AvatarStack } from './AvatarStack';

interface RoomHeaderProps {
  album: Album;
  room: PartyRoom;
  /** Counts from 1. It is 0 if the current track is not in `album`. */
  trackNumber: number;
  isConnected: boolean;
}

export function RoomHeader({ album, room, trackNumber, isConnected }: RoomHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const total = album.tracks.length;

  return (
    <Column gap="md">
      <Row gap="md">
        <Cover path={album.coverUrl} size={56} />
        <Column fill>
          <Text variant="heading" numberOfLines={2}>
            {album.title}
          </Text>
          <Text variant="caption" aria-live="polite">
            {trackNumber > 0 ? t('party.room.progress', { number: trackNumber, total }) : album.artistCredit}
          </Text>
        </Column>
      </Row>
      <ProgressBar fraction={total > 0 ? trackNumber / total : 0} />
      <Row gap="sm" justify="space-between">
        <AvatarStack room={room} />
        {isConnected && <Pill icon="radio-outline" label={t('party.live')} color={colors.accent} />}
        {!isConnected && isOnline && <Pill label={t('party.connecting')} color={colors.warning} />}
      </Row>
    </Column>
  );
}
