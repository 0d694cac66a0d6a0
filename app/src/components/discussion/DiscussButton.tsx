import { useNavigation } from '@react-navigation/native';
import type { Album } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export function DiscussButton({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      fill
      variant="secondary"
      icon="chatbubble-outline"
      label={t('discussion.open')}
      onPress={() => navigation.navigate('Discussion', { id: album.id })}
    />
  );
}
