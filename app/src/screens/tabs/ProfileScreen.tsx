import { useNavigation } from '@react-navigation/native';
import { getProfile } from '@runback/core/api/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileBody } from '../../components/profile/ProfileBody';
import { IconButton, Screen } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileQuery = useApiQuery(getProfile, { params: { id: useAccount().userId } }, ALWAYS_STALE);
  return (
    <Screen
      isTab
      title={t('tabs.Profile')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ProfileBody query={profileQuery} />
    </Screen>
  );
}
