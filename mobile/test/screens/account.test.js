import { act, screen } from "@testing-library/react-native";
import {
  createConnectedDevice,
  createSignedInStore,
  relaunchApp,
} from "../support/createSignedInStore";
import { createErrorResponse, createInMemoryServer, TEST_EMAIL } from "../support/inMemoryServer";
import { enterText, pressControl, renderApp } from "../support/renderApp";
import { addRecord, addUnit } from "../support/sampleRows";

describe("Sign in", () => {
  let server;
  let device;

  beforeEach(async () => {
    server = createInMemoryServer({ providers: ["google"] });
    device = createConnectedDevice(server);
    await renderApp({ device });
  });

  async function requestCode() {
    await enterText("Email", ` ${TEST_EMAIL} `);
    await pressControl("Email me a code");
  }

  test("opens Units when a code is pasted with a space in it", async () => {
    await requestCode();
    await screen.findByText("Check your email");
    await enterText("Code", server.getSignInCode().replace(/^\d{3}/, "$& "));

    expect(await screen.findByText("Add your first unit")).toBeOnTheScreen();
  });

  test("reports a wrong code beside the field", async () => {
    await requestCode();
    await screen.findByText("Check your email");
    await enterText("Code", server.getSignInCode() === "999999" ? "999998" : "999999");

    expect(await screen.findByRole("alert")).toHaveTextContent(/wrong or has expired/);
  });

  test("sends a new code on request", async () => {
    await requestCode();
    await pressControl("Send a new code");

    expect(await screen.findByText("A new code is on its way")).toBeOnTheScreen();
  });

  test("reports an unreachable server", async () => {
    await act(async () => device.network.setOnline(false));
    await requestCode();

    expect(await screen.findByRole("alert")).toHaveTextContent("Can't reach the server, try again");
  });

  test("offers only the configured providers", async () => {
    expect(await screen.findAllByRole("button", { name: /^Continue with/ })).toHaveLength(1);
  });

  test("opens Units through a provider", async () => {
    device.authBrowser.setRedirectHandler(server.grantSocialSignIn);
    await pressControl("Continue with Google");

    expect(await screen.findByText("Add your first unit")).toBeOnTheScreen();
  });
});

test("a stored session opens Units with no network", async () => {
  const phone = await createSignedInStore();
  await addUnit(phone.store);
  phone.device.network.setOnline(false);

  await renderApp(await relaunchApp(phone));

  expect(screen.getByText("Unit 2B")).toBeOnTheScreen();
});

describe("Settings", () => {
  let phone;

  beforeEach(async () => {
    phone = await createSignedInStore();
  });

  async function openSettings() {
    await renderApp(phone);
    await pressControl("Settings");
  }

  test("relabels amounts after saying that it will", async () => {
    await openSettings();
    await pressControl("Currency");
    await enterText("Search currencies", "sterling");
    await pressControl("Pound Sterling", "radio");
    expect(screen.getByText(/not converted: \$100\.00 becomes £100\.00/)).toBeOnTheScreen();
    await pressControl("Use GBP");

    expect(phone.store.getState().user.currency).toBe("GBP");
  });

  test("changes the appearance", async () => {
    await openSettings();
    await pressControl("Appearance");
    await pressControl("Dark", "radio");

    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: "#E8E0F0" });
  });

  test("turns off overdue emails", async () => {
    await openSettings();
    await pressControl("Overdue emails", "switch");
    await act(() => phone.store.getState().syncNow());

    expect(phone.server.getUser().overdueEmailsEnabled).toBe(false);
  });

  test("warns about unsent work before signing out", async () => {
    phone.device.network.setOnline(false);
    await addUnit(phone.store);
    await openSettings();
    await pressControl("Sign out");

    expect(screen.getByText(/1 change is only on this phone/)).toBeOnTheScreen();
  });

  test("returns to Sign in after deleting the account", async () => {
    await openSettings();
    await pressControl("Delete account");
    await pressControl("Delete my account");
    await pressControl("Delete for good");

    expect(await screen.findByText(/have been deleted/)).toBeOnTheScreen();
  });

  test("retries a failed item", async () => {
    phone.server.setInterceptor((request, respond) =>
      request.method === "PUT" ? createErrorResponse(422, "limit_exceeded") : respond(),
    );
    await addUnit(phone.store);
    await phone.store.getState().syncNow();
    phone.server.setInterceptor((request, respond) => respond());

    await openSettings();
    await pressControl("1 item couldn't sync");
    await pressControl("Retry");

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  });

  test("moves a repair whose unit was deleted on another phone", async () => {
    const deletedUnit = await addUnit(phone.store);
    const remainingUnit = await addUnit(phone.store, { name: "Loft" });
    await phone.store.getState().syncNow();
    phone.device.network.setOnline(false);
    const record = await addRecord(phone.store, deletedUnit);
    const { store: otherStore } = await createSignedInStore({ server: phone.server });
    await otherStore.getState().deleteRow("units", deletedUnit.id);
    await otherStore.getState().syncNow();
    phone.device.network.setOnline(true);
    await phone.store.getState().syncNow();

    await openSettings();
    await pressControl("1 item couldn't sync");
    await pressControl("Move");
    await pressControl("Loft");

    expect(phone.store.getState().records.get(record.id).unitId).toBe(remainingUnit.id);
  });
});

describe("a session that expires during Quick Log", () => {
  let phone;

  async function expireSession() {
    phone.server.revokeSessions();
    await act(() => phone.store.getState().syncNow());
    await screen.findByLabelText("Email");
  }

  beforeEach(async () => {
    phone = await createSignedInStore();
    await addUnit(phone.store);
    await renderApp(phone);
    await pressControl("Log repair");
    await enterText("What needed fixing?", "Loose hinge");
  });

  test("prefills the email of its account", async () => {
    await expireSession();

    expect(screen.getByLabelText("Email")).toHaveDisplayValue(TEST_EMAIL);
  });

  test("closes an open dialog", async () => {
    await pressControl("Close");
    await screen.findByText("Discard your changes?");

    await expireSession();

    expect(screen.queryByText("Discard your changes?")).toBeNull();
  });
});
