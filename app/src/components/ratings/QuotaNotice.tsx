import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing } from '../../theme';
import { Notice } from '../ui';

/** The number of new albums that a free user can still save this month. Renders nothing for Pro. */
export function QuotaNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingCount = useCurrentUser().quota.left;
  if (remainingCount === null) return null;
  return (
    <View style={{ marginBottom: spacing.sm }}>
      <Notice
        icon="albums-outline"
        message={t('ratings.quotaLeft', { count: remainingCount })}
        action={{ label: t('ratings.goPro'), onPress: () => navigation.navigate('Paywall') }}
      />
    </View>
  );
}
