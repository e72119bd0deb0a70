import { categorySchema, type Category } from '@analyser/contract/schemas/enums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { spacing } from '../../utils/theme';

interface CategoryChipsProps {
  selected: Category | null;
  onSelect: (category: Category | null) => void;
}

export function CategoryChips({ selected, onSelect }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('adDetail.category')}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {[null, ...categorySchema.options].map(category => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            aria-checked={category === selected}
            selected={category === selected}
            label={category ? t(`category.${category}`) : t('history.all')}
            onPress={() => onSelect(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
