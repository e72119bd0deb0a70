import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { firebaseFiles } from './firebaseFiles';

const appId = process.env.APP_ID ?? 'com.example.adanalyser';
const passkeyDomain = process.env.PASSKEY_DOMAIN;

const BLUE = '#1565C0';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Photograph the item or its papers to add them to your analysis.',
    NSPhotoLibraryUsageDescription: 'Choose photos or screenshots of the ad and of the seller’s messages to add them to your analysis.',
  },
  fr: {
    NSCameraUsageDescription: 'Photographiez l’article ou ses justificatifs pour les ajouter à votre analyse.',
    NSPhotoLibraryUsageDescription:
      'Choisissez des photos ou des captures de l’annonce et des messages du vendeur pour les ajouter à votre analyse.',
  },
};

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Secondhand Ad Analyser',
  slug: 'secondhand-ad-analyser',
  version: '0.1.0',
  scheme: 'adanalyser',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BLUE,
  locales: { en: { ios: PERMISSION_TEXTS.en }, fr: { ios: PERMISSION_TEXTS.fr } },
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    googleServicesFile: firebaseFiles?.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles?.android,
    // A cloud backup of the cache would outlive "Delete all my data".
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BLUE },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BLUE },
  extra: { crashReports: firebaseFiles !== null },
  plugins: [
    [
      'expo-share-intent',
      {
        iosShareExtensionName: 'Ad Analyser',
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: 6,
        },
        androidIntentFilters: ['text/*', 'image/*'],
        androidMultiIntentFilters: ['image/*'],
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 128, backgroundColor: '#F5F5F5', dark: { backgroundColor: '#121212' } },
    ],
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
  ],
};

// Android caps AsyncStorage at 6 MB by default, too little for the offline copy of a long History.
export default withGradleProperties(config, gradle => {
  const key = 'AsyncStorage_db_size_in_MB';
  const others = gradle.modResults.filter(item => item.type !== 'property' || item.key !== key);
  return { ...gradle, modResults: [...others, { type: 'property', key, value: '200' }] };
});
