import { NavigationContainer, useNavigationContainerRef, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../components/Dialog';
import { Stack } from '../components/Stack';
import { Toast } from '../components/Toast';
import { useTheme } from '../contexts/ThemeProvider';
import { useAccount, useAccountLanguage, useIsRestored } from '../hooks/useAccount';
import { useIncomingShare } from '../hooks/useIncomingShare';
import { useCurrentToast } from '../hooks/useToast';
import type { Theme } from '../utils/theme';
import { linking } from './linking';
import { StackNavigator } from './StackNavigator';
import type { RootParams } from './types';

type Font = NavigationTheme['fonts']['regular'];

/** In a browser, the library's own font list is not the one that `Text` uses. */
const font = (fontWeight: Font['fontWeight']): Font => ({ fontFamily: 'System', fontWeight });

const toNavigationTheme = ({ isDark, primary, background, surface, text, divider, tones }: Theme): NavigationTheme => ({
  dark: isDark,
  fonts: { regular: font('400'), medium: font('600'), bold: font('600'), heavy: font('700') },
  colors: { primary, background, text, card: surface, border: divider, notification: tones.danger.ink },
});

function CurrentToast(): ReactNode {
  const toast = useCurrentToast();
  return toast && <Toast key={toast.text} {...toast} />;
}

export function RootNavigator(): ReactNode {
  useAccountLanguage();
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const navigation = useNavigationContainerRef<RootParams>();
  const isRestored = useIsRestored();
  const isSignedIn = useAccount() !== null;
  const [hasTabs, setHasTabs] = useState(false);
  const noteTabs = (): void => setHasTabs(navigation.getRootState()?.routeNames.includes('Tabs') ?? false);
  const shareQuestion = useIncomingShare(isSignedIn && hasTabs, () =>
    navigation.navigate('Tabs', { screen: 'NewAnalysis' }, { pop: true })
  );

  return (
    <Stack fill style={{ backgroundColor: theme.background }}>
      {isRestored && (
        <NavigationContainer ref={navigation} theme={navigationTheme} linking={linking} onReady={noteTabs} onStateChange={noteTabs}>
          <StackNavigator isSignedIn={isSignedIn} />
        </NavigationContainer>
      )}
      {shareQuestion && (
        <Dialog
          title={t('share.title')}
          text={t('share.text')}
          confirm={{ label: t('share.replace'), onPress: shareQuestion.replaceDraft }}
          cancelLabel={t('share.keep')}
          onCancel={shareQuestion.keepDraft}
        />
      )}
      <CurrentToast />
    </Stack>
  );
}
