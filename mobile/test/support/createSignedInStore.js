import { getAppStore } from "../../src/store/createAppStore";
import { createFakeDevice } from "./createFakeDevice";
import { createInMemoryServer, TEST_EMAIL } from "./inMemoryServer";

const usedDevices = new Set();

afterEach(() => {
  usedDevices.forEach((device) => getAppStore(device).getState().stop());
  usedDevices.clear();
});

/** Returns a fake device that reaches `server` except while `device.network` is offline. */
export function createConnectedDevice(server, overrides) {
  const device = createFakeDevice(overrides);
  device.transport = server.createTransport(device.network);
  usedDevices.add(device);
  return device;
}

/** Starts the store that `<App device={device} />` uses, and stops it after the test. */
export async function startStore(device) {
  const store = getAppStore(device);
  usedDevices.add(device);
  await store.getState().start();
  return store;
}

export async function signIn({ store, server }, email = TEST_EMAIL) {
  await store.getState().requestSignInCode(email);
  await store.getState().verifySignInCode(email, await server.getSignInCode(email));
  await store.getState().syncNow();
}

/**
 * Returns a phone, `{store, device, server}`, that is started, signed in and synced. Pass another
 * phone's `server` for a second phone. `overrides` goes to `createFakeDevice`.
 */
export async function createSignedInStore({
  server = createInMemoryServer(),
  email,
  overrides,
} = {}) {
  const device = createConnectedDevice(server, overrides);
  const phone = { store: await startStore(device), device, server };
  await signIn(phone, email);
  return phone;
}

/** Terminates the app and launches it again. Returns the phone with its new store and device. */
export async function relaunchApp(phone) {
  phone.store.getState().stop();
  const device = { ...phone.device };
  return { ...phone, device, store: await startStore(device) };
}
