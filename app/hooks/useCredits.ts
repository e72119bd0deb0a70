import type { Pack } from '@analyser/contract/rules/packs';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesProvider';
import type { PackList } from '../services/billing/PurchaseService';
import { setCredits } from '../stores/accountStore';
import type { TestPayment } from '../stores/overlayStore';
import { useAccount } from './useAccount';
import { useAction, type Action } from './useAction';
import { useLoad, type Loaded } from './useLoad';
import { useToast } from './useToast';

interface Credits {
  /** Null when purchases are unavailable. */
  offer: Loaded<PackList | null>;
  buy: Action<[Pack]>;
  /** Why the last purchase has added nothing, or nothing yet. */
  setback: 'pending' | 'unconfirmed' | 'failed' | null;
  testPayment: TestPayment | null;
}

export function useCredits(onPaid: () => void): Credits {
  const { t } = useTranslation();
  const { stores, purchases } = useServices();
  const toast = useToast();
  const accountId = useAccount()?.id ?? '';
  const [setback, setSetback] = useState<Credits['setback']>(null);

  const loadOffer = useCallback(async () => {
    const [offer, credits] = await Promise.all([purchases.listPacks(), purchases.resendUnfinished(accountId)]);
    if (credits !== null) setCredits(stores.account, credits);
    return offer;
  }, [purchases, stores, accountId]);

  const buy = useAction(async (pack: Pack) => {
    setSetback(null);
    const outcome = await purchases.buy(pack, accountId);
    if (outcome.status === 'cancelled') return;
    if (outcome.status !== 'paid') return setSetback(outcome.status);
    setCredits(stores.account, outcome.credits);
    toast('success', t('credits.added', { size: pack.size }));
    onPaid();
  });

  return { offer: useLoad(loadOffer), buy, setback, testPayment: useStore(stores.overlay, state => state.testPayment) };
}
