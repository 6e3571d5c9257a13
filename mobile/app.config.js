const { version } = require("./package.json");

const APPLICATION_ID = "com.mendbook.app";
// Native copies of src/styles/palettes.js; test/nativeConfig compares them.
const BRAND_COLOR = { light: "#7C3AED", dark: "#C4B5FD" };
const BACKGROUND_COLOR = { light: "#FBFAFF", dark: "#0F0D1A" };

const CAMERA_PERMISSION = "Mendbook uses the camera to photograph your repairs and receipts.";
// The system picker never prompts, but the App Store requires a text for the linked framework.
const PHOTOS_PERMISSION = "Mendbook adds the photos and receipts you choose to a repair.";

// Added by Expo's template or by a library, for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Launcher badge counts, from expo-notifications.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

module.exports = {
  name: "Mendbook",
  slug: "mendbook",
  scheme: "mendbook",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR.light,
  icon: "./src/assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptiveIcon.png",
      monochromeImage: "./src/assets/monochromeIcon.png",
      backgroundColor: BRAND_COLOR.light,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    "./plugins/withoutUnusedIosCapabilities",
    ["./plugins/withAndroidAccentColor", BRAND_COLOR],
    ["./plugins/withAsyncStorageSize", { megabytes: 512 }],
    "expo-background-task",
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./src/assets/notificationIcon.png", color: BRAND_COLOR.light }],
    // Android 12 ignores `allowBackup` for a phone-to-phone transfer. This plugin's rules leave the
    // receipts, the database and the session token out of it.
    ["expo-secure-store", { configureAndroidBackup: true, faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./src/assets/splashLight.png",
        imageWidth: 128,
        backgroundColor: BACKGROUND_COLOR.light,
        dark: { image: "./src/assets/splashDark.png", backgroundColor: BACKGROUND_COLOR.dark },
      },
    ],
  ],
};
