/** Loads the signed-in user, then shows onboarding or the main navigator. */
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column, QueryFallback } from '../components/ui';
import { FinishOnboardingContext } from '../contexts/FinishOnboardingContext';
import { useRuntime } from '../contexts/RuntimeContext';
import { useLinkCapture } from '../hooks/background/usePendingLink';
import { useCurrentUser, useCurrentUserQuery } from '../hooks/useCurrentUser';
import { colors } from '../theme';
import { MainNavigation, mainLinking } from './MainNavigation';
import { navigationTheme } from './navigationTheme';
import { OnboardingNavigation } from './OnboardingNavigation';

function OnboardingNavigator({ onFinish }: { onFinish: () => void }): ReactNode {
  useLinkCapture();
  return (
    <FinishOnboardingContext value={onFinish}>
      <OnboardingNavigation theme={navigationTheme} />
    </FinishOnboardingContext>
  );
}

function LoadedAccountNavigator(): ReactNode {
  const { takeLaunchUrl } = useRuntime();
  const { handle, country } = useCurrentUser();
  // Read once, because onboarding continues after its first step has saved both fields.
  const [isOnboarding, setIsOnboarding] = useState(handle === null || country === null);
  if (isOnboarding) return <OnboardingNavigator onFinish={() => setIsOnboarding(false)} />;
  return (
    <MainNavigation theme={navigationTheme} linking={{ ...mainLinking, getInitialURL: takeLaunchUrl }} />
  );
}

export function AccountNavigator(): ReactNode {
  const userQuery = useCurrentUserQuery();
  if (userQuery.data) return <LoadedAccountNavigator />;
  return (
    <Column fill justify="center">
      <QueryFallback query={userQuery} skeleton={<ActivityIndicator color={colors.accent} />} />
    </Column>
  );
}
