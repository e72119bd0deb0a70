import { LIMITS } from '@analyser/contract/rules/limits';
import type { AdPreview } from '@analyser/contract/schemas/ad';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { correctionsOf, type TypedCorrections } from '../../utils/corrections';
import { spacing } from '../../utils/theme';

interface TitleAndPriceFieldsProps {
  /** Shown in a field until the buyer types in it. */
  known: AdPreview;
  typed: TypedCorrections;
  onChange: (change: Partial<TypedCorrections>) => void;
}

/** What fits beside the price on a phone. */
const SHORT_TITLE_CHARS = 24;

export function TitleAndPriceFields({ known, typed, onChange }: TitleAndPriceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isTitleValid, isPriceValid } = correctionsOf(typed);
  return (
    <Row top wrap gap="gutter">
      <View style={(known.title?.length ?? 0) > SHORT_TITLE_CHARS ? styles.longTitle : styles.title}>
        <Field
          label={t('content.title')}
          value={typed.title ?? known.title ?? ''}
          placeholder={t('content.notFound')}
          error={isTitleValid ? null : t('content.titleInvalid', { limit: LIMITS.titleChars })}
          onChangeText={title => onChange({ title })}
        />
      </View>
      <View style={styles.price}>
        <Field
          label={t('content.price')}
          inputMode="decimal"
          value={typed.price ?? (known.askedPriceCents === null ? '' : format.amount(known.askedPriceCents))}
          error={isPriceValid ? null : t('content.priceInvalid')}
          accessory={
            <Text tone="neutral" style={styles.currency}>
              {known.currency === 'EUR' ? '€' : known.currency}
            </Text>
          }
          onChangeText={price => onChange({ price })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  longTitle: { width: '100%' },
  title: { flexGrow: 100, flexBasis: 196 },
  price: { flexGrow: 1, flexBasis: 108 },
  currency: { flexShrink: 0, paddingRight: spacing.gutter },
});
