import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useCredits } from '../hooks/useCredits';
import type { ScreenProps } from '../navigation/types';
import { PackCard } from './credits/PackCard';
import { TestPaymentDialog } from './credits/TestPaymentDialog';
import { BalanceCard } from './shared/BalanceCard';

export function CreditsScreen({ route, navigation }: ScreenProps<'Credits'>): ReactNode {
  const { t } = useTranslation();
  const ranOut = route.params?.reason === 'empty';
  const { offer, buy, setback, testPayment } = useCredits(() => ranOut && navigation.isFocused() && navigation.goBack());
  return (
    <Screen>
      {ranOut && <Notice tone="accent" icon="info-outline" title={t('errors.no_credits')} text={t('credits.ranOut')} />}
      <BalanceCard />
      {offer.value === undefined && <LoadingState error={offer.error} onRetry={offer.reload} />}
      {offer.value === null && (
        <EmptyState icon="remove-shopping-cart" title={t('errors.purchases_unavailable')} text={t('credits.unavailable')} />
      )}
      {offer.value && (
        <>
          <Text variant="label" tone="neutral" role="heading">
            {t('credits.packs')}
          </Text>
          {offer.value.packs.map(pack => (
            <PackCard key={pack.productId} pack={pack} disabled={buy.isBusy} onBuy={() => buy.run(pack)} />
          ))}
          {buy.isBusy && <Notice tone="info" icon="spinner" title={t('credits.waiting')} />}
          {buy.error && <Notice tone="danger" title={buy.error} />}
          {setback && (
            <Notice
              tone={setback === 'failed' ? 'danger' : 'warning'}
              title={t(`credits.setback.${setback}.title`)}
              text={t(`credits.setback.${setback}.text`)}
            />
          )}
          {offer.value.isTest && <Notice tone="neutral" icon="science" title={t('testPayment.mode')} text={t('testPayment.modeText')} />}
          <Text variant="caption" tone="neutral" centered>
            {t('credits.terms')}
          </Text>
        </>
      )}
      {testPayment && <TestPaymentDialog {...testPayment} />}
    </Screen>
  );
}
