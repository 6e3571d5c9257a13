import { screen } from "@testing-library/react-native";
import { createSignedInStore } from "../../support/createSignedInStore";
import { pressControl, pressTab, renderApp } from "../../support/renderApp";
import { addReminder, addUnit } from "../../support/sampleRows";

const AIR_FILTER = { title: "Air filter", template: "air_filter", intervalCount: 3 };

/** Returns a signed-in phone, offline on 9 January 2027, whose one unit is `phone.unit`. */
export async function createOfflinePhone() {
  const phone = await createSignedInStore();
  phone.device.clock.setTime("2027-01-09T12:00");
  phone.device.appState.setForeground(true);
  phone.device.network.setOnline(false);
  return { ...phone, unit: await addUnit(phone.store) };
}

export function addAirFilter({ store, unit }, fields) {
  return addReminder(store, unit, { ...AIR_FILTER, ...fields });
}

export const findHeading = (name) => screen.findByRole("heading", { name });

export async function openRemindersTab(phone) {
  await renderApp(phone);
  await pressTab(/^Reminders/);
}

export async function pressOnRemindersTab(phone, name) {
  await openRemindersTab(phone);
  await pressControl(name);
}
