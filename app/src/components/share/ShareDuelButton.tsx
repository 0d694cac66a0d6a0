import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';

export function ShareDuelButton({ duelId }: { duelId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="share-outline"
      label={t('share.shareDuel')}
      onPress={() => navigation.navigate('ShareDuel', { id: duelId })}
    />
  );
}
