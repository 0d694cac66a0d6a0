import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtistFinder } from '../../components/search/ArtistFinder';
import { Screen, ScrollBody } from '../../components/ui';

export function FollowArtistsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('discover.followArtists')}>
      <ScrollBody>
        <ArtistFinder />
      </ScrollBody>
    </Screen>
  );
}
