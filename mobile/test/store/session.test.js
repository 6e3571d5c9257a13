import {
  createConnectedDevice,
  createSignedInStore,
  relaunchApp,
  signIn,
  startStore,
} from "../support/createSignedInStore";
import { createInMemoryServer, TEST_EMAIL } from "../support/inMemoryServer";
import { addRecord } from "../support/sampleRows";
import {
  createPhoneWithRecord,
  disconnectPhones,
  holdNextResponse,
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
