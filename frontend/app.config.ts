import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import colors from './styles/colors.json';

const APP_ID = 'na.studentsocial.app';

const API_URL = process.env.API_URL;

// Gradle and Xcode bundle a release with this command. Phones refuse plain http there, so the app would seem offline for good.
if (
  process.argv.includes('export:embed') &&
  process.env.NODE_ENV === 'production' &&
  !/^https:\/\/[^\s/]+\/*$/.test(API_URL ?? '')
)
  throw new Error(
    "A release needs the server's https address. Put API_URL=https://social.example.org in frontend/.env",
  );

/** What libraries would merge into Android's manifest for features that we don't use. */
const UNUSED_PERMISSIONS = [
  // Expo's template and media modules. The system's picker and camera app do the reading and recording.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  // expo-network, for the phone's own address.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store, for values behind a fingerprint.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications, for scheduled and remote notifications, install tracking and launcher badges.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Student Social',
  slug: 'student-social',
  scheme: 'studentsocial',
  version: '1.1.0',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.teal },
    blockedPermissions: UNUSED_PERMISSIONS,
    // Chats, drafts and the session stay out of Google's backups.
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: colors.teal, lang: 'en' },
  plugins: [
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 160, backgroundColor: colors.teal }],
    // Android draws only this icon's outline.
    ['expo-notifications', { icon: './assets/mark.png', color: colors.teal }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Student Social uses the photos and videos you choose in your posts, stories, listings and chats.',
        cameraPermission: 'Student Social uses the camera when you take a photo or video to share.',
        microphonePermission: 'Student Social records sound when you film a video to share.',
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: API_URL, sentryDsn: process.env.SENTRY_DSN },
};

// Local notifications need no push entitlement, and a free Apple account cannot sign an app that has one.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
