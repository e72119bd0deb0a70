import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SellerInfoOutcome } from '../hooks/useSellerInfo';
import { useToast } from '../hooks/useToast';
import type { ScreenProps } from '../navigation/types';
import { SellerInfoForm } from './seller-info/SellerInfoForm';
import { Sheet } from './seller-info/Sheet';

export function SellerInfoScreen({ route, navigation }: ScreenProps<'SellerInfo'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { adId } = route.params;

  const leave = (outcome?: SellerInfoOutcome): void => {
    if (outcome === 'saved' || outcome === 'needs_credits') toast('success', t('sellerInfo.saved'));
    // The sheet may have been closed while its photos were on their way.
    if (!navigation.isFocused()) return;
    if (outcome === 'needs_credits') navigation.replace('Credits', { reason: 'empty' });
    else if (outcome === 'reassessing') navigation.popTo('AdDetail', { adId });
    else navigation.goBack();
  };

  return (
    <Sheet title={t('sellerInfo.title')} onClose={() => leave()}>
      <SellerInfoForm adId={adId} onDone={leave} />
    </Sheet>
  );
}
