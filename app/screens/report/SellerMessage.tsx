import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Disclosure } from '../../components/Disclosure';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeProvider';
import { useCopy } from '../../hooks/useDeviceActions';
import { radius, spacing } from '../../utils/theme';

export function SellerMessage({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <Stack style={[styles.box, { backgroundColor: useTheme().tones.info.tint }]}>
      <Disclosure label={t('sellerMessage.title')}>
        <Text variant="detail" selectable>
          {message}
        </Text>
      </Disclosure>
      <Button icon="content-copy" label={t('sellerMessage.copy')} onPress={() => copy(message, t('sellerMessage.copied'))} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter, borderRadius: radius.md },
});
