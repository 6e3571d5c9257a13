import { readFile } from "node:fs/promises";
import { PORTRAIT_JPEG_PATH } from "./support/paths";
import { getButton, INVOICE, openRecord } from "./support/recordSteps";
import { expect, test } from "./support/test";

/** Runs in the page. Upright, the fixture is a portrait whose top corners are blue. */
async function describeImage(image) {
  await image.decode();
  const context = new OffscreenCanvas(10, 10).getContext("2d");
  context.drawImage(image, 0, 0, 10, 10);
  function isBlue(x, y) {
    const [red, green, blue] = context.getImageData(x, y, 1, 1).data;
    return blue > Math.max(red, green);
  }
  return {
    isPortrait: image.naturalHeight > image.naturalWidth,
    isTopBlue: isBlue(0, 0) && isBlue(9, 0),
  };
}

let email;
let unit;

test.beforeEach(async ({ phone }) => {
  email = await phone.signIn();
  unit = await phone.saveRow("units", { name: "Unit 2B" });
});

test.describe("on a second phone", () => {
  let secondPhone;

  test.beforeEach(async ({ page, phone, openPhone }) => {
    await getButton(page, "Log repair").click();
    await page.getByLabel("What needed fixing?").fill("Leaking faucet");
    await phone.chooseFiles(getButton(page, "Gallery"), [PORTRAIT_JPEG_PATH]);
    await expect(getButton(page, "Photo 1")).toBeVisible();
    await phone.chooseFiles(getButton(page, "PDF"), [INVOICE]);
    await getButton(page, "Save repair").click();
    await expect(page.getByRole("heading", { name: "Unit 2B" })).toBeVisible();
    await phone.waitForSync();

    secondPhone = await openPhone();
    await secondPhone.signIn(email);
    await openRecord(secondPhone.page, "Unit 2B", "Leaking faucet");
  });

  test("a photo with EXIF orientation 6 is upright in the grid and the viewer", async () => {
    const { page } = secondPhone;
    const expected = { isPortrait: true, isTopBlue: true };

    expect(await getButton(page, "Photo 1").locator("img").evaluate(describeImage)).toEqual(
      expected,
    );
    await getButton(page, "Photo 1").click();
    expect(await page.getByAltText("Photo 1").evaluate(describeImage)).toEqual(expected);
  });

  test("the server's copy of a photo with GPS tags has no EXIF", async () => {
    const { page } = secondPhone;
    await getButton(page, "Photo 1").click();

    const { bytes } = await secondPhone.receiveFile(getButton(page, "Share"));

    expect((await readFile(PORTRAIT_JPEG_PATH)).includes("Exif\0\0")).toBe(true);
    expect(bytes.includes("Exif\0\0")).toBe(false);
  });

  test("Invoice #7 (final).pdf opens with identical bytes", async () => {
    const { page } = secondPhone;
    await getButton(page, INVOICE.name).click();

    const file = await secondPhone.receiveFile(getButton(page, "Open PDF"));

    expect(file).toEqual({ fileName: INVOICE.name, bytes: INVOICE.buffer });
  });
});

test.describe("the viewer", () => {
  test.use({ hasTouch: true });

  const getImageWidth = async (page) => (await page.getByAltText("Photo 2").boundingBox()).width;

  test.beforeEach(async ({ page, phone }) => {
    const fields = { unitId: unit.id, title: "Leaking faucet", date: "2026-03-04" };
    const record = await phone.saveRow("records", fields);
    for (let count = 0; count < 3; count += 1) await phone.addAttachment(record.id);
    await phone.waitForSync();
    await openRecord(page, "Unit 2B", "Leaking faucet");
    await getButton(page, "Photo 2").click();
    await expect(page.getByAltText("Photo 2")).toBeInViewport({ ratio: 1 });
  });

  test("zooms on a double tap", async ({ page }) => {
    const initialWidth = await getImageWidth(page);

    await page.mouse.dblclick(195, 400);

    await expect.poll(() => getImageWidth(page)).toBe(2.5 * initialWidth);
  });

  test("zooms on a pinch", async ({ page }) => {
    const initialWidth = await getImageWidth(page);
    const session = await page.context().newCDPSession(page);

    for (let offset = 20; offset <= 160; offset += 20) {
      await session.send("Input.dispatchTouchEvent", {
        type: offset === 20 ? "touchStart" : "touchMove",
        touchPoints: [-1, 1].map((direction, id) => ({ id, x: 195 + direction * offset, y: 400 })),
      });
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

    await expect.poll(() => getImageWidth(page)).toBeGreaterThan(1.5 * initialWidth);
  });

  test("pages to the next photo when scrolled sideways", async ({ page }) => {
    await page.mouse.move(195, 400);
    await page.mouse.wheel(390, 0);

    await expect(page.getByText("3 of 3")).toBeVisible();
    await expect(page.getByAltText("Photo 3")).toBeInViewport({ ratio: 1 });
  });

  test("pages back with Previous", async ({ page }) => {
    await getButton(page, "Previous").click();

    await expect(page.getByAltText("Photo 1")).toBeInViewport({ ratio: 1 });
  });
});
