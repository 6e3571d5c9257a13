import { readdir } from "node:fs/promises";
import { expect, test } from "./support/test";

test("an edit appears on a phone that uses another server process", async ({
  page,
  phone,
  openPhone,
  secondServerUrl,
}) => {
  const email = await phone.signIn();
  await phone.saveRow("units", { name: "Unit 2B" });
  const secondPhone = await openPhone({ serverUrl: secondServerUrl });
  await secondPhone.signIn(email);

  await page.getByRole("button", { name: "Unit 2B" }).click();
  await page.getByRole("button", { name: "Edit unit" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Garden Cottage");
  await page.getByRole("button", { name: "Save unit" }).click();

  await expect(secondPhone.page.getByRole("button", { name: "Garden Cottage" })).toBeVisible();
});

test.describe("deleting the account", () => {
  let attachment;

  test.beforeEach(async ({ phone }) => {
    await phone.signIn();
    const unit = await phone.saveRow("units", { name: "Unit 2B" });
    const record = await phone.saveRow("records", {
      unitId: unit.id,
      title: "Leaking faucet",
      date: "2026-03-04",
    });
    attachment = await phone.addAttachment(record.id);
    await phone.waitForSync();
  });

  async function deleteAccount(page) {
    for (const name of ["Settings", "Delete account", "Delete my account", "Delete for good"]) {
      await page.getByRole("button", { name }).click();
    }
    await page.getByRole("button", { name: "Email me a code" }).waitFor();
  }

  test("removes its files from the server", async ({ page, servers }) => {
    const hasFile = async () =>
      (await readdir(servers.storageEnv.MEDIA_DIRECTORY, { recursive: true })).some((filePath) =>
        filePath.includes(attachment.id),
      );
    expect(await hasFile()).toBe(true);

    await deleteAccount(page);

    await expect.poll(hasFile).toBe(false);
  });

  test("clears a second signed-in phone", async ({ page, phone, openPhone }) => {
    const secondPhone = await openPhone();
    await secondPhone.signIn((await phone.getAppState("user")).email);

    await deleteAccount(page);

    await expect(secondPhone.page.getByText("have been deleted")).toBeVisible();
    expect(await secondPhone.getAppState("records")).toEqual([]);
  });
});
