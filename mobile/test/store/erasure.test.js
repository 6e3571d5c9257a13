import { createSignedInStore, relaunchApp, signIn } from "../support/createSignedInStore";
import { addAttachment, editRecord } from "../support/sampleRows";
import {
  createPhoneWithRecord,
  createTwoPhones,
  disconnectPhones,
  holdNextResponse,
  listRequests,
  syncPhones,
  waitForSignOut,
} from "../support/syncControl";

async function listUserData({ cacheStorage, files, secureStorage }) {
  const userKeys = (await cacheStorage.getAllKeys()).filter(
    (key) => key !== "mendbook/formatVersion",
  );
  const token = await secureStorage.readSessionToken();
  return [...userKeys, ...files.documents.keys(), ...files.temporaryFiles.keys(), token].filter(
    Boolean,
  );
}

describe("sign-out", () => {
  test("removes the token, rows, files and exports while offline", async () => {
    const { phone, store, device, record } = await createPhoneWithRecord();
    disconnectPhones(phone);
    await addAttachment(phone, record);
    device.files.putTemporaryFile("Report.pdf", "%PDF-");

    await store.getState().signOut();

    expect(await listUserData(device)).toEqual([]);
  });

  test("clears the image cache", async () => {
    const { store, device } = await createSignedInStore();
    const clearCache = jest.spyOn(device.imageProcessor, "clearCache");

    await store.getState().signOut();

    expect(clearCache).toHaveBeenCalled();
  });

  test("unregisters the background task", async () => {
    const { store, device } = await createSignedInStore();

    await store.getState().signOut();

    expect(device.backgroundTask.isRegistered()).toBe(false);
  });

  test("revokes the token on the server", async () => {
    const { store, device, server } = await createSignedInStore();
    const token = await device.secureStorage.readSessionToken();
    const heldResponse = holdNextResponse(server, /signout/);

    await store.getState().signOut();
    await heldResponse;

    expect(listRequests(server, /signout/)).toMatchObject([{ token }]);
  });

  test("is completed at the next launch after an interruption", async () => {
    const { phone, store, device } = await createPhoneWithRecord();
    device.cacheStorage.failWritesAfter(2);
    await store.getState().signOut();
    device.cacheStorage.setWritesFailing(false);

    await relaunchApp(phone);

    expect(await listUserData(device)).toEqual([]);
  });

  test("drops a response that arrives during the next user's session", async () => {
    const { phone, store, device, server, record } = await createPhoneWithRecord();
    const heldResponse = holdNextResponse(server, /^PUT/);
    await editRecord(phone, record, { title: "Private" });
    const sendResponse = await heldResponse;
    await store.getState().signOut();
    await signIn(phone, "other@example.com");

    sendResponse();
    await syncPhones(phone);

    expect([...device.cacheStorage.entries.values()].join()).not.toContain("Private");
  });
});

describe("account deletion", () => {
  test("clears this phone", async () => {
    const { phone, store, device, record } = await createPhoneWithRecord();
    await addAttachment(phone, record);

    await store.getState().deleteAccount();

    expect(await listUserData(device)).toEqual([]);
  });

  test("clears a second signed-in phone", async () => {
    const { store, otherPhone } = await createTwoPhones();

    await store.getState().deleteAccount();

    expect((await waitForSignOut(otherPhone.store)).signOutReason).toBe("accountDeleted");
    expect(await listUserData(otherPhone.device)).toEqual([]);
  });

  test("succeeds when a pull meets the deletion before its response arrives", async () => {
    const { store, server } = await createSignedInStore();
    const heldResponse = holdNextResponse(server, /^DELETE \/account/);
    const deletion = store.getState().deleteAccount();
    const sendResponse = await heldResponse;
    await waitForSignOut(store);

    sendResponse();

    await expect(deletion).resolves.toBeUndefined();
  });

  test("keeps everything when the server is unreachable", async () => {
    const { phone, store } = await createPhoneWithRecord();
    disconnectPhones(phone);

    await expect(store.getState().deleteAccount()).rejects.toMatchObject({ code: "unreachable" });

    expect(store.getState().records.size).toBe(1);
  });
});
