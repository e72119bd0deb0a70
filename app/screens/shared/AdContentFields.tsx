import { LIMITS } from '@analyser/contract/rules/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeProvider';
import type { ContentForm } from '../../hooks/useDraft';
import { PhotoPicker } from './PhotoPicker';
import { TitleAndPriceFields } from './TitleAndPriceFields';

interface AdContentFieldsProps {
  form: ContentForm;
  lines: number;
  hint?: string;
}

function WhatWasRead({ form: { preview, draft, edit } }: { form: ContentForm }): ReactNode {
  const { t } = useTranslation();
  const { primary } = useTheme();
  if (preview.error) {
    return (
      <Notice tone="warning" title={t('content.unread')} text={preview.error}>
        <Button variant="outline" tone="warning" label={t('content.readAgain')} onPress={preview.reload} />
      </Notice>
    );
  }
  if (!preview.value) return <Notice tone="info" icon="spinner" title={t('content.reading')} />;
  return (
    <Stack gap="gutter">
      <Divider />
      <Row>
        <Stack fill>
          <Text variant="strong" role="heading">
            {t('content.read')}
          </Text>
          <Text variant="detail" tone="neutral">
            {t('content.readHint')}
          </Text>
        </Stack>
        {preview.isLoading && <ActivityIndicator aria-label={t('content.reading')} color={primary} />}
      </Row>
      <TitleAndPriceFields known={preview.value} typed={draft} onChange={edit} />
    </Stack>
  );
}

/** An ad's pasted text and screenshots, then what was read from them. */
export function AdContentFields({ form, ...field }: AdContentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { text } = form.draft;
  return (
    <Stack gap="sm">
      <Field
        label={t('content.text')}
        placeholder={t('content.placeholder')}
        {...field}
        // A limit this high is worth showing only to those who come near it.
        limit={text.length > LIMITS.pastedChars / 2 ? LIMITS.pastedChars : undefined}
        value={text}
        onChangeText={typed => form.edit({ text: typed })}
      />
      <PhotoPicker form={form} libraryLabel={t('content.addScreenshots')} />
      {form.isReadable && <WhatWasRead form={form} />}
    </Stack>
  );
}
