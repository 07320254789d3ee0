import type { ExpoConfig } from 'expo/config';
import colors from './styles/colors.json';

const APP_ID = 'na.studentsocial.app';

const config: ExpoConfig = {
  name: 'Student Social',
  slug: 'student-social',
  scheme: 'studentsocial',
  version: '1.0.0',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.teal },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: colors.teal, lang: 'en' },
  plugins: [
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
  extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
};

export default config;
