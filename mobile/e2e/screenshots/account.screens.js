import { expireSession } from "../support/failureStates";
import { getButton } from "../support/recordSteps";
import { LARGE_TEXT, test } from "./support/test";

test("sign in", async ({ page, phone, capture }) => {
  await getButton(page, "Continue with Google").waitFor();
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
  await capture("account/code-large-text", { textScale: 2 });
});

test("settings", async ({ page, phone, capture }) => {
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
  await page.getByRole("radio", { name: "Euro", exact: true }).click();
  await capture("account/currency-dialog");
  await phone.tapButton("Cancel");
  await page.getByRole("textbox").fill("zebra");
  await capture("account/currency-no-match");
  await phone.tapButton("Back");
  await phone.tapButton("Delete account");
  await capture("account/delete");
  await phone.tapButton("Delete my account");
  await capture("account/delete-dialog");
  await phone.setOnline(false);
  await phone.tapButton("Delete for good");
  await capture("account/delete-offline");
  await capture("account/delete-large-text", LARGE_TEXT);
  await phone.setOnline(true);
  await phone.tapButton("Delete my account");
  await phone.tapButton("Delete for good");
  await getButton(page, "Continue with Google").waitFor();
  await capture("account/sign-in-account-deleted");
});

test("sign out", async ({ phone, capture }) => {
  await phone.signIn();
  await phone.tapButton("Settings");
  await phone.tapButton("Sign out");
  await capture("account/sign-out-dialog");
  await phone.tapButton("Cancel");
  await phone.setOnline(false);
  await phone.saveRow("units", { name: "Unit 2B" });
  await phone.tapButton("Sign out");
  await capture("account/sign-out-unsent-dialog");
  await capture("account/sign-out-dialog-large-text", { textScale: 2 });
});

test("an expired session", async ({ phone, capture }) => {
  await phone.signIn();
  await expireSession(phone);
  await getButton(phone.page, "Continue with Google").waitFor();
  await capture("account/sign-in-expired");
});
