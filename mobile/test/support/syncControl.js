import { createSignedInStore } from "./createSignedInStore";
import { addRecord, addUnit } from "./sampleRows";

function getRequestLine({ method, path }) {
  return `${method} ${path}`;
}

/** Returns the requests whose "METHOD /path" matches `pattern`. */
export function listRequests(server, pattern) {
  return server.requests.filter((request) => pattern.test(getRequestLine(request)));
}

/** Passes matching requests to `intercept(respond)`, which returns a response or null. */
export function interceptRequests(server, pattern, intercept) {
  server.setInterceptor((request, respond) =>
    pattern.test(getRequestLine(request)) ? intercept(respond) : respond(),
  );
}

/** Processes the next matching request, then resolves to a function that sends its response. */
export function holdNextResponse(server, pattern) {
  return new Promise((resolveHold) => {
    interceptRequests(server, pattern, (respond) => {
      server.setInterceptor(null);
      const response = respond();
      return new Promise((resolve) => resolveHold(() => resolve(response)));
    });
  });
}

export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const checkState = (state) => predicate(state) && resolve(state);
    store.subscribe(checkState);
    checkState(store.getState());
  });
}

export function waitForSignOut(store) {
  return waitForState(store, ({ status }) => status === "signedOut");
}

export function disconnectPhones(...phones) {
  phones.forEach(({ device }) => device.network.setOnline(false));
}

/** Brings each phone online and syncs it, in order. */
export async function syncPhones(...phones) {
  for (const { device, store } of phones) {
    if (!(await device.network.isOnline())) device.network.setOnline(true);
    await store.getState().syncNow();
  }
}

export function getStoreRow({ store }, collection, { id }) {
  return store.getState()[collection].get(id);
}

/** Returns `{phone, store, device, server, unit, record}`, with both rows synced. */
export async function createPhoneWithRecord(options) {
  const phone = await createSignedInStore(options);
  const unit = await addUnit(phone.store);
  const record = await addRecord(phone.store, unit);
  // The second sync joins the one that the server's signal starts, so none is left running.
  await syncPhones(phone, phone);
  return { ...phone, phone, unit, record };
}

/** As `createPhoneWithRecord`, plus an `otherPhone` that has the same rows. */
export async function createTwoPhones(options) {
  const context = await createPhoneWithRecord(options);
  const otherPhone = await createSignedInStore({ ...options, server: context.server });
  return { ...context, otherPhone };
}
