import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import type { Action } from '../../hooks/useAction';

export function SignOutRow({ signOut }: { signOut: Action }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow icon="logout" label={t('signOut.action')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('signOut.title')}
          text={t('signOut.text')}
          confirm={{ label: t('signOut.action'), busy: signOut.isBusy, onPress: signOut.run }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
