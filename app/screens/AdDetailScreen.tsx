import type { Ad } from '@analyser/contract/schemas/ad';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { useAdDetail } from '../hooks/useAdDetail';
import type { ScreenProps } from '../navigation/types';
import { AdReport } from './ad-detail/AdReport';
import { BlockedStep } from './ad-detail/BlockedStep';
import { DeleteAdDialog } from './shared/DeleteAdDialog';

export function AdDetailScreen({ route, navigation }: ScreenProps<'AdDetail'>): ReactNode {
  const { t } = useTranslation();
  const { value: detail, error, reload } = useAdDetail(route.params.adId);
  const [adToDelete, setAdToDelete] = useState<Ad | null>(null);
  const ad = detail?.ad;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => ad && <IconButton icon="delete-outline" label={t('deleteAd.action')} onPress={() => setAdToDelete(ad)} />,
    });
  }, [navigation, ad, t]);

  const Body = ad?.fetchStatus === 'failed' ? BlockedStep : AdReport;
  return (
    <>
      {detail ? <Body detail={detail} /> : <LoadingState error={error} onRetry={reload} />}
      {adToDelete && (
        <DeleteAdDialog
          ad={adToDelete}
          onDeleted={() => navigation.popTo('Tabs', { screen: 'History' })}
          onCancel={() => setAdToDelete(null)}
        />
      )}
    </>
  );
}
