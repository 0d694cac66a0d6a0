/** Provides the signed-in account and its query cache. */
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import type { Account } from '../services/account';

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({ account, children }: PropsWithChildren<{ account: Account }>): ReactNode {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.cache.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider ancestor');
  return account;
}
