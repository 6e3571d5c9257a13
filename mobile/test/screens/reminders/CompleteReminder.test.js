import { act, fireEvent, screen } from "@testing-library/react-native";
import { enterText, pressControl } from "../../support/renderApp";
import { addContractor, addRecord } from "../../support/sampleRows";
import { listRows } from "../storeRows";
import {
  addAirFilter,
  createOfflinePhone,
  findHeading,
  pressOnRemindersTab,
} from "./reminderSteps";

let phone;

beforeEach(async () => {
  phone = await createOfflinePhone();
});

describe("Done", () => {
  const findDoneToast = () => screen.findByText("Done. Next due Apr 9");

  test("logs linked maintenance with last time's cost and contractor", async () => {
    const reminder = await addAirFilter(phone);
    const contractor = await addContractor(phone.store);
    const lastFields = { reminderId: reminder.id, costCents: 2450, contractorId: contractor.id };
    await addRecord(phone.store, phone.unit, { ...lastFields, date: "2026-10-09" });
    await pressOnRemindersTab(phone, /^Done/);

    await pressControl("Mark done");

    await findDoneToast();
    expect(listRows(phone, "records")).toContainEqual(
      expect.objectContaining({ ...lastFields, date: "2027-01-09", expenseType: "maintenance" }),
    );
  });

  test("links a contractor that is added in the form", async () => {
    await addAirFilter(phone);
    await pressOnRemindersTab(phone, /^Done/);

    await pressControl("New", "radio");
    await enterText(/name/i, "Northside Heating");
    await pressControl("Mark done");

    await findDoneToast();
    const [{ contractorId }] = listRows(phone, "records");
    expect(listRows(phone, "contractors")).toMatchObject([
      { id: contractorId, name: "Northside Heating" },
    ]);
  });

  test("with a cost offers the new record for a receipt", async () => {
    await addAirFilter(phone);
    await pressOnRemindersTab(phone, /^Done/);
    await enterText("Cost", "24");
    await pressControl("Mark done");

    await pressControl("Add receipt");

    expect(await findHeading("Photos and receipts")).toBeOnTheScreen();
  });

  test("only advances the reminder when logging is switched off", async () => {
    await addAirFilter(phone);
    await pressOnRemindersTab(phone, /^Done/);

    await pressControl("Log it on the timeline", "switch");
    await pressControl("Mark done");

    await findDoneToast();
    expect(listRows(phone, "reminders")).toMatchObject([
      { nextDue: "2027-04-09", lastDoneAt: "2027-01-09" },
    ]);
    expect(listRows(phone, "records")).toEqual([]);
  });

  test("pressed twice logs one record", async () => {
    await addAirFilter(phone);
    await pressOnRemindersTab(phone, /^Done/);
    const button = await screen.findByRole("button", { name: "Mark done" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await findDoneToast();
    expect(listRows(phone, "records")).toHaveLength(1);
  });

  test("saves nothing while the cost is invalid", async () => {
    await addAirFilter(phone);
    await pressOnRemindersTab(phone, /^Done/);

    await enterText("Cost", "12abc");
    await pressControl("Mark done");

    expect(await screen.findByText("Enter an amount like 85.50.")).toBeOnTheScreen();
    expect(listRows(phone, "reminders")).toMatchObject([{ lastDoneAt: null }]);
  });

  test("keeps the input when storage fails", async () => {
    await addAirFilter(phone);
    await pressOnRemindersTab(phone, /^Done/);
    await enterText("Cost", "24");
    phone.device.cacheStorage.setWritesFailing(true);

    await pressControl("Mark done");

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Cost")).toHaveDisplayValue("24");
  });
});
