import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields, useProfileForm } from '../../components/auth/ProfileFields';
import { Button, Screen, ScrollBody, UnsavedChangesGuard } from '../../components/ui';
import { showToast } from '../../services/toasts';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useProfileForm(() => {
    showToast(t('settings.saved'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      title={t('settings.profile')}
      footer={
        <Button
          size="large"
          label={t('settings.save')}
          requiresNetwork
          isDisabled={!form.dirty}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
        />
      }
    >
      <ScrollBody>
        <ProfileFields form={form} countryHint={t('settings.countryHint')} />
      </ScrollBody>
      <UnsavedChangesGuard hasChanges={form.dirty && !form.isSubmitting} />
    </Screen>
  );
}
