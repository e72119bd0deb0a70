import type { Ad } from '@analyser/contract/schemas/ad';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useAdEdit } from '../../hooks/useAdActions';
import { correctionsOf, type TypedCorrections } from '../../utils/corrections';
import { TitleAndPriceFields } from '../shared/TitleAndPriceFields';

interface EditAdDialogProps {
  ad: Ad;
  onClose: () => void;
}

export function EditAdDialog({ ad, onClose }: EditAdDialogProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<TypedCorrections>({ title: null, price: null });
  const edit = useAdEdit(ad.id, { onSaved: onClose });
  const { values, isValid } = correctionsOf(typed);
  return (
    <Dialog
      title={t('adDetail.edit')}
      text={t('adDetail.editText')}
      error={edit.error}
      confirm={{ label: t('common.save'), busy: edit.isBusy, onPress: () => isValid && edit.run(values) }}
      onCancel={onClose}
    >
      <TitleAndPriceFields known={ad} typed={typed} onChange={change => setTyped({ ...typed, ...change })} />
    </Dialog>
  );
}
