import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesProvider';
import { useAction, type Action } from './useAction';
import { useToast } from './useToast';

interface AccountDeletion {
  typed: string;
  setTyped: (typed: string) => void;
  isConfirmed: boolean;
  deletion: Action;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation();
  const { account } = useServices();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const deletion = useAction(async () => {
    await account.delete();
    toast('success', t('deletion.done'));
  });
  return { typed, setTyped, isConfirmed: typed.replace(/\s/g, '').toUpperCase() === t('deletion.word'), deletion };
}
