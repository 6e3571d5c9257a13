// The other specs are only as trustworthy as the preview's fakes, so these test the fakes.
import { PORTRAIT_JPEG_PATH, SMALL_JPEG_PATH } from "./support/paths";
import { readPdfPages } from "./support/readPdfPages";
import { expect, test } from "./support/test";

const PRINT_OPTIONS = { pageSize: { width: 612, height: 792 }, margin: 36 };

async function attachPhoto(phone, filePath) {
  const unit = await phone.saveRow("units", { name: "Unit 2B" });
  const fields = { unitId: unit.id, title: "Leaking faucet", date: "2027-01-05" };
  const record = await phone.saveRow("records", fields);
  return phone.addAttachment(record.id, { filePath });
}

function readAttachmentBase64(phone, attachment) {
  return phone.page.evaluate(({ localUri }) => {
    const { files } = window.previewControls.device;
    return files.readBase64(files.getUri(localUri));
  }, attachment);
}

test("the dev panel shows the sign-in code beside the phone frame", async ({ phone }) => {
  const { page } = phone;
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.reload();
  const app = page.frameLocator("iframe");
  // The provider buttons move the form when they load, and a click during that move is lost.
  await app.getByRole("button", { name: "Continue with Google" }).waitFor();

  await app.getByRole("textbox", { name: "Email" }).fill("panel@example.com");
  await app.getByRole("button", { name: "Email me a code" }).click();

  await expect(page.getByRole("status")).toHaveText(/^\d{6}$/);
});

test("the server accepts all of the sample data", async ({ page, phone }) => {
  await phone.signIn();

  await page.getByRole("button", { name: "Dev panel" }).click();
  await page.getByRole("button", { name: "Load sample data" }).click();
  await expect(page.getByText("Garden Cottage")).toBeVisible({ timeout: 90_000 });
  await phone.waitForSync();

  expect(await phone.getAppState("failedItems")).toEqual([]);
});

test("the network switch blocks every request, also after a restart", async ({
  page,
  phone,
  servers,
}) => {
  await phone.signIn();
  await phone.setOnline(false);
  await phone.restart();
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));

  await phone.saveRow("units", { name: "Unit 2B" });
  await phone.callAction("syncNow");

  expect(requestUrls.filter((url) => url.startsWith(servers.serverUrl))).toEqual([]);
});

test("a stored file survives a restart", async ({ phone }) => {
  await phone.signIn();
  await phone.setOnline(false);
  const attachment = await attachPhoto(phone, SMALL_JPEG_PATH);
  const expectedBase64 = await readAttachmentBase64(phone, attachment);

  await phone.restart();

  expect(await readAttachmentBase64(phone, attachment)).toBe(expectedBase64);
});

test("a photo with EXIF orientation 6 is stored upright and reduced", async ({ phone }) => {
  await phone.signIn();

  expect(await attachPhoto(phone, PORTRAIT_JPEG_PATH)).toMatchObject({ width: 1500, height: 2000 });
});

test("a small photo is not enlarged", async ({ phone }) => {
  await phone.signIn();

  expect(await attachPhoto(phone, SMALL_JPEG_PATH)).toMatchObject({ width: 800, height: 600 });
});

test("the print service prints HTML without running its scripts", async ({ request, servers }) => {
  const html = `<p>Total 85.50</p><script>document.body.append("Script ran")</script>`;

  const response = await request.post(servers.printServiceUrl, {
    headers: { origin: servers.previewUrl },
    data: { html, ...PRINT_OPTIONS },
  });

  expect(await readPdfPages(await response.body())).toEqual(["Total 85.50"]);
});

test("the print service refuses a page from another origin", async ({ request, servers }) => {
  const response = await request.post(servers.printServiceUrl, {
    headers: { origin: "https://example.com" },
    data: { html: "", ...PRINT_OPTIONS },
  });

  expect(response.status()).toBe(403);
});
