import { randomUUID } from "node:crypto";
import { expect, test } from "./support/test";

test("Continue with Google opens the account of that address", async ({
  page,
  phone,
  openPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  const otherPhone = await openPhone();
  await otherPhone.signIn(email);
  await otherPhone.saveRow("units", { name: "Unit 2B" });

  const popupOpened = page.waitForEvent("popup");
  await page.getByRole("button", { name: "Continue with Google" }).click();
  const popup = await popupOpened;
  await popup.getByRole("textbox", { name: "Email" }).fill(email);
  // The app closes the popup during the navigation that the click starts.
  await popup.getByRole("button", { name: "Sign in" }).click({ noWaitAfter: true });

  await expect(page.getByRole("button", { name: "Unit 2B" })).toBeVisible();
  expect(await phone.getAppState("user")).toMatchObject({ email });
});
