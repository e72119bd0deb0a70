import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useBalance } from '../../hooks/useAccount';

export function BalanceChip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      icon="toll"
      maxTextScale={1.2}
      label={t('credits.count', { count: useBalance() })}
      onPress={() => navigation.navigate('Credits')}
    />
  );
}
