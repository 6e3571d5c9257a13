import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { expect } from "@playwright/test";
import { SMALL_JPEG_PATH } from "./paths";

const SLOW_OPERATION_TIMEOUT_MS = 90_000;

const createEmail = () => `sam.${randomUUID().slice(0, 8)}@example.com`;

/** Drives one browser context's preview through `window.previewControls`. */
export class Phone {
  static async launch(page, { previewUrl, serverUrl, printServiceUrl }, pageErrors) {
    page.on("pageerror", (error) => pageErrors.push(error.stack || error.message));
    await page.addInitScript((urls) => (window.previewServiceUrls = urls), {
      serverUrl,
      printServiceUrl,
    });
    await page.goto(previewUrl);

    const phone = new Phone(page);
    await phone.waitForLaunch();
    return phone;
  }

  constructor(page) {
    this.page = page;
  }

  async waitForLaunch() {
    await this.page.waitForFunction(
      () =>
        window.previewControls && window.previewControls.appStore.getState().status !== "loading",
    );
  }

  /** Reloads the app. Storage, files, alerts, the network switch and the clock persist. */
  async restart() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Calls a function of dev/createControls.js. */
  callControl(name, ...args) {
    return this.page.evaluate((call) => window.previewControls[call.name](...call.args), {
      name,
      args,
    });
  }

  /** Calls an action of the app's store. */
  callAction(name, ...args) {
    return this.page.evaluate(
      (call) => window.previewControls.appStore.getState()[call.name](...call.args),
      { name, args },
    );
  }

  /** Returns a member of the app's state. A collection is returned as an array of rows. */
  getAppState(key) {
    return this.page.evaluate((stateKey) => {
      const value = window.previewControls.appStore.getState()[stateKey];
      return value instanceof Map ? [...value.values()] : value;
    }, key);
  }

  /** Returns a member of dev/fakes/systemStore.js, such as "scheduledAlerts" or "systemRequests". */
  getSystemState(key) {
    return this.page.evaluate(
      (stateKey) => window.previewControls.systemStore.getState()[stateKey],
      key,
    );
  }

  setOnline(isOnline) {
    return this.callControl("setOnline", isOnline);
  }

  setPermission(name, permission) {
    return this.callControl("setPermission", name, permission);
  }

  /** @param {string} dateTime Such as "2027-01-31T09:00", in the browser context's time zone. */
  setClock(dateTime) {
    return this.callControl("setClock", dateTime);
  }

  async fetchSignInCode(email) {
    const { code } = await this.callControl("fetchSignInCode", email);
    return code;
  }

  /** Signs in through the store without waiting for the first download. */
  async startSession(email = createEmail()) {
    await this.callAction("requestSignInCode", email);
    await this.callAction("verifySignInCode", email, await this.fetchSignInCode(email));
  }

  /** Signs in through the store, by default as a new user, and syncs. Returns the email address. */
  async signIn(email = createEmail()) {
    await this.startSession(email);
    await this.waitForSync();
    return email;
  }

  /** Signs in through the screens, by default as a new user. Returns the email address. */
  async signInWithForm(email = createEmail()) {
    // The provider buttons move the form when they load, and a click during that move is lost.
    await this.page.getByRole("button", { name: "Continue with Google" }).waitFor();
    await this.page.getByRole("textbox", { name: "Email" }).fill(email);
    await this.page.getByRole("button", { name: "Email me a code" }).click();
    const codeField = this.page.getByRole("textbox", { name: "code" });
    await codeField.waitFor();
    await codeField.fill(await this.fetchSignInCode(email));
    await this.waitForSync();
    return email;
  }

  /** Waits until the app has synced and has no unsent row or file. It does not trigger a sync. */
  async waitForSync() {
    await expect
      .poll(() => this.callControl("getSyncSummary"), { timeout: SLOW_OPERATION_TIMEOUT_MS })
      .toEqual({ hasSynced: true, isSyncing: false, unsentCount: 0 });
  }

  async loadSampleData() {
    await this.callControl("loadSampleData");
    await this.waitForSync();
  }

  /** Saves a row through the store and returns it. A record needs `date`, a reminder `nextDue`. */
  saveRow(collection, fields) {
    return this.callAction("saveRow", collection, fields);
  }

  /** Attaches a JPEG or PDF file to a record through the store, and returns the attachment. */
  async addAttachment(recordId, { kind = "photo", filePath = SMALL_JPEG_PATH } = {}) {
    const isPdf = path.extname(filePath) === ".pdf";
    const contentType = isPdf ? "application/pdf" : "image/jpeg";
    const staged = await this.callAction("stageAttachment", {
      uri: `data:${contentType};base64,${await readFile(filePath, "base64")}`,
      kind,
      contentType,
      fileName: isPdf ? path.basename(filePath) : null,
    });
    const [attachment] = await this.callAction("saveRows", [
      { collection: "attachments", fields: { ...staged, recordId } },
    ]);
    return attachment;
  }

  /** Taps the button whose whole name is `name`, or whose name matches a regular expression. */
  tapButton(name) {
    return this.page.getByRole("button", { name, exact: true }).click();
  }

  /** Taps the tab whose name contains `name`. */
  tapTab(name) {
    return this.page.getByRole("tab", { name }).click();
  }

  /** Taps `button`, and gives the picker `files`: paths or `{name, mimeType, buffer}` objects. */
  async chooseFiles(button, files) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      button.click(),
    ]);
    await fileChooser.setFiles(files);
  }

  /** Selects `calendarDate` in the open date picker, whose sheet stays open until Done. */
  async chooseDate(calendarDate) {
    const picker = this.page.getByTestId("date-picker");
    await picker.getByLabel("Month shown").fill(calendarDate.slice(0, 7));
    await picker.getByRole("button", { name: calendarDate }).click();
  }

  /** Taps `button`, and returns the `{fileName, bytes}` given to the share sheet or PDF viewer. */
  async receiveFile(button) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download", { timeout: SLOW_OPERATION_TIMEOUT_MS }),
      button.click(),
    ]);
    return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
