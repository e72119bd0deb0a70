import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '../components/IconButton';
import { AdDetailScreen } from '../screens/AdDetailScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { SellerInfoScreen } from '../screens/SellerInfoScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { VersionScreen } from '../screens/VersionScreen';
import { VersionsScreen } from '../screens/VersionsScreen';
import { typography } from '../utils/theme';
import { TabNavigator } from './TabNavigator';
import type { RootParams } from './types';

const Stack = createNativeStackNavigator<RootParams>();

export function StackNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      screenOptions={({ navigation }) => ({
        headerBackButtonDisplayMode: 'minimal',
        headerTitleStyle: typography.heading,
        // The library's web button is too small for a thumb and speaks only English.
        headerLeft: Platform.select({ web: () => <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} /> }),
      })}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false, title: t('common.back') }} />
          <Stack.Screen name="AdDetail" component={AdDetailScreen} options={{ title: t('adDetail.title') }} />
          <Stack.Screen
            name="SellerInfo"
            component={SellerInfoScreen}
            options={{ title: t('sellerInfo.title'), presentation: 'containedTransparentModal', animation: 'fade', headerShown: false }}
          />
          <Stack.Screen name="Conversation" component={ConversationScreen} options={{ title: t('conversation.title') }} />
          <Stack.Screen name="Versions" component={VersionsScreen} options={{ title: t('versions.title') }} />
          <Stack.Screen name="Version" component={VersionScreen} options={{ title: t('versions.title') }} />
          <Stack.Screen name="Credits" component={CreditsScreen} options={{ title: t('credits.title') }} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} options={{ title: t('deletion.title') }} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t('common.appName'), headerShown: false }} />
      )}
    </Stack.Navigator>
  );
}
