import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  History: undefined;
  NewAnalysis: undefined;
  Account: undefined;
};

export type RootParams = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AdDetail: { adId: string };
  SellerInfo: { adId: string };
  Conversation: { adId: string };
  Versions: { adId: string };
  Version: { adId: string; reportId: string };
  Credits: { reason?: 'empty' } | undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends RootParams {}
  }
}
