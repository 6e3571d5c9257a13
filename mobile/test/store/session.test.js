import {
  createConnectedDevice,
  createSignedInStore,
  relaunchApp,
  signIn,
  startStore,
} from "../support/createSignedInStore";
import { createInMemoryServer, TEST_EMAIL } from "../support/inMemoryServer";
import { addAttachment, addRecord, editRecord } from "../support/sampleRows";
import {
  createPhoneWithRecord,
  createTwoPhones,
  disconnectPhones,
  holdNextResponse,
  listRequests,
  syncPhones,
  waitForSignOut,
} from "../support/syncControl";

const OTHER_EMAIL = "other@example.com";

async function createSignedOutPhone() {
  const server = createInMemoryServer({ providers: ["google"] });
  const device = createConnectedDevice(server);
  return { server, device, store: await startStore(device) };
}

async function createExpiredSessionWithUnsentRecord() {
  const context = await createPhoneWithRecord();
  context.server.revokeSessions();
  const unsentRecord = await addRecord(context.store, context.unit);
  await waitForSignOut(context.store);
  return { ...context, unsentRecord };
}

async function listUserData({ cacheStorage, files, secureStorage }) {
  const userKeys = (await cacheStorage.getAllKeys()).filter(
    (key) => key !== "mendbook/formatVersion",
  );
  const token = await secureStorage.readSessionToken();
  return [...userKeys, ...files.documents.keys(), ...files.temporaryFiles.keys(), token].filter(
    Boolean,
  );
}

describe("sign-in", () => {
  test("gives a new account the locale's currency", async () => {
    const { store } = await createSignedInStore({ overrides: { locale: { currencyCode: "CAD" } } });

    expect(store.getState().user).toMatchObject({ email: TEST_EMAIL, currency: "CAD" });
  });

  test("rejects a wrong code with the API's code", async () => {
    const { store } = await createSignedOutPhone();

    await expect(store.getState().verifySignInCode(TEST_EMAIL, "000000")).rejects.toMatchObject({
      code: "invalid_code",
    });
  });

  test("rejects with unreachable while offline", async () => {
    const phone = await createSignedOutPhone();
    disconnectPhones(phone);

    await expect(signIn(phone)).rejects.toMatchObject({ code: "unreachable" });
  });

  test("exchanges a provider's redirect code and the verifier for a session", async () => {
    const { store, device, server } = await createSignedOutPhone();
    device.authBrowser.setRedirectHandler(server.grantSocialSignIn);

    await store.getState().signInWithProvider("google");

    expect(store.getState().status).toBe("signedIn");
  });

  test("rejects with the error of a provider's redirect", async () => {
    const { store, device } = await createSignedOutPhone();
    device.authBrowser.setRedirectHandler(() => ({ error: "email_in_use" }));

    await expect(store.getState().signInWithProvider("google")).rejects.toMatchObject({
      code: "email_in_use",
    });
  });

  test("ignores a late response to an earlier attempt", async () => {
    const phone = await createSignedOutPhone();
    const heldResponse = holdNextResponse(phone.server, /verify/);
    const earlierAttempt = signIn(phone, OTHER_EMAIL);
    const sendResponse = await heldResponse;
    await signIn(phone);

    sendResponse();
    await earlierAttempt;

    expect(phone.store.getState().user.email).toBe(TEST_EMAIL);
  });

  test("registers the background task", async () => {
    const { device } = await createSignedInStore();

    expect(device.backgroundTask.isRegistered()).toBe(true);
  });
});

describe("stored token", () => {
  test("is discarded when it outlived the app's storage", async () => {
    const phone = await createSignedInStore();
    phone.device.cacheStorage.entries.clear();

    const { device } = await relaunchApp(phone);

    expect(await device.secureStorage.readSessionToken()).toBeNull();
  });

  test("is used once a secure store that was locked at launch becomes readable", async () => {
    const { phone, device, server, unit } = await createPhoneWithRecord();
    device.secureStorage.setLocked(true);
    const relaunchedPhone = await relaunchApp(phone);
    await addRecord(relaunchedPhone.store, unit);
    await syncPhones(relaunchedPhone);

    device.secureStorage.setLocked(false);
    await syncPhones(relaunchedPhone);

    expect(server.listRows("records")).toHaveLength(2);
  });
});

describe("after a 401", () => {
  test("the phone stays signed out across a restart", async () => {
    const { phone } = await createExpiredSessionWithUnsentRecord();
    disconnectPhones(phone);

    const { store } = await relaunchApp(phone);

    expect(store.getState()).toMatchObject({
      status: "signedOut",
      signOutReason: "expired",
      user: null,
    });
  });

  test("the same user's unsent work resumes", async () => {
    const { phone, server, unsentRecord } = await createExpiredSessionWithUnsentRecord();

    await signIn(phone);

    expect(server.getRow("records", unsentRecord.id)).toBeDefined();
  });

  test("another user neither sees nor sends the first user's rows", async () => {
    const { phone, store, server } = await createExpiredSessionWithUnsentRecord();

    await signIn(phone, OTHER_EMAIL);

    expect(store.getState().records.size).toBe(0);
    expect(server.listRows("records", OTHER_EMAIL)).toEqual([]);
  });

  test("another user's sign-out keeps the first user's unsent work", async () => {
    const { phone, store, server, unsentRecord } = await createExpiredSessionWithUnsentRecord();
    await signIn(phone, OTHER_EMAIL);
    await store.getState().signOut();

    await signIn(phone);

    expect(server.getRow("records", unsentRecord.id)).toBeDefined();
  });
});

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
    await signIn(phone, OTHER_EMAIL);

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
