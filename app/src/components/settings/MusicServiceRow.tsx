import { MUSIC_SERVICES, type MusicService } from '@runback/core/musicServices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { LinkRow, type MenuItem, MenuSheet } from '../ui';
import { useAccountSetting } from './useAccountSetting';

/** Chooses the service that the "Open in" menu lists first. */
export function MusicServiceRow(): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [selectedService, setSelectedService] = useAccountSetting('musicService');

  function getLabel(service: MusicService | null): string {
    return service ? t(`musicServices.${service}`) : t('settings.noMusicService');
  }

  const items = [...MUSIC_SERVICES, null].map((service): MenuItem => ({
    icon: service === selectedService ? 'radio-button-on' : 'radio-button-off',
    label: getLabel(service),
    detail: service === selectedService ? t('settings.selected') : undefined,
    onSelect: () => setSelectedService(service),
  }));
  return (
    <>
      <LinkRow
        icon="musical-notes-outline"
        title={t('settings.musicService')}
        subtitle={getLabel(selectedService)}
        onPress={sheet.onOpen}
      />
      <MenuSheet {...sheet} title={t('settings.musicService')} items={items} />
    </>
  );
}
