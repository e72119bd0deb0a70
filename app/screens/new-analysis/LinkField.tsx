import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { IconLine } from '../../components/IconLine';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { NewAnalysis } from '../../hooks/useNewAnalysis';
import { spacing } from '../../utils/theme';

export function LinkField({ analysis }: { analysis: NewAnalysis }): ReactNode {
  const { t } = useTranslation();
  const { form, marketplace, linkError, isBlank, pasteLink, fillExample } = analysis;
  return (
    <Stack gap="sm">
      <Field
        label={t('newAnalysis.link')}
        placeholder={t('newAnalysis.linkPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={form.draft.link}
        error={linkError}
        onChangeText={link => form.edit({ link })}
        accessory={
          form.draft.link ? (
            <IconButton icon="close" label={t('newAnalysis.emptyLink')} onPress={() => form.edit({ link: '' })} />
          ) : (
            <IconButton icon="content-paste" tone="info" label={t('newAnalysis.paste')} onPress={pasteLink} />
          )
        }
      />
      {linkError && (
        <Text variant="detail" tone="neutral">
          {t('newAnalysis.sites')}
        </Text>
      )}
      {marketplace && (
        <IconLine icon="check-circle" tone="success" text={t('newAnalysis.recognised', { site: t(`marketplace.${marketplace}`) })} />
      )}
      {isBlank && (
        <Row wrap="tight" gap="xs" style={styles.example}>
          <Text variant="detail" tone="neutral">
            {t('newAnalysis.noLink')}
          </Text>
          <Touchable onPress={fillExample}>
            <Text variant="label" tone="info">
              {t('newAnalysis.example')}
            </Text>
          </Touchable>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The thumb-sized target takes the room of one line, so that nothing moves when a link replaces it.
  example: { marginTop: -spacing.sm, marginBottom: -spacing.gutter },
});
