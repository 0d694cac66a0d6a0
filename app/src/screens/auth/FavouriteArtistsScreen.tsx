/** The second onboarding step. */
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtistFinder } from '../../components/search/ArtistFinder';
import { Button, Intro, Screen, ScrollBody } from '../../components/ui';
import { FinishOnboardingContext } from '../../contexts/FinishOnboardingContext';

export function FavouriteArtistsScreen(): ReactNode {
  const { t } = useTranslation();
  const finishOnboarding = use(FinishOnboardingContext);
  return (
    <Screen
      title={t('onboarding.step', { step: 2 })}
      footer={<Button size="large" label={t('onboarding.finish')} onPress={finishOnboarding} />}
    >
      <ScrollBody>
        <Intro title={t('onboarding.artistsTitle')} message={t('onboarding.artistsMessage')} />
        <ArtistFinder />
      </ScrollBody>
    </Screen>
  );
}
