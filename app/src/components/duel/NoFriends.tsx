import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

export function NoFriends(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('duels.noFriendsTitle')}
      message={t('duels.noFriendsMessage')}
      action={{ label: t('invite.title'), onPress: () => navigation.navigate('Invite') }}
    />
  );
}
