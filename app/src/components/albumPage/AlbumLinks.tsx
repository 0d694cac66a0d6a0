/** Ways to rate the album with other people. */
import { useNavigation } from '@react-navigation/native';
import type { Album } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { StartPartyRow } from '../party/StartPartyRow';
import { Card, LinkRow } from '../ui';

export function AlbumLinks({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (album.bar === 'not_released' || album.bar === 'pro_required') return null;
  return (
    <Card isDense>
      <LinkRow
        icon="flash"
        iconColor={colors.opponent}
        title={t('album.challenge')}
        onPress={() => navigation.navigate('NewDuel', { albumId: album.id })}
      />
      <StartPartyRow album={album} />
    </Card>
  );
}
