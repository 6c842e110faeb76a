import { createContext, use, type ReactNode } from 'react';
import { useObservable } from '@/hooks/useObservable';
import type { Account, AccountState } from '@/services/account/account';

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactNode {
  return <AccountContext value={account}>{children}</AccountContext>;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount needs an AccountProvider');
  return account;
}

export function useAccountState(): AccountState {
  return useObservable(useAccount());
}

export function useIsOnline(): boolean {
  return useObservable(useAccount().connection) === 'online';
}
