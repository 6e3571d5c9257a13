import { expect } from "@playwright/test";

const EVERY_BYTE_VALUE = Uint8Array.from({ length: 256 }, (_, index) => index);

export const INVOICE = {
  name: "Invoice #7 (final).pdf",
  mimeType: "application/pdf",
  buffer: Buffer.concat([Buffer.from("%PDF-1.4\n"), EVERY_BYTE_VALUE]),
};

export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

/** Opens Record Detail, starting from Units. */
export async function openRecord(page, unitName, title) {
  await page.getByRole("button", { name: unitName }).click();
  await page.getByRole("button", { name: title }).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}
