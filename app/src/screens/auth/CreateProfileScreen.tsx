/** The first onboarding step. */
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields, useProfileForm } from '../../components/auth/ProfileFields';
import { Button, Intro, Screen, ScrollBody, TextButton } from '../../components/ui';
import { useSignOut } from '../../hooks/useSignOut';
import type { OnboardingParamList } from '../../navigation/OnboardingNavigation';
import { colors } from '../../theme';

export function CreateProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<OnboardingParamList>>();
  const form = useProfileForm(() => navigation.navigate('FavouriteArtists'));
  const signOut = useSignOut();

  return (
    <Screen
      title={t('onboarding.step', { step: 1 })}
      footer={
        <Button
          size="large"
          label={t('common.continue')}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
        />
      }
    >
      <ScrollBody>
        <Intro title={t('onboarding.profileTitle')} message={t('onboarding.profileMessage')} />
        <ProfileFields form={form} countryHint={t('onboarding.countryHint')} />
        <TextButton
          label={t('onboarding.otherAccount')}
          color={colors.textSecondary}
          onPress={signOut.mutate}
        />
      </ScrollBody>
    </Screen>
  );
}
