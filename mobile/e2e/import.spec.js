import { createRepairLog } from "../test/import/createRepairLog";
import {
  chooseImportFile,
  createCsvFile,
  getImportSamplePath,
  openImport,
} from "./support/importFiles";
import { expect, test } from "./support/test";

const ROW_COUNT = 2000;

async function importRepairLog(phone) {
  await openImport(phone);
  await chooseImportFile(phone, createCsvFile("repairs.csv", createRepairLog(ROW_COUNT)));
  await phone.page.getByRole("button", { name: "Import 2,000 records" }).click();
  await phone.page.getByRole("button", { name: "See my units" }).click();
}

test("imports a clean file offline in two taps after choosing it", async ({ page, phone }) => {
  await phone.signIn();
  await phone.setOnline(false);
  await openImport(phone);
  await chooseImportFile(phone, getImportSamplePath("personal-log.csv"));

  await page.getByRole("button", { name: "Import 5 records" }).click();
  await page.getByRole("button", { name: "See my units" }).click();

  await expect(page.getByRole("button", { name: /2B/ })).toBeVisible();
  expect(await phone.getAppState("records")).toHaveLength(5);
});

test("sends 2,000 imported rows to a second client through POST /sync", async ({
  page,
  phone,
  openPhone,
}) => {
  test.slow();
  const email = await phone.signIn();
  const secondPhone = await openPhone();
  await secondPhone.signIn(email);
  const pushedIds = new Set();
  page.on("request", (request) => {
    if (request.method() !== "POST" || !request.url().endsWith("/sync")) return;
    for (const { id } of request.postDataJSON().records ?? []) pushedIds.add(id);
  });

  await importRepairLog(phone);
  await phone.waitForSync();

  expect(pushedIds.size).toBe(ROW_COUNT);
  await expect
    .poll(async () => (await secondPhone.getAppState("records")).length, { timeout: 60_000 })
    .toBe(ROW_COUNT);
});

test("stays usable while 2,000 imported rows are being sent", async ({ page, phone }) => {
  test.slow();
  await phone.signIn();
  const heldRoutes = [];
  await page.route("**/sync", (route) =>
    route.request().method() === "POST" ? heldRoutes.push(route) : route.continue(),
  );
  await importRepairLog(phone);
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);

  await page.getByRole("button", { name: "Search" }).click();
  await page.getByRole("searchbox").or(page.getByRole("textbox")).fill("Rekey door 2000");

  await expect(page.getByRole("button", { name: /Rekey door 2000/ })).toBeVisible();
});

test("undoes a synced import after a restart, on both clients", async ({
  page,
  phone,
  openPhone,
}) => {
  const email = await phone.signIn();
  await openImport(phone);
  await chooseImportFile(phone, getImportSamplePath("personal-log.csv"));
  await page.getByRole("button", { name: "Import 5 records" }).click();
  await page.getByRole("heading", { name: "5 records imported" }).waitFor();
  await phone.waitForSync();
  const secondPhone = await openPhone();
  await secondPhone.signIn(email);
  await phone.restart();

  await page.getByRole("button", { name: "Settings" }).click();
  await openImport(phone);
  await page.getByRole("button", { name: "Undo import of personal-log.csv" }).click();
  await page.getByRole("button", { name: "Remove them" }).click();

  await expect(
    secondPhone.page.getByRole("heading", { name: "Add your first unit" }),
  ).toBeVisible();
});
