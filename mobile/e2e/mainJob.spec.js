import { writeFile } from "node:fs/promises";
import { PORTRAIT_JPEG_PATH } from "./support/paths";
import { readPdfPages } from "./support/readPdfPages";
import { expect, test } from "./support/test";

test("a repair logged offline survives a restart and is exported from a second phone", async ({
  page,
  phone,
  openPhone,
}, testInfo) => {
  await phone.setClock("2026-12-14T10:00");
  const email = await phone.signInWithForm();
  await page.getByRole("button", { name: "Add unit" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Unit 2B");
  await page.getByRole("button", { name: "Save unit" }).click();

  await phone.setOnline(false);
  await page.getByRole("button", { name: "Log repair" }).click();
  await page.getByRole("textbox", { name: "What needed fixing?" }).fill("Leaking faucet");
  await page.getByRole("textbox", { name: "Cost" }).fill("85.50");
  await phone.chooseFiles(page.getByRole("button", { name: "Gallery" }), [PORTRAIT_JPEG_PATH]);
  await page.getByRole("button", { name: "Save repair" }).click();
  await expect(page.getByRole("button", { name: "Leaking faucet" })).toContainText("Pending");

  await phone.restart();
  await phone.setOnline(true);
  await phone.waitForSync();

  const secondPhone = await openPhone();
  await secondPhone.setClock("2026-12-14T10:00");
  await secondPhone.signInWithForm(email);
  await secondPhone.page.getByRole("tab", { name: "Spending" }).click();
  await secondPhone.page.getByRole("button", { name: "Export" }).click();
  await secondPhone.page.getByRole("radio", { name: "This year" }).click();
  const { bytes } = await secondPhone.receiveFile(
    secondPhone.page.getByRole("button", { name: "Export PDF" }),
  );
  await writeFile(testInfo.outputPath("report.pdf"), bytes);

  expect((await readPdfPages(bytes)).join(" ")).toMatch(/Leaking faucet.*85\.50/s);
});
