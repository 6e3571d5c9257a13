import { asyncNoop, noop } from "es-toolkit";
import { appState } from "./appState";
import { authBrowser } from "./authBrowser";
import { clock } from "./clock";
import DatePicker from "./DatePicker";
import { documentViewer, linkOpener, shareSheet } from "./externalApps";
import { files, loadFiles } from "./files";
import { imageProcessor } from "./imageProcessor";
import { getLocale } from "./locale";
import { network, transport } from "./network";
import { notifier, startAlertDelivery } from "./notifier";
import { requestPermission } from "./permissions";
import { documentPicker, gallery } from "./pickers";
import { printer } from "./printer";
import { cacheStorage, secureStorage } from "./storage";
import Viewfinder from "./Viewfinder";

const systemUi = {
  hideSplashScreen: asyncNoop,
  async setBackgroundColor(color) {
    document.body.style.backgroundColor = color;
  },
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === "system" ? "light dark" : scheme;
  },
};

/** Returns a browser implementation of each capability in src/device/createDevice.js. */
export async function createPreviewDevice() {
  await loadFiles();
  startAlertDelivery();

  return {
    appState,
    authBrowser,
    backgroundTask: { define: noop, register: asyncNoop, unregister: asyncNoop },
    cacheStorage,
    camera: { requestPermission: () => requestPermission("camera"), Viewfinder },
    clock,
    datePicker: { DatePicker, presentation: "inline" },
    documentPicker,
    documentViewer,
    files,
    gallery,
    haptics: { notifySuccess: asyncNoop, notifySelection: asyncNoop },
    ids: { createId: () => crypto.randomUUID() },
    imageProcessor,
    linkOpener,
    locale: getLocale(),
    network,
    notifier,
    printer,
    secureStorage,
    shareSheet,
    systemUi,
    transport,
  };
}
