import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useTheme } from '../contexts/ThemeProvider';
import { AccountScreen } from '../screens/AccountScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { BalanceChip } from '../screens/new-analysis/BalanceChip';
import { NewAnalysisScreen } from '../screens/NewAnalysisScreen';
import type { IconName } from '../utils/icons';
import { spacing, typography } from '../utils/theme';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 60;

const tab = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
});

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleAllowFontScaling: false,
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: Platform.OS === 'android',
        headerTitleStyle: typography.title,
        headerRightContainerStyle: { paddingRight: spacing.md },
        tabBarInactiveTintColor: theme.textSecondary,
        tabBarLabelStyle: { ...typography.caption, fontWeight: '600' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen name="History" component={HistoryScreen} options={tab(t('history.title'), 'history')} />
      <Tabs.Screen
        name="NewAnalysis"
        component={NewAnalysisScreen}
        options={{ ...tab(t('newAnalysis.title'), 'add-circle-outline'), headerRight: () => <BalanceChip /> }}
      />
      <Tabs.Screen name="Account" component={AccountScreen} options={tab(t('account.title'), 'person-outline')} />
    </Tabs.Navigator>
  );
}
