import { expect } from "@playwright/test";

const isSyncUrl = (url) => url.pathname === "/sync";

/** Answers an intercepted request with the API's error body. */
export function respondWithError(route, status, code) {
  return route.fulfill({
    status,
    headers: { "Access-Control-Allow-Origin": "*" },
    json: { code, message: code },
  });
}

/** Signs in as a new user whose first pull is never answered. */
export async function stallFirstDownload(phone) {
  await phone.page.route(isSyncUrl, () => {});
  await phone.startSession();
}

/** Makes every later row write fail. */
export function rejectRowWrites({ page }) {
  return page.route(/\/(units|contractors|reminders|records)\/[\w-]+$/, (route) =>
    respondWithError(route, 422, "validation_failed"),
  );
}

export async function expireSession(phone) {
  await phone.page.route(isSyncUrl, (route) => respondWithError(route, 401, "unauthorized"));
  await phone.callAction("syncNow");
  await expect(phone.page.getByText("Please sign in again")).toBeVisible();
}

/** Leaves `phone` with an unsent record and an unsent photo whose unit `secondPhone` has deleted. */
export async function createOrphans(phone, secondPhone) {
  const email = await phone.signIn();
  const fields = {
    unitId: (await phone.saveRow("units", { name: "Unit 2B" })).id,
    date: "2026-12-01",
  };
  const { id: recordId } = await phone.saveRow("records", { ...fields, title: "Slow drain" });
  const otherUnit = await phone.saveRow("units", { name: "Garden Cottage" });
  await phone.saveRow("records", { ...fields, unitId: otherUnit.id, title: "Loose railing" });
  await phone.waitForSync();

  await phone.setOnline(false);
  await phone.saveRow("records", { ...fields, title: "Leaking faucet" });
  await phone.addAttachment(recordId);
  await secondPhone.signIn(email);
  await secondPhone.callAction("deleteRow", "units", fields.unitId);
  await secondPhone.waitForSync();
  await phone.setOnline(true);
  await phone.callAction("syncNow");
}

/** Makes a screen that shows an amount throw while it renders. */
export async function failRendering({ page }) {
  await page.evaluate(() =>
    window.previewControls.appStore.setState(({ user }) => ({ user: { ...user, currency: "?" } })),
  );
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
}

/** Restarts the app with storage that cannot be read. */
export async function failLoading(phone) {
  await phone.page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...args) {
      if (this.name === "preview-cache") throw new Error(`Database ${this.name} is unreadable`);
      return transaction.apply(this, args);
    };
  });
  await phone.restart();
  await expect(phone.page.getByText("Couldn't open your records")).toBeVisible();
}
