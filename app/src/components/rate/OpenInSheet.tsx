/** Searches a music service for a song or an album. The user's preferred service is listed first. */
import { MUSIC_SERVICES, songLinks } from '@runback/core/musicServices';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { openSong } from '../../services/openSong';
import { showErrorToast } from '../../services/toasts';
import { type MenuItem, MenuSheet, type SheetControls } from '../ui';

export function OpenInSheet({
  artist,
  title,
  isOpen,
  onClose,
}: SheetControls & { artist: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const { musicService: preferredService } = useCurrentUser();
  const items = sortBy(MUSIC_SERVICES, (service) => service !== preferredService).map(
    (service): MenuItem => ({
      icon: service === preferredService ? 'star' : 'musical-notes-outline',
      label: t(`musicServices.${service}`),
      onSelect: () => void openSong(songLinks(service, artist, title)).catch(showErrorToast),
    }),
  );
  return (
    <MenuSheet title={t('rate.openInTitle', { title })} items={items} isOpen={isOpen} onClose={onClose} />
  );
}
