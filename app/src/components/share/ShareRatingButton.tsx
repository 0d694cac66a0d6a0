import { useNavigation } from '@react-navigation/native';
import type { Album } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

/** Renders nothing without a saved rating. */
export function ShareRatingButton({ album, size }: { album: Album; size?: 'medium' | 'large' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!album.myRating) return null;
  return (
    <Button
      fill
      size={size}
      variant="secondary"
      icon="share-outline"
      label={t('share.title')}
      onPress={() => navigation.navigate('ShareRating', { id: album.id })}
    />
  );
}
