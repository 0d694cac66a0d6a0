import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { ApiError } from '../../services/api/apiError';
import type { PartyChannel } from '../../services/interfaces/partyChannel';
import { Button, Confirmation, IconButton, Row } from '../ui';

interface HostControlsProps {
  channel: PartyChannel | null;
  /** The button that plays `trackId`, disabled without one. If omitted, End is the main action. */
  advance?: { label: string; trackId: string | undefined };
  previousTrackId?: string;
}

export function HostControls({ channel, advance, previousTrackId }: HostControlsProps): ReactNode {
  const { t } = useTranslation();
  const endDialog = useDisclosure();
  const handleError = useErrorHandler();
  const command = useMutation({
    // The connection can drop while the confirmation is open.
    mutationFn: (send: (openChannel: PartyChannel) => Promise<void>) =>
      channel
        ? send(channel)
        : Promise.reject(new ApiError(0, 'network_error', 'The party channel is closed')),
    onError: handleError,
  });
  const isDisabled = !channel || command.isPending;

  function playTrack(trackId: string | undefined): void {
    if (trackId) command.mutate(({ sendMessage }) => sendMessage('track', { trackId }));
  }

  return (
    <Row gap="sm">
      {previousTrackId !== undefined && (
        <IconButton
          icon="play-skip-back-outline"
          label={t('party.room.previous')}
          isDisabled={isDisabled}
          onPress={() => playTrack(previousTrackId)}
        />
      )}
      <Button
        fill={!advance}
        size="large"
        variant={advance ? 'secondary' : 'primary'}
        label={t(advance ? 'party.room.end' : 'party.room.endParty')}
        accessibilityLabel={t('party.room.endParty')}
        isDisabled={isDisabled}
        onPress={endDialog.onOpen}
      />
      {advance && (
        <Button
          fill
          size="large"
          label={advance.label}
          isDisabled={isDisabled || !advance.trackId}
          onPress={() => playTrack(advance.trackId)}
        />
      )}
      <Confirmation
        {...endDialog}
        title={t('party.room.endTitle')}
        message={t('party.room.endMessage')}
        confirmLabel={t('party.room.endParty')}
        onConfirm={() => command.mutate(({ sendMessage }) => sendMessage('end', {}))}
      />
    </Row>
  );
}
