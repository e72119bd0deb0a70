import { buyingMethodSchema, type BuyingMethod } from '@analyser/contract/schemas/enums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeProvider';
import { METHOD_ICONS } from '../../utils/icons';
import { radius, spacing } from '../../utils/theme';

interface MethodToggleProps {
  selected: BuyingMethod | null;
  error: string | null;
  onSelect: (method: BuyingMethod) => void;
}

export function MethodToggle({ selected, error, onSelect }: MethodToggleProps): ReactNode {
  const { t } = useTranslation();
  const { outline, primary, tones } = useTheme();
  const resting = { borderColor: error ? tones.danger.ink : outline };
  const chosen = { borderColor: primary, backgroundColor: tones.info.tint, boxShadow: `0 0 0 1px ${primary}` };
  return (
    <Stack gap="sm">
      <Text variant="label">{t('adDetail.method')}</Text>
      <Row wrap role="radiogroup" aria-label={t('adDetail.method')}>
        {buyingMethodSchema.options.map(method => {
          const tone = method === selected ? 'info' : undefined;
          return (
            <Touchable
              key={method}
              role="radio"
              aria-checked={method === selected}
              onPress={() => onSelect(method)}
              style={[styles.option, tone ? chosen : resting]}
            >
              <Icon name={METHOD_ICONS[method]} tone={tone} />
              <Text variant="strong" tone={tone}>
                {t(`method.${method}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {error && <FieldError message={error} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
