import { act, screen } from "@testing-library/react-native";
import AppText from "../../src/components/common/AppText";
import { createSignedInStore } from "../support/createSignedInStore";
import { enterText, pressControl, pressTab, renderApp } from "../support/renderApp";
import { addContractor, addRecord, addReminder, addUnit } from "../support/sampleRows";

// Every row shows its name in an AppText, so the calls to AppText tell which rows rendered.
jest.mock("../../src/components/common/AppText", () =>
  jest.fn(jest.requireActual("../../src/components/common/AppText").default),
);

const UNIT_NAMES = ["Cottage", "Loft", "Studio"];
const RECORD_TITLES = ["Leaking faucet", "Leaking roof", "Leaking valve"];
const CONTRACTOR_NAMES = ["Alder Plumbing", "Bright Electric", "City Locks"];
const REMINDER_TITLES = ["Clean gutters", "Flush heater", "Test alarms"];
const ROW_NAMES = [...UNIT_NAMES, ...RECORD_TITLES, ...CONTRACTOR_NAMES, ...REMINDER_TITLES];

let phone;

/** Runs `action` and the sync after it, and returns the content of every text that rendered. */
async function captureRenderedTexts(action) {
  AppText.mockClear();
  await action();
  await act(phone.store.getState().syncNow);
  return AppText.mock.calls.map(([props]) => props.children);
}

/** Edits the second row of `collection`, and returns the names of the rows that rendered. */
async function captureEdit(collection, fields) {
  const state = phone.store.getState();
  const [, id] = state[collection].keys();
  const texts = await captureRenderedTexts(() =>
    act(() => state.saveRow(collection, { id, ...fields })),
  );
  return ROW_NAMES.filter((name) => texts.includes(name));
}

async function openTimeline() {
  await pressControl(/Cottage/);
  await screen.findByText("Leaking valve");
}

async function openSearchResults() {
  await pressControl("Search");
  await enterText("Search repairs", "leaking");
  await screen.findByText("Leaking valve");
}

beforeEach(async () => {
  phone = await createSignedInStore();
  const { store } = phone;
  const [unit] = await Promise.all(UNIT_NAMES.map((name) => addUnit(store, { name })));
  for (const title of RECORD_TITLES) await addRecord(store, unit, { title });
  for (const name of CONTRACTOR_NAMES) await addContractor(store, { name });
  for (const title of REMINDER_TITLES) await addReminder(store, unit, { title });
  await store.getState().syncNow();
  await renderApp(phone);
});

test.each([
  ["a timeline", openTimeline],
  ["search results", openSearchResults],
])("editing a cost re-renders only that record and its unit in %s", async (_, openList) => {
  await openList();

  expect(await captureEdit("records", { costCents: 8550 })).toEqual(["Cottage", "Leaking roof"]);
});

test("editing a unit re-renders only its card", async () => {
  expect(await captureEdit("units", { address: "14 Alder Street" })).toEqual(["Loft"]);
});

test("editing a contractor re-renders only its card", async () => {
  await pressControl("Contractors");
  await screen.findByText("City Locks");

  expect(await captureEdit("contractors", { trade: "Electrician" })).toEqual(["Bright Electric"]);
});

test("editing a reminder re-renders only its card", async () => {
  await pressTab(/Reminders/);
  await screen.findByText("Test alarms");

  expect(await captureEdit("reminders", { intervalCount: 6 })).toEqual(["Flush heater"]);
});

test("a sync that changes no row re-renders no text", async () => {
  await openTimeline();

  expect(await captureRenderedTexts(() => phone.device.clock.advance(60_000))).toEqual([]);
});

test("a keystroke that leaves the query unchanged does not re-render the total", async () => {
  await openSearchResults();
  await screen.findByText("3 records");

  const texts = await captureRenderedTexts(() => enterText("Search repairs", "leaking "));

  expect(texts).not.toContain("3 records");
});
