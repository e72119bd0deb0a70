import type { Ad } from '@analyser/contract/schemas/ad';
import { buyingMethodSchema, categorySchema } from '@analyser/contract/schemas/enums';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChoiceDialog, type Choice } from '../../components/ChoiceDialog';
import { Row } from '../../components/Stack';
import { useAdEdit } from '../../hooks/useAdActions';
import { CATEGORY_ICONS, METHOD_ICONS } from '../../utils/icons';

function ChoiceChip<Value extends string>(choice: Choice<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { label = '', icon } = choice.options.find(option => option.value === choice.selected) ?? {};
  return (
    <>
      <Chip
        opensMenu
        label={label}
        icon={icon}
        aria-label={t('common.labelled', { label: choice.title, value: label })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChoiceDialog {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

export function AdChoices({ ad }: { ad: Ad }): ReactNode {
  const { t } = useTranslation();
  const edit = useAdEdit(ad.id, { toastError: true });
  return (
    <Row wrap="tight">
      <ChoiceChip
        title={t('adDetail.category')}
        options={categorySchema.options.map(value => ({ value, label: t(`category.${value}`), icon: CATEGORY_ICONS[value] }))}
        selected={ad.category}
        onChange={category => edit.run({ category })}
      />
      <ChoiceChip
        title={t('adDetail.method')}
        options={buyingMethodSchema.options.map(value => ({ value, label: t(`method.${value}`), icon: METHOD_ICONS[value] }))}
        selected={ad.buyingMethod}
        onChange={buyingMethod => edit.run({ buyingMethod })}
      />
    </Row>
  );
}
