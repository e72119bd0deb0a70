import type { AdDetail } from '@analyser/contract/schemas/ad';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { IconLine } from '../../components/IconLine';
import { Text } from '../../components/Text';
import { StoredPhotos } from '../shared/StoredPhotos';

/** The ad as it was analysed, which the seller may since have changed or removed. */
export function AdSource({ detail }: { detail: AdDetail }): ReactNode {
  const { t } = useTranslation();
  const { ad, description, sellerName, note, screenshots } = detail;
  return (
    <Card list>
      <Disclosure label={t('adSource.title')}>
        <Text variant="caption" tone="neutral">
          {t(ad.fetchStatus === 'partial' ? 'adSource.supplied' : 'adSource.fetched')}
        </Text>
        {!!description && (
          <Text variant="detail" selectable>
            {description}
          </Text>
        )}
        <StoredPhotos images={screenshots} />
        {!!sellerName && <IconLine icon="person-outline" text={t('common.labelled', { label: t('adSource.seller'), value: sellerName })} />}
        {!!note && <IconLine icon="edit-note" text={t('common.labelled', { label: t('source.note'), value: note })} />}
      </Disclosure>
    </Card>
  );
}
