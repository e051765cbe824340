import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = 'com.genbaenglish.app';
const BRAND_COLOR = '#243B6B';
/** Android's default of 6 MB is less than all industries together. */
const ANDROID_STORAGE_SIZE_MB = 200;

const API_URL = process.env.API_URL;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);

if (!API_URL?.startsWith('https://')) {
  throw new Error(`API_URL must be the server's https:// address, got ${JSON.stringify(API_URL)}`);
}

const withLargerStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ANDROID_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });

/** expo-notifications adds the push entitlement, which a local reminder does not need. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

function declareCollectedData(type: string, isLinkedToUser: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

function declareAccessedApi(category: string, reason: string) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  };
}

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

const config: ExpoConfig = {
  name: 'Genba English',
  slug: 'genba-english',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        ...['EmailAddress', 'UserID', 'PurchaseHistory', 'ProductInteraction', 'OtherUserContent'].map((type) =>
          declareCollectedData(type, true),
        ),
        declareCollectedData('CrashData', false),
      ],
      NSPrivacyAccessedAPITypes: [
        declareAccessedApi('UserDefaults', 'CA92.1'),
        declareAccessedApi('FileTimestamp', 'C617.1'),
        declareAccessedApi('SystemBootTime', '35F9.1'),
        declareAccessedApi('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The server holds the learner's data, and a restored copy would be without its token.
    allowBackup: false,
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
    googleServicesFile: GOOGLE_SERVICES_JSON,
  },
  plugins: [
    'expo-apple-authentication',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F6F1E6',
        dark: { backgroundColor: '#101218' },
      },
    ],
    ...(hasFirebase ? firebasePlugins : []),
  ],
  extra: { apiUrl: API_URL, hasFirebase },
};

export default withoutPushEntitlement(withLargerStorage(config));
