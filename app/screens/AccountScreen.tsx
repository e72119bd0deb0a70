import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Divided } from '../components/Divider';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { useAccount, useAccountActions } from '../hooks/useAccount';
import { DeletionCodeRow } from './account/DeletionCodeRow';
import { Identity } from './account/Identity';
import { LanguageRow } from './account/LanguageRow';
import { SignOutRow } from './account/SignOutRow';
import { BalanceCard } from './shared/BalanceCard';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { setLanguage, openPrivacyPage, exportData, signOut } = useAccountActions();
  if (!account) return null;
  return (
    <Screen inTabs>
      <BalanceCard>
        <Button label={t('account.buyCredits')} onPress={() => navigation.navigate('Credits')} />
      </BalanceCard>
      <Card list>
        <Divided>
          <Identity account={account} />
          <LanguageRow locale={account.locale} onChange={setLanguage.run} />
          <SignOutRow signOut={signOut} />
        </Divided>
      </Card>
      <Card list>
        <Divided>
          <ListRow icon="lock-outline" label={t('account.privacy')} endIcon="open-in-new" onPress={openPrivacyPage.run} />
          <ListRow icon="download" label={t('account.export')} disabled={exportData.isBusy} onPress={exportData.run} />
          <DeletionCodeRow code={account.deletionCode} />
          <ListRow
            icon="delete-forever"
            tone="danger"
            label={t('deletion.title')}
            detail={t('deletion.subtitle')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Divided>
      </Card>
    </Screen>
  );
}
