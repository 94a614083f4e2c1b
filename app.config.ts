import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.twofold.mobile';
/** The stores refuse an upload that does not increase it. */
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER ?? 1);
const ACCENT_COLOR = '#7C2BEA';
const DARK_BACKGROUND_COLOR = '#090A10';

const PERMISSION_STRINGS = {
  en: {
    NSCameraUsageDescription: 'Twofold uses the camera for photos of your outfits and listings.',
    NSPhotoLibraryUsageDescription:
      'Twofold uses the photos you choose for your posts, listings and profile.',
    NSLocationWhenInUseUsageDescription:
      'Twofold uses your location to fill in the district of a listing.',
    NSMotionUsageDescription: 'Twofold does not read your motion or fitness activity.',
  },
  ko: {
    NSCameraUsageDescription: '스타일과 판매 상품 사진을 찍을 때 카메라를 사용해요.',
    NSPhotoLibraryUsageDescription: '선택한 사진을 게시물, 판매글, 프로필에 사용해요.',
    NSLocationWhenInUseUsageDescription: '판매글에 거래 지역을 입력할 때 현재 위치를 사용해요.',
    NSMotionUsageDescription: 'Twofold는 동작 및 피트니스 활동을 읽지 않아요.',
  },
};

const config: ExpoConfig = {
  name: 'Twofold',
  slug: 'twofold',
  scheme: 'twofold',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_STRINGS.en }, ko: { ios: PERMISSION_STRINGS.ko } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: DARK_BACKGROUND_COLOR,
    },
    // Without it, Android 12 and later may show a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_STRINGS) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        enableBackgroundRemoteNotifications: true,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_STRINGS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_STRINGS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_STRINGS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, and App Store Connect rejects a build without this string.
        motionUsagePermission: PERMISSION_STRINGS.en.NSMotionUsageDescription,
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
