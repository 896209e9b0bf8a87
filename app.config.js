import { withForegroundService } from './plugins/withForegroundService.js';
import { withLightTheme } from './plugins/withLightTheme.js';
import { withNotificationIcon } from './plugins/withNotificationIcon.js';
import { withoutBackgroundFetch } from './plugins/withoutBackgroundFetch.js';
import { APP_ID } from './rules/appId.js';
import { checkedServerUrl } from './src/services/serverUrl.js';
import { colors } from './src/styles/theme.js';

const BUILD_NUMBER = 1;
const NOTIFICATION_ICON = './assets/notification-icon.png';

// What iOS shows when it asks for a permission.
const REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Kaampaas uses your location to find jobs near you, to guide you there, and to show the customer where you are during a job.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'From when you set out for a job until you finish it, Kaampaas shows the customer where you are, even with the screen off.',
    NSCameraUsageDescription: 'Kaampaas uses the camera for your profile photo, your ID card and a selfie.',
    NSPhotoLibraryUsageDescription:
      'Kaampaas uses only the photo you choose, for your profile or your ID card.',
  },
  hi: {
    NSLocationWhenInUseUsageDescription:
      'कामपास आपकी लोकेशन से पास के काम ढूँढता है, रास्ता बताता है, और काम के दौरान ग्राहक को दिखाता है कि आप कहाँ हैं।',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'काम के लिए निकलने से काम पूरा होने तक कामपास ग्राहक को आपकी लोकेशन दिखाता है, स्क्रीन बंद होने पर भी।',
    NSCameraUsageDescription: 'कामपास कैमरे से आपकी प्रोफ़ाइल फ़ोटो, पहचान पत्र की फ़ोटो और सेल्फ़ी लेता है।',
    NSPhotoLibraryUsageDescription: 'कामपास सिर्फ़ वही फ़ोटो लेता है जो आप प्रोफ़ाइल या पहचान पत्र के लिए चुनते हैं।',
  },
};

const androidPermissions = (...names) => names.map((name) => `android.permission.${name}`);

export default function appConfig() {
  const passkeyDomain = process.env.PASSKEY_DOMAIN;
  const mapsKey = process.env.GOOGLE_MAPS_KEY;
  const bugsnagKey = process.env.BUGSNAG_API_KEY;
  // A bad address stops the build here, before it can stop the app on a phone.
  if (process.env.EXPO_PUBLIC_SERVER_URL) checkedServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);

  return {
    name: 'Kaampaas',
    slug: 'kaampaas',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    icon: './assets/icon.png',
    primaryColor: colors.navy,
    locales: {
      hi: { ios: { CFBundleDisplayName: 'कामपास', ...REASONS.hi }, android: { app_name: 'कामपास' } },
    },

    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      // Cached jobs hold customers' addresses, which must not reach a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: colors.navy,
      },
      // expo-task-manager's jobs outlast a reboot, and Android crashes an app that hasn't declared it.
      permissions: androidPermissions('POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'),
      // Libraries add these. WRITE_EXTERNAL_STORAGE stays: before Android 10 the camera needs it.
      blockedPermissions: androidPermissions(
        'READ_EXTERNAL_STORAGE',
        'SCHEDULE_EXACT_ALARM',
        'SYSTEM_ALERT_WINDOW',
      ),
    },

    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      userInterfaceStyle: 'light',
      associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...REASONS.en,
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },

    plugins: [
      ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 132, backgroundColor: colors.navy }],
      [
        'expo-location',
        {
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: NOTIFICATION_ICON,
        },
      ],
      [
        'expo-camera',
        { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
      ],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
      // Notifee ships its core inside the package. The path starts at android/app.
      [
        'expo-build-properties',
        { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
      ],
      withForegroundService,
      [withNotificationIcon, NOTIFICATION_ICON],
      withLightTheme,
      withoutBackgroundFetch,
    ],

    extra: {
      hasMapsKey: Boolean(mapsKey),
      hasPasskeyDomain: Boolean(passkeyDomain),
      ...(bugsnagKey && { bugsnag: { apiKey: bugsnagKey } }),
    },
  };
}
