import { createFakeDevice } from "../support/createFakeDevice";
import { createSignedInStore, relaunchApp, startStore } from "../support/createSignedInStore";
import { createPhoneWithRecord, disconnectPhones } from "../support/syncControl";

beforeEach(() => jest.useFakeTimers());

test("changes today at midnight", async () => {
  jest.setSystemTime(new Date("2026-12-31T23:59:00"));
  const store = await startStore(createFakeDevice({ clock: { now: () => Date.now() } }));

  jest.advanceTimersByTime(60_000);

  expect(store.getState().today).toBe("2027-01-01");
});

test("refreshes today when the app enters the foreground", async () => {
  const { store, device } = await createSignedInStore();
  device.clock.setTime("2027-03-02T08:00:00");

  device.appState.setForeground(true);

  expect(store.getState().today).toBe("2027-03-02");
});

test("reports the network state", async () => {
  const phone = await createSignedInStore();

  disconnectPhones(phone);

  expect(phone.store.getState().syncStatus.isOnline).toBe(false);
});

test("does not load again when started twice", async () => {
  const { store } = await createPhoneWithRecord();
  const { records } = store.getState();

  await store.getState().start();

  expect(store.getState().records).toBe(records);
});

test("keeps the appearance across sign-out and restart", async () => {
  const phone = await createSignedInStore();
  await phone.store.getState().setAppearance("dark");
  await phone.store.getState().signOut();

  const { store } = await relaunchApp(phone);

  expect(store.getState().appearance).toBe("dark");
});
