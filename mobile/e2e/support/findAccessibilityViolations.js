import axe from "axe-core";
import { waitForStableLayout } from "./waitForStableLayout";

/** Runs in the page, with axe's default rules. */
async function listAxeViolations() {
  const { violations } = await window.axe.run({ resultTypes: ["violations"] });
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Runs in the page. The preview's own controls have no `role` attribute. */
function listSmallTouchTargets() {
  const MIN_SIZE = 44;
  const ROLES = ["button", "checkbox", "radio", "switch", "tab"];

  return [...document.querySelectorAll("[role]")]
    .filter((element) => ROLES.includes(element.role) && element.checkVisibility())
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < MIN_SIZE)
    .map((element) => `touch-target: ${element.ariaLabel ?? element.textContent}`);
}

/** Icon glyphs are private-use characters, which a screen reader cannot speak. */
async function listExposedGlyphs(page) {
  const lines = (await page.locator("body").ariaSnapshot()).split("\n");
  return lines.filter((line) => /\p{Private_Use}/u.test(line)).map((line) => `icon-glyph: ${line}`);
}

/** Returns a description of each violation on the current screen, in dark and then in light. */
export async function findAccessibilityViolations(page) {
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ content: axe.source });

  const violations = [];
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    const axeViolations = await page.evaluate(listAxeViolations);
    violations.push(...axeViolations.map((violation) => `${colorScheme} ${violation}`));
  }
  return [
    ...violations,
    ...(await page.evaluate(listSmallTouchTargets)),
    ...(await listExposedGlyphs(page)),
  ];
}
