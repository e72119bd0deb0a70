import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useDeletionPageUrl } from '../../hooks/useAccount';
import { useCopy } from '../../hooks/useDeviceActions';

export function DeletionCodeRow({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const url = useDeletionPageUrl();
  const [isOpen, setOpen] = useState(false);
  const copyAndClose = (): void => {
    copy(code, t('deletionCode.copied'));
    setOpen(false);
  };
  return (
    <>
      <ListRow icon="password" label={t('deletionCode.title')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog
          title={t('deletionCode.title')}
          text={t('deletionCode.text', { url })}
          confirm={{ label: t('deletionCode.copy'), onPress: copyAndClose }}
          cancelLabel={t('common.close')}
          onCancel={() => setOpen(false)}
        >
          <Text variant="heading" centered selectable>
            {code}
          </Text>
        </Dialog>
      )}
    </>
  );
}
