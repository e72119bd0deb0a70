import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RootParams } from './types';

/** Gives each screen an address, for the browser's back and reload. On phones the only incoming address is the share extension's. */
export const linking: LinkingOptions<RootParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: { screens: { History: '', NewAnalysis: 'new', Account: 'account' } },
      AdDetail: 'ads/:adId',
      SellerInfo: 'ads/:adId/seller-info',
      Conversation: 'ads/:adId/conversation',
      Versions: 'ads/:adId/versions',
      Version: 'ads/:adId/versions/:reportId',
      Credits: 'credits',
      DeleteAccount: 'delete-my-data',
    },
  },
};
