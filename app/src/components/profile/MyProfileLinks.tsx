import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Card, LinkRow } from '../ui';

export function MyProfileLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, quota } = useCurrentUser();
  return (
    <Card isDense>
      <LinkRow
        icon="albums-outline"
        title={t('ratings.mine')}
        subtitle={quota.left !== null && t('ratings.quotaLeft', { count: quota.left })}
        onPress={() => navigation.navigate('Ratings', { id })}
      />
      <LinkRow
        icon="git-compare-outline"
        title={t('comparison.title')}
        onPress={() => navigation.navigate('Comparison')}
      />
      <LinkRow
        icon="person-add-outline"
        title={t('invite.title')}
        onPress={() => navigation.navigate('Invite')}
      />
    </Card>
  );
}
