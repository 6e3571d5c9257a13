import { act, screen } from "@testing-library/react-native";
import { createSignedInStore, relaunchApp } from "../../support/createSignedInStore";
import { enterText, pressControl, renderApp } from "../../support/renderApp";
import { addUnit } from "../../support/sampleRows";

export const TITLE_LABEL = "What needed fixing?";

/** Returns a signed-in phone with a unit for each name. The first is `phone.unit`. */
export async function createPhoneWithUnits(names = ["Unit 2B"]) {
  const phone = await createSignedInStore();
  const units = [];
  for (const name of names) units.push(await addUnit(phone.store, { name }));
  return { ...phone, units, unit: units[0] };
}

export async function openQuickLog(phone, title) {
  await renderApp(phone);
  await pressControl("Log repair");
  if (title) await enterText(TITLE_LABEL, title);
}

/** Opens the record "Leaking faucet" of "Unit 2B". */
export async function openRecordDetail(phone) {
  await renderApp(phone);
  await pressControl(/Unit 2B/);
  await pressControl(/Leaking faucet/);
}

export async function takePicture() {
  await pressControl("Camera");
  await pressControl("Take picture");
  await pressControl("Done");
}

/** Stops the store before unmounting, because a terminated app runs no cleanup. */
export async function restartApp(phone) {
  const relaunchedPhone = await act(() => relaunchApp(phone));
  screen.unmount();
  await renderApp(relaunchedPhone);
  return relaunchedPhone;
}

/** Runs `change(state)` on a second phone of the account, and syncs it to `phone`. */
export function changeOnOtherPhone(phone, change) {
  return act(async () => {
    await phone.store.getState().syncNow();
    const { store } = await createSignedInStore({ server: phone.server });
    await change(store.getState());
    await store.getState().syncNow();
    await phone.store.getState().syncNow();
  });
}
