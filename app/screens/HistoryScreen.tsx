import type { Ad } from '@analyser/contract/schemas/ad';
import type { Category } from '@analyser/contract/schemas/enums';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../components/EmptyState';
import { Stack } from '../components/Stack';
import { useAdHistory } from '../hooks/useAdHistory';
import { useIsOnline } from '../hooks/useIsOnline';
import { column, spacing } from '../utils/theme';
import { AdCard } from './history/AdCard';
import { CategoryChips } from './history/CategoryChips';
import { NoAds } from './history/NoAds';
import { SwipeableRow } from './history/SwipeableRow';
import { DeleteAdDialog } from './shared/DeleteAdDialog';
import { OfflineNotice } from './shared/OfflineNotice';

export function HistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [category, setCategory] = useState<Category | null>(null);
  const [adToDelete, setAdToDelete] = useState<Ad | null>(null);
  const { ads, hasAnyAd, hasMore, filling, refresh, loadMore } = useAdHistory(category);
  const closeDialog = (): void => setAdToDelete(null);

  const renderAd = useCallback(
    ({ item: ad }: { item: Ad }) => (
      <SwipeableRow itemId={ad.id} onPress={() => navigation.navigate('AdDetail', { adId: ad.id })} onDelete={() => setAdToDelete(ad)}>
        <AdCard ad={ad} />
      </SwipeableRow>
    ),
    [navigation]
  );

  return (
    <Stack fill style={column}>
      <CategoryChips selected={category} onSelect={setCategory} />
      {!isOnline && (
        <View style={styles.notice}>
          <OfflineNotice />
        </View>
      )}
      <FlashList
        key={category}
        data={ads}
        keyExtractor={ad => ad.id}
        renderItem={renderAd}
        contentContainerStyle={styles.list}
        // A new ad must push the others down, not land out of sight above them.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refresh.isBusy}
        onRefresh={refresh.run}
        // In a browser a hidden list has no height, so it is always at its end.
        onEndReached={() => navigation.isFocused() && loadMore.run()}
        ListEmptyComponent={hasMore ? null : <NoAds isFiltered={hasAnyAd} onShowAll={() => setCategory(null)} />}
        ListFooterComponent={
          hasMore ? <LoadingState error={filling.error ?? loadMore.error} onRetry={filling.error ? filling.reload : loadMore.run} /> : null
        }
      />
      {adToDelete && <DeleteAdDialog ad={adToDelete} onDeleted={closeDialog} onCancel={closeDialog} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  list: { paddingBottom: spacing.md },
});
