import { act, screen } from "@testing-library/react-native";
import { createSignedInStore } from "../support/createSignedInStore";
import { enterText, pressControl, pressTab, renderApp } from "../support/renderApp";
import {
  addAttachment,
  addContractor,
  addRecord,
  addReminder,
  addUnit,
} from "../support/sampleRows";

// Each value is the buttons that open the screen from Units. The screens below it stay mounted.
const BUTTON_NAMES_BY_SCREEN = {
  UnitForm: [/Unit 2B/, "Edit unit"],
  AttachmentViewer: [/Unit 2B/, /Leaking faucet/, "Edit repair", /^Photo 1(,|$)/],
  Export: [/Unit 2B/, /^Export/],
  RecordList: ["Contractors", /Ortiz Plumbing/, /^2027/],
  ExportAllData: ["Settings", "Delete account", /^Export all/],
};

let phone;
let unit;
let reminder;

const deleteUnit = () => act(() => phone.store.getState().deleteRow("units", unit.id));
const openAlert = () => act(async () => phone.device.notifier.openAlert(reminder.id));

function expireSession() {
  phone.server.revokeSessions();
  return act(() => phone.store.getState().syncNow());
}

beforeEach(async () => {
  phone = await createSignedInStore();
  unit = await addUnit(phone.store);
  reminder = await addReminder(phone.store, unit);
  const contractor = await addContractor(phone.store);
  const record = await addRecord(phone.store, unit, {
    contractorId: contractor.id,
    costCents: 8550,
  });
  await addAttachment(phone, record);
  await phone.store.getState().syncNow();
  await renderApp(phone);
});

describe.each(Object.entries(BUTTON_NAMES_BY_SCREEN))("%s", (_screenName, buttonNames) => {
  beforeEach(async () => {
    for (const name of buttonNames) await pressControl(name);
  });

  test("still renders after the unit is deleted", async () => {
    await deleteUnit();

    expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();
  });

  test("is replaced by Sign in when the session expires", async () => {
    await expireSession();

    expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  });
});

describe("deleting a unit", () => {
  test("removes its records from open search results", async () => {
    await pressControl("Search");
    await enterText("Search repairs", "faucet");
    await screen.findByText("Leaking faucet");

    await deleteUnit();

    expect(await screen.findByRole("heading", { name: "No repairs found" })).toBeOnTheScreen();
  });

  test("empties the open Spending tab", async () => {
    await pressTab("Spending");

    await deleteUnit();

    expect(screen.getByRole("button", { name: "Add unit" })).toBeOnTheScreen();
  });

  test.each(["Edit reminder", "Done"])("replaces the reminder form opened by %s", async (name) => {
    await openAlert();
    await pressControl(name);

    await deleteUnit();

    expect(screen.getByRole("heading", { name: "This reminder is gone" })).toBeOnTheScreen();
  });
});

describe("an open confirmation", () => {
  beforeEach(async () => {
    for (const name of [/Unit 2B/, "Edit unit", "Delete unit"]) await pressControl(name);
    await screen.findByRole("button", { name: "Archive instead" });
  });

  test("closes when its item is deleted", async () => {
    await deleteUnit();

    expect(screen.queryByRole("button", { name: "Archive instead" })).not.toBeOnTheScreen();
  });

  test("closes when an alert opens another screen", async () => {
    await openAlert();

    expect(screen.queryByRole("button", { name: "Archive instead" })).not.toBeOnTheScreen();
    expect(phone.store.getState().units.has(unit.id)).toBe(true);
  });
});
