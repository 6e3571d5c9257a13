import { act, screen } from "@testing-library/react-native";
import { relaunchApp } from "../../support/createSignedInStore";
import { enterText, pressControl, renderApp } from "../../support/renderApp";
import { addRecord } from "../../support/sampleRows";
import {
  addAirFilter,
  createOfflinePhone,
  findHeading,
  openRemindersTab,
  pressOnRemindersTab,
} from "./reminderSteps";

const ALERTS_OFF_MESSAGE = "Alerts are off. Reminders still show here.";

let phone;

async function setAlertPermission(permission, options) {
  phone.device.notifier.setPermission(permission, options);
  await phone.store.getState().reconcileAlerts();
}

beforeEach(async () => {
  phone = await createOfflinePhone();
});

describe("notification permission", () => {
  test("is requested at the first reminder and not before", async () => {
    await setAlertPermission("undetermined");
    await pressOnRemindersTab(phone, "Add reminder");
    expect(phone.device.notifier.getPromptCount()).toBe(0);

    await pressControl("Save reminder");

    await findHeading("Upcoming");
    expect(phone.device.notifier.getPromptCount()).toBe(1);
  });

  test("is not requested at a later launch when a refusal leaves it undetermined", async () => {
    await setAlertPermission("undetermined", { answer: "undetermined" });
    await addAirFilter(phone);
    await openRemindersTab(phone);
    screen.unmount();

    phone = await relaunchApp(phone);
    await openRemindersTab(phone);

    await screen.findByText(ALERTS_OFF_MESSAGE);
    expect(phone.device.notifier.getPromptCount()).toBe(1);
  });

  test("when denied, is turned on through the system settings", async () => {
    await setAlertPermission("denied");
    await addAirFilter(phone);

    await pressOnRemindersTab(phone, "Turn on");

    expect(phone.device.linkOpener.openedUrls).toEqual(["app-settings:"]);
  });

  test("is read again on foreground, which removes the banner", async () => {
    await setAlertPermission("denied");
    await addAirFilter(phone);
    await openRemindersTab(phone);
    await screen.findByText(ALERTS_OFF_MESSAGE);

    phone.device.notifier.setPermission("granted");
    await act(async () => phone.device.appState.setForeground(true));

    expect(screen.queryByText(ALERTS_OFF_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe("a tap on an alert", () => {
  const openAlert = (reminderId) => act(async () => phone.device.notifier.openAlert(reminderId));

  test("opens its reminder with the history", async () => {
    const { id } = await addAirFilter(phone);
    await addRecord(phone.store, phone.unit, {
      reminderId: id,
      date: "2026-10-09",
      costCents: 2450,
    });
    await addRecord(phone.store, phone.unit, { costCents: 9900 });
    await renderApp(phone);

    await openAlert(id);

    expect(await screen.findByRole("button", { name: /Oct 9, 2026/ })).toBeOnTheScreen();
    expect(screen.getByText("$24.50 in total")).toBeOnTheScreen();
  });

  test("opens its reminder from a cold start", async () => {
    const { id } = await addAirFilter(phone);
    phone.device.notifier.openAlert(id);

    await renderApp(await relaunchApp(phone));

    expect(await findHeading("Air filter")).toBeOnTheScreen();
  });

  test("keeps the input of an open form", async () => {
    const { id } = await addAirFilter(phone);
    await pressOnRemindersTab(phone, "Add reminder");
    await enterText("Title", "Gutters");

    await openAlert(id);
    await pressControl("Back");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Gutters");
  });

  test("says so when the reminder was deleted", async () => {
    await renderApp(phone);

    await openAlert("deleted-reminder");

    expect(await findHeading("This reminder is gone")).toBeOnTheScreen();
  });
});
