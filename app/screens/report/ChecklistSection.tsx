import { checklistGroupSchema } from '@analyser/contract/schemas/enums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ShownItem } from '../../hooks/useChecklist';
import { ChecklistRow } from './ChecklistRow';
import { SellerMessage } from './SellerMessage';

interface ChecklistSectionProps {
  items: ShownItem[];
  sellerMessage?: string | null;
  /** Without it, the checklist is read-only. */
  onToggle?: (item: ShownItem) => void;
}

export function ChecklistSection({ items, sellerMessage, onToggle }: ChecklistSectionProps): ReactNode {
  const { t } = useTranslation();
  const progress = { done: items.filter(item => item.checked).length, total: items.length };
  const label = t('checklist.progress', progress);
  return (
    <Card
      title={t('checklist.title')}
      aside={
        <Text variant="label" tone="neutral">
          {label}
        </Text>
      }
    >
      <ProgressBar label={label} {...progress} />
      <Stack gap="md">
        {checklistGroupSchema.options.map(group => {
          const lines = items.filter(item => item.group === group);
          const message = group === 'ask_seller' && sellerMessage;
          return (
            <Stack key={group} gap="xs">
              <Text variant="label" tone="info" role="heading">
                {t(`checklist.groups.${group}`)}
              </Text>
              {lines.length === 0 && !message && (
                <Text variant="detail" tone="neutral">
                  {t('checklist.emptyGroup')}
                </Text>
              )}
              {lines.map(item => (
                <ChecklistRow key={item.key} item={item} onToggle={onToggle} />
              ))}
              {message && <SellerMessage message={message} />}
            </Stack>
          );
        })}
      </Stack>
    </Card>
  );
}
