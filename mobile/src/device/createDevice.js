import { randomUUID } from "expo-crypto";
import { preventAutoHideAsync } from "expo-splash-screen";

import { appState } from "./appState";
import { authBrowser } from "./authBrowser";
import { backgroundTask } from "./backgroundTask";
import { cacheStorage } from "./cacheStorage";
import { camera } from "./camera";
import { datePicker } from "./datePicker";
import { documentPicker } from "./documentPicker";
import { documentViewer } from "./documentViewer";
import { files } from "./files";
import { gallery } from "./gallery";
import { haptics } from "./haptics";
import { imageProcessor } from "./imageProcessor";
import { linkOpener } from "./linkOpener";
import { readLocale } from "./locale";
import { network } from "./network";
import { enableForegroundAlerts, notifier } from "./notifier";
import { printer } from "./printer";
import { secureStorage } from "./secureStorage";
import { shareSheet } from "./shareSheet";
import { systemUi } from "./systemUi";
import { createTransport } from "./transport";

/**
 * Returns every native capability of the phone. Call it before the first render: the splash screen
 * then stays until `systemUi.hideSplashScreen()`.
 */
export function createDevice() {
  const transport = createTransport(process.env.EXPO_PUBLIC_SERVER_URL);
  preventAutoHideAsync();
  enableForegroundAlerts();

  return {
    appState,
    authBrowser,
    backgroundTask,
    cacheStorage,
    camera,
    clock: { now: () => Date.now() },
    datePicker,
    documentPicker,
    documentViewer,
    files,
    gallery,
    haptics,
    ids: { createId: () => randomUUID() },
    imageProcessor,
    linkOpener,
    locale: readLocale(),
    network,
    notifier,
    printer,
    secureStorage,
    shareSheet,
    systemUi,
    transport,
  };
}
