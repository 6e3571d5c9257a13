import { colorString, StandardFonts } from "@cantoo/pdf-lib";
import { t } from "../../locales/i18n";
import { lightPalette } from "../../styles/palettes";
import { PAGE_MARGIN } from "./pageLayout";

const FONT_SIZE = 8;
const BASELINE = 24;

/** Draws the footer on every page, because CSS page counters are not portable. */
export async function stampFooters(pdfDocument) {
  const font = pdfDocument.embedStandardFont(StandardFonts.Helvetica);
  const style = {
    font,
    size: FONT_SIZE,
    y: BASELINE,
    color: colorString(lightPalette.textSecondary).rgb,
  };
  const footer = t("report.footer");
  const pages = pdfDocument.getPages();

  for (const [index, page] of pages.entries()) {
    const label = t("report.pageNumber", { pageNumber: index + 1, pageCount: pages.length });
    page.drawText(footer, { ...style, x: PAGE_MARGIN });
    page.drawText(label, {
      ...style,
      x: page.getWidth() - PAGE_MARGIN - font.widthOfTextAtSize(label, FONT_SIZE),
    });
  }
  await font.embed();
}
