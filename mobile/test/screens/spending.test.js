import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { createSignedInStore } from "../support/createSignedInStore";
import { enterText, pressControl, pressTab, renderApp } from "../support/renderApp";
import { addAttachment, addContractor, addRecord, addUnit } from "../support/sampleRows";

let phone;
let faucetRecord;

beforeEach(async () => {
  phone = await createSignedInStore();
  const unit = await addUnit(phone.store);
  const { id: contractorId } = await addContractor(phone.store, { phone: "(555) 010-0199" });
  faucetRecord = await addRecord(phone.store, unit, {
    title: "Faucet",
    category: "plumbing",
    costCents: 10000,
    contractorId,
  });
  await addRecord(phone.store, unit, { title: "Doormat", costCents: 5000, taxDeductible: false });
  await addRecord(phone.store, unit, {
    title: "Drain",
    date: "2026-05-01",
    costCents: 3000,
    contractorId,
  });
  await renderApp(phone);
});

describe("Spending", () => {
  beforeEach(() => pressTab("Spending"));

  test("compares the year with the previous one", () => {
    expect(screen.getByText("$120.00 more than 2026")).toBeOnTheScreen();
  });

  test("steps to the previous year", async () => {
    await pressControl("Previous year");

    expect(screen.getByRole("button", { name: "May" })).toHaveTextContent(/\$30\.00/);
  });

  test("announces the total of the chosen year", async () => {
    await pressControl("Previous year");

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      "2026: $30.00",
      { queue: true },
    );
  });

  test("opens the records behind a row", async () => {
    await pressControl("Plumbing");

    expect(screen.getByText("Faucet")).toBeOnTheScreen();
    expect(screen.queryByText("Doormat")).toBeNull();
  });

  test("counts only deductible records in the tax summary", async () => {
    await pressControl("Tax summary", "switch");

    expect(screen.getByRole("button", { name: "Repairs" })).toHaveTextContent(/\$100\.00/);
  });

  test("adds a missing receipt from the tax summary", async () => {
    phone.device.gallery.queueImages([phone.device.imageProcessor.putImage()]);
    await pressControl("Tax summary", "switch");
    await pressControl(/no receipt/);
    await pressControl("Faucet");
    await pressControl("Gallery");

    expect(await screen.findByText("Every receipt is in")).toBeOnTheScreen();
  });

  test("marks an existing photo as a missing receipt", async () => {
    await act(() => addAttachment(phone, faucetRecord, { kind: "photo" }));
    await pressControl("Tax summary", "switch");
    await pressControl(/no receipt/);
    await pressControl("Faucet");
    await pressControl(/A photo you already added/);
    await pressControl("Mark as receipt", "checkbox");
    await pressControl("Close");

    expect(await screen.findByText("Every receipt is in")).toBeOnTheScreen();
  });

  test("opens a record once on a double tap", async () => {
    await pressControl("Plumbing");
    const card = screen.getByRole("button", { name: /Faucet/ });
    await act(async () => {
      fireEvent.press(card);
      fireEvent.press(card);
    });

    await pressControl("Back");

    expect(screen.getByRole("heading", { name: "Plumbing" })).toBeOnTheScreen();
  });
});

test.each([
  ["Spending", pressTab],
  ["Contractors", pressControl],
])("%s does not claim to be empty during the first download", async (name, openScreen) => {
  const syncStatus = { ...phone.store.getState().syncStatus, isFirstDownload: true };
  await act(async () => {
    phone.device.network.setOnline(false);
    await phone.store.getState().syncNow();
    phone.store.setState({ records: new Map(), contractors: new Map(), syncStatus });
  });

  await openScreen(name);

  expect(screen.getByRole("heading", { name: "Getting your records" })).toBeOnTheScreen();
});

describe("Contractors", () => {
  beforeEach(() => pressControl("Contractors"));

  test("lists the total paid", () => {
    expect(screen.getByRole("button", { name: "Ortiz Plumbing" })).toHaveTextContent(/\$130\.00/);
  });

  test("totals a contractor's jobs by year", async () => {
    await pressControl("Ortiz Plumbing");

    expect(screen.getByRole("button", { name: "2026" })).toHaveTextContent(/\$30\.00/);
  });

  test("calls a contractor", async () => {
    await pressControl("Ortiz Plumbing");
    await pressControl("Call");

    expect(phone.device.linkOpener.openedUrls).toEqual(["tel:5550100199"]);
  });

  test("adds a contractor", async () => {
    await pressControl("Add contractor");
    await enterText("Name", "City Locks");
    await pressControl("Save contractor");

    expect(await screen.findByRole("button", { name: "City Locks" })).toBeOnTheScreen();
  });

  test.each([
    ["a field's error", "", "Enter the contractor's name."],
    ["a toast", "City Locks", "Contractor saved"],
  ])("announces %s", async (_, name, expectedMessage) => {
    await pressControl("Add contractor");
    await enterText("Name", name);
    await pressControl("Save contractor");

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      expectedMessage,
      { queue: true },
    );
  });

  test("rejects a malformed email beside its field", async () => {
    await pressControl("Ortiz Plumbing");
    await pressControl("Edit contractor");
    await enterText("Email", "ortiz@");
    await pressControl("Save contractor");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Enter an email address/);
  });
});
