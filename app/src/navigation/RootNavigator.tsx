/** Chooses between the sign-in, onboarding and main navigators. */
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { AccountProvider } from '../contexts/AccountContext';
import { useRuntime } from '../contexts/RuntimeContext';
import { useLinkCapture } from '../hooks/background/usePendingLink';
import { AccountNavigator } from './AccountNavigator';
import { AuthNavigation } from './AuthNavigation';
import { navigationTheme } from './navigationTheme';

function SignedOutNavigator(): ReactNode {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } }),
  );
  useLinkCapture();
  return (
    <QueryClientProvider client={queryClient}>
      <AuthNavigation theme={navigationTheme} />
    </QueryClientProvider>
  );
}

export function RootNavigator(): ReactNode {
  const account = useStore(useRuntime().sessionManager.store, (state) => state.account);
  if (!account) return <SignedOutNavigator />;
  return (
    <AccountProvider key={account.token} account={account}>
      <AccountNavigator />
    </AccountProvider>
  );
}
