import path from "node:path";
import { ROOT_DIRECTORY } from "../../support/paths";
import { test as baseTest } from "../../support/test";
import { REGULAR_VIEWPORT, SMALL_VIEWPORT } from "../../support/viewports";
import { emulateTextScale } from "./emulateTextScale";

export { expect } from "../../support/test";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");

/** Runs in the page. Resolves after a few frames with no DOM change, or at a frame limit. */
async function waitForStableLayout() {
  const STABLE_FRAME_COUNT = 8;
  const MAX_FRAME_COUNT = 120;

  await document.fonts.ready;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  for (let frame = 0; frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; frame++) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}

async function applyVariant(phone, { viewport, colorScheme, textScale }) {
  const { page } = phone;
  await phone.callControl("setFontScale", textScale);
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(waitForStableLayout);
  await page.evaluate(emulateTextScale, textScale);
  await page.evaluate(waitForStableLayout);
}

export const test = baseTest.extend({
  /**
   * `capture(name, {height, textScale})` saves the current screen in each colour scheme and width,
   * as screenshots/<name>.<width>.<scheme>.png. `height` shows more of a long screen, and a
   * `textScale` of 2 emulates the system's 200% text size.
   */
  async capture({ page, phone }, provide) {
    await provide(async (name, { height, textScale = 1 } = {}) => {
      for (const size of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
        for (const colorScheme of ["light", "dark"]) {
          const viewport = { width: size.width, height: height ?? size.height };
          await applyVariant(phone, { viewport, colorScheme, textScale });
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, `${name}.${size.width}.${colorScheme}.png`),
            animations: "disabled",
          });
        }
      }
      await applyVariant(phone, { viewport: REGULAR_VIEWPORT, colorScheme: "light", textScale: 1 });
    });
  },
});
