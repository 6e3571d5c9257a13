import { createAppStore } from "../../src/store/createAppStore";
import { createErrorResponse } from "../support/inMemoryServer";
import { addAttachment, addRecord, editRecord } from "../support/sampleRows";
import {
  createPhoneWithRecord,
  createTwoPhones,
  getStoreRow,
  listRequests,
} from "../support/syncControl";

beforeEach(() => jest.useFakeTimers());

/** Leaves the phone with an edit whose first attempt received `response`. */
async function createPendingEdit(response = null) {
  const context = await createPhoneWithRecord();
  const { phone, server, record } = context;
  server.setInterceptor(() => response);
  await editRecord(phone, record, { title: "Edited" });
  await jest.advanceTimersByTimeAsync(0);
  server.setInterceptor(null);
  return { ...context, isEditSent: () => server.getRow("records", record.id).title === "Edited" };
}

test.each([
  ["the network returns", (device) => device.network.setOnline(true)],
  ["the app enters the foreground", (device) => device.appState.setForeground(true)],
])("syncs when %s", async (_, emitEvent) => {
  const { device, isEditSent } = await createPendingEdit();

  emitEvent(device);
  await jest.advanceTimersByTimeAsync(0);

  expect(isEditSent()).toBe(true);
});

test("retries with a delay that doubles up to a minute", async () => {
  const { server } = await createPendingEdit();
  const start = Date.now();
  const elapsedSeconds = [];
  server.setInterceptor(() => {
    elapsedSeconds.push((Date.now() - start) / 1000);
    return null;
  });

  await jest.advanceTimersByTimeAsync(200_000);

  expect(elapsedSeconds).toEqual([2, 6, 14, 30, 62, 122, 182]);
});

test("waits for Retry-After", async () => {
  const response = createErrorResponse(429, "rate_limited", { "retry-after": "90" });
  const { isEditSent } = await createPendingEdit(response);

  await jest.advanceTimersByTimeAsync(89_000);
  expect(isEditSent()).toBe(false);
  await jest.advanceTimersByTimeAsync(1000);
  expect(isEditSent()).toBe(true);
});

test("sends rows and files from the background task without starting a timer", async () => {
  const { phone, store, device, server, unit } = await createPhoneWithRecord();
  store.getState().stop();
  const photo = await addAttachment(phone, await addRecord(store, unit));

  await createAppStore(device).getState().runBackgroundSync();

  expect(server.getFiles().has(photo.id)).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});

test("shows another phone's edit without a refresh", async () => {
  const { phone, otherPhone, record } = await createTwoPhones();

  await editRecord(phone, record, { title: "Edited" });
  await jest.advanceTimersByTimeAsync(0);

  expect(getStoreRow(otherPhone, "records", record).title).toBe("Edited");
});

test("reconnects the WebSocket and pulls what it missed", async () => {
  const { phone, otherPhone, server, record } = await createTwoPhones();
  server.closeConnections();

  await editRecord(phone, record, { title: "Edited" });
  await jest.advanceTimersByTimeAsync(2000);

  expect(getStoreRow(otherPhone, "records", record).title).toBe("Edited");
});

test("closes a WebSocket that opens after it was disconnected", async () => {
  const { device, store } = await createPhoneWithRecord();
  const socket = { send: jest.fn(), close: jest.fn() };
  device.transport.openWebSocket = () => socket;
  device.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  store.getState().stop();
  socket.close.mockClear();

  socket.onopen();

  expect(socket.close).toHaveBeenCalled();
  expect(socket.send).not.toHaveBeenCalled();
});

test("polls every 5 minutes", async () => {
  const { server } = await createPhoneWithRecord();
  server.requests.length = 0;

  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(listRequests(server, /^GET \/sync/)).toHaveLength(2);
});

test("sends nothing after stop", async () => {
  const { store, server } = await createPendingEdit();
  server.requests.length = 0;

  store.getState().stop();
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(server.requests).toEqual([]);
});
