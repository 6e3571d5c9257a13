import path from "node:path";
import { ROOT_DIRECTORY } from "../../support/paths";
import { test as baseTest } from "../../support/test";
import { REGULAR_VIEWPORT, SMALL_VIEWPORT } from "../../support/viewports";
import { waitForStableLayout } from "../../support/waitForStableLayout";
import { emulateTextScale } from "./emulateTextScale";

export { expect } from "../../support/test";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");

// The banner belongs to the operating system, not to the app.
const HIDDEN_BANNER_STYLE = ".alert-banner { display: none !important; }";
// The last variant is the page's default, so a test continues with it.
const VARIANTS = [
  { viewport: SMALL_VIEWPORT, colorScheme: "light" },
  { viewport: SMALL_VIEWPORT, colorScheme: "dark" },
  { viewport: REGULAR_VIEWPORT, colorScheme: "dark" },
  { viewport: REGULAR_VIEWPORT, colorScheme: "light" },
];

/** The options of `capture` for a screen at the system's 200% text size. */
export const LARGE_TEXT = { textScale: 2, height: 1400 };

async function setTextScale(phone, textScale) {
  await phone.callControl("setFontScale", textScale);
  await waitForStableLayout(phone.page);
  await phone.page.evaluate(emulateTextScale, textScale);
}

export const test = baseTest.extend({
  /**
   * `capture(name, {height, textScale})` saves the current screen in each colour scheme and width,
   * as screenshots/<name>.<width>.<scheme>.png. `height` shows more of a long screen, and a
   * `textScale` of 2 emulates the system's 200% text size.
   */
  async capture({ page, phone }, provide) {
    await provide(async (name, { height, textScale = 1 } = {}) => {
      for (const { viewport, colorScheme } of VARIANTS) {
        await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
        await page.emulateMedia({ colorScheme });
        if (textScale !== 1) await setTextScale(phone, textScale);
        await waitForStableLayout(page);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${name}.${viewport.width}.${colorScheme}.png`),
          animations: "disabled",
          style: HIDDEN_BANNER_STYLE,
        });
      }
      await page.setViewportSize(REGULAR_VIEWPORT);
      if (textScale !== 1) await setTextScale(phone, 1);
    });
  },
});
