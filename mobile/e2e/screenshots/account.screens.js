import { test } from "./support/test";

const LARGE_TEXT = { textScale: 2, height: 1400 };

test("sign in", async ({ page, phone, capture }) => {
  await capture("account/sign-in");
  await capture("account/sign-in-large-text", LARGE_TEXT);
  await page.getByRole("textbox", { name: "Email" }).fill("sam@example.com");
  await phone.setOnline(false);
  await phone.tapButton("Email me a code");
  await capture("account/sign-in-offline");
  await phone.setOnline(true);
  await phone.tapButton("Email me a code");
  await page.getByRole("textbox", { name: "Code" }).fill("1234");
  await capture("account/code");
  await page.getByRole("textbox", { name: "Code" }).fill("123456");
  await page.getByRole("alert").waitFor();
  await capture("account/code-wrong");
});

test("settings", async ({ phone, capture }) => {
  await phone.signIn();
  await phone.loadSampleData();
  await phone.tapButton("Settings");
  await capture("account/settings");
  await capture("account/settings-large-text", LARGE_TEXT);
  await phone.tapButton(/Appearance/);
  await capture("account/appearance-sheet");
  await phone.tapButton("Close");
  await phone.tapButton(/Currency/);
  await capture("account/currency");
  await phone.tapButton("Back");
  await phone.tapButton("Delete account");
  await capture("account/delete");
  await phone.tapButton("Delete my account");
  await capture("account/delete-dialog");
});

test("a repair whose unit was deleted on another phone", async ({ phone, openPhone, capture }) => {
  const secondPhone = await openPhone();
  const email = await phone.signIn();
  const unit = await phone.saveRow("units", { name: "Unit 2B" });
  await phone.saveRow("units", { name: "Garden Cottage" });
  await phone.waitForSync();
  await phone.setOnline(false);
  await phone.saveRow("records", { unitId: unit.id, title: "Leaking faucet", date: "2026-12-01" });
  await secondPhone.signIn(email);
  await secondPhone.callAction("deleteRow", "units", unit.id);
  await secondPhone.waitForSync();
  await phone.setOnline(true);
  await phone.callAction("syncNow");
  await capture("account/failed-notice");
  await phone.tapButton("Review");
  await capture("account/sync-failed");
  await phone.tapButton("Move");
  await capture("account/move");
});
