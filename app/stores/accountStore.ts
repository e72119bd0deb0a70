import type { Account } from '@analyser/contract/schemas/account';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface AccountState {
  /** False until the device's saved sign-in has been looked for. */
  isRestored: boolean;
  account: Account | null;
  token: string | null;
}

export type AccountStore = StoreApi<AccountState>;

export const createAccountStore = (): AccountStore => createStore<AccountState>(() => ({ isRestored: false, account: null, token: null }));

export function setCredits(store: AccountStore, credits: number): void {
  const { account } = store.getState();
  if (account && account.credits !== credits) store.setState({ account: { ...account, credits } });
}
