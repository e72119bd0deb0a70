import { SIGNUP_CREDITS } from '@analyser/contract/rules/packs';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import appIcon from '../assets/icon.png';
import { Button } from '../components/Button';
import { Disclaimer } from '../components/Disclaimer';
import { IconTile } from '../components/IconTile';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Row, Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { useSignIn } from '../hooks/useSignIn';
import { radius, spacing } from '../utils/theme';

const PROMISES = [
  { name: 'price', icon: 'sell', tone: 'info' },
  { name: 'risks', icon: 'gpp-maybe', tone: 'danger' },
  { name: 'checklist', icon: 'checklist', tone: 'success' },
] as const;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const signIn = useSignIn();

  const footer = (
    <>
      {signIn.error && <Notice tone="danger" title={t('signIn.failed')} text={signIn.error} />}
      {signIn.hasPasskeyFailed ? (
        <>
          <Button icon="key" label={t('signIn.existingPasskey')} onPress={() => signIn.run('existing_passkey')} />
          <Button variant="outline" label={t('signIn.newAccount')} onPress={() => signIn.run('new_passkey')} />
        </>
      ) : (
        <Button label={t('signIn.action')} busy={signIn.isBusy} onPress={() => signIn.run('automatic')} />
      )}
      <Disclaimer />
    </>
  );

  return (
    <Screen footer={footer}>
      <Stack gap="xl" style={[styles.pitch, { marginTop: top }]}>
        <Row gap="gutter">
          <Image aria-hidden source={appIcon} style={styles.logo} />
          <Text variant="heading">{t('common.appName')}</Text>
        </Row>
        <Stack gap="gutter">
          <Text variant="display" role="heading">
            {t('signIn.headline')}
          </Text>
          <Text tone="neutral">{t('signIn.text')}</Text>
        </Stack>
        <Stack gap="lg">
          {PROMISES.map(({ name, icon, tone }) => (
            <Row key={name} gap="md">
              <IconTile name={icon} tone={tone} size={48} />
              <Stack fill>
                <Text variant="strong">{t(`signIn.promises.${name}.title`)}</Text>
                <Text variant="detail" tone="neutral">
                  {t(`signIn.promises.${name}.text`)}
                </Text>
              </Stack>
            </Row>
          ))}
        </Stack>
      </Stack>
      <Text variant="label" centered>
        {t('signIn.offer', { credits: SIGNUP_CREDITS })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
  logo: { width: 48, height: 48, borderRadius: radius.lg },
});
