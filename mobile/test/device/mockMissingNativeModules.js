// jest-expo has no mocks for these native modules, and their libraries throw on import without
// them. Import this file before any such library.
const ANDROID_EXPO_MODULES = [
  "ExpoIntentLauncher",
  "ExpoNotificationChannelGroupManager",
  "ExpoNotificationChannelManager",
];

for (const name of ANDROID_EXPO_MODULES) globalThis.expo.modules[name] = {};

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
