import { randomUUID } from "node:crypto";

import { createFakeCamera } from "./fakes/camera";
import {
  createFakeAuthBrowser,
  createFakeNetwork,
  createUnreachableTransport,
} from "./fakes/connectivity";
import {
  createFakeDocumentViewer,
  createFakePrinter,
  createFakeShareSheet,
} from "./fakes/documents";
import { createFakeFiles } from "./fakes/files";
import { createFakeImageProcessor } from "./fakes/imageProcessor";
import { createFakeNotifier } from "./fakes/notifier";
import { createFakeDatePicker, createFakeDocumentPicker, createFakeGallery } from "./fakes/pickers";
import { createFakeCacheStorage, createFakeSecureStorage } from "./fakes/storage";
import {
  createFakeAppState,
  createFakeBackgroundTask,
  createFakeClock,
  createFakeHaptics,
  createFakeLinkOpener,
  createFakeSystemUi,
} from "./fakes/system";

/**
 * An in-memory device. Each fake lists its adapter's members first, then its test controls.
 * Each entry of `overrides` is merged over the fake of that name. To relaunch the app on the same
 * phone, use `{ ...device }`: a new identity with the same storage.
 */
export function createFakeDevice(overrides = {}) {
  const files = { ...createFakeFiles(), ...overrides.files };
  const imageProcessor = { ...createFakeImageProcessor(files), ...overrides.imageProcessor };
  const device = {
    appState: createFakeAppState(),
    authBrowser: createFakeAuthBrowser(),
    backgroundTask: createFakeBackgroundTask(),
    cacheStorage: createFakeCacheStorage(),
    camera: createFakeCamera(imageProcessor),
    clock: createFakeClock(),
    datePicker: createFakeDatePicker(),
    documentPicker: createFakeDocumentPicker(files),
    documentViewer: createFakeDocumentViewer(),
    files,
    gallery: createFakeGallery(),
    haptics: createFakeHaptics(),
    ids: { createId: () => randomUUID() },
    imageProcessor,
    linkOpener: createFakeLinkOpener(),
    locale: { languageTag: "en-US", regionCode: "US", currencyCode: "USD", decimalSeparator: "." },
    network: createFakeNetwork(),
    notifier: createFakeNotifier(),
    printer: createFakePrinter(files),
    secureStorage: createFakeSecureStorage(),
    shareSheet: createFakeShareSheet(files),
    systemUi: createFakeSystemUi(),
    transport: createUnreachableTransport(),
  };
  for (const [name, override] of Object.entries(overrides)) Object.assign(device[name], override);
  return device;
}
