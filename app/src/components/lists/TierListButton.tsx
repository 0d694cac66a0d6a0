import { useNavigation } from '@react-navigation/native';
import type { ArtistCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export function TierListButton({ artist }: { artist: ArtistCard }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      fill
      variant="secondary"
      icon="layers-outline"
      label={t('lists.kind.tier')}
      onPress={() => navigation.navigate('ArtistTierList', { id: artist.id })}
    />
  );
}
