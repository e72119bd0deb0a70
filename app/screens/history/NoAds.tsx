import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

interface NoAdsProps {
  isFiltered: boolean;
  onShowAll: () => void;
}

export function NoAds({ isFiltered, onShowAll }: NoAdsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.lowered}>
      {isFiltered ? (
        <EmptyState icon="filter-list-off" title={t('history.noneInCategory')}>
          <Button variant="outline" label={t('history.showAll')} onPress={onShowAll} />
        </EmptyState>
      ) : (
        <EmptyState icon="add-link" title={t('history.empty')} text={t('history.emptyHint')}>
          <Button icon="add" label={t('history.start')} onPress={() => navigation.navigate('Tabs', { screen: 'NewAnalysis' })} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lowered: { paddingTop: '25%' },
});
