import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState, LoadingState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useAdDetail } from '../hooks/useAdDetail';
import { useFormat } from '../hooks/useFormat';
import type { ScreenProps } from '../navigation/types';
import { EntryCard } from './conversation/EntryCard';
import { OfflineNotice } from './shared/OfflineNotice';
import { ReassessOffer } from './shared/ReassessOffer';

export function ConversationScreen({ route, navigation }: ScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { adId } = route.params;
  const { value: detail, error, reload } = useAdDetail(adId);
  if (!detail) return <LoadingState error={error} onRetry={reload} />;
  return (
    <Screen footer={<Button label={t('sellerInfo.title')} onPress={() => navigation.navigate('SellerInfo', { adId })} />}>
      <OfflineNotice />
      <Text variant="label" tone="neutral" numberOfLines={2}>
        {format.adTitle(detail.ad)}
      </Text>
      {detail.entries.length === 0 && <EmptyState icon="forum" title={t('conversation.empty')} text={t('conversation.emptyHint')} />}
      {detail.entries.map((entry, index) => (
        <EntryCard key={entry.id} adId={adId} entry={entry} number={index + 1} />
      ))}
      <ReassessOffer detail={detail} onStarted={() => navigation.popTo('AdDetail', { adId })} />
    </Screen>
  );
}
