import type { Account } from '@analyser/contract/schemas/account';
import type { Locale } from '@analyser/contract/schemas/enums';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesProvider';
import { applyLanguage } from '../locales/i18n';
import { useAction, type Action } from './useAction';
import { useFormat } from './useFormat';

export const useAccount = (): Account | null => useStore(useServices().stores.account, state => state.account);

export const useBalance = (): number => useAccount()?.credits ?? 0;

export const useDeletionPageUrl = (): string => `${useServices().device.serverUrl}/delete-account`;

export const useIsRestored = (): boolean => useStore(useServices().stores.account, state => state.isRestored);

/** The interface follows the account's language, and the device's before sign-in. */
export function useAccountLanguage(): void {
  const { device } = useServices();
  const locale = useAccount()?.locale ?? device.locale;
  useLayoutEffect(() => applyLanguage(locale), [locale]);
}

interface AccountActions {
  setLanguage: Action<[Locale]>;
  openPrivacyPage: Action;
  exportData: Action;
  signOut: Action;
}

export function useAccountActions(): AccountActions {
  const { account } = useServices();
  const { locale } = useFormat();
  const options = { toastError: true };
  return {
    setLanguage: useAction((language: Locale) => account.setLanguage(language), options),
    openPrivacyPage: useAction(() => account.openPrivacyPage(locale), options),
    exportData: useAction(() => account.openExport(), options),
    signOut: useAction(() => account.signOut(), options),
  };
}
