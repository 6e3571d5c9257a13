// Lengths are PDF points, with the origin at the bottom left of the page.
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");
const APPENDIX_HEADER_HEIGHT = 62;

export const PAGE_MARGIN = 42;

export function getPageSize(regionCode) {
  return LETTER_REGIONS.includes(regionCode) ? LETTER_SIZE : A4_SIZE;
}

/** Returns the area of an appendix page that lies below its label. */
export function getReceiptFrame(pageSize) {
  return {
    x: PAGE_MARGIN,
    y: PAGE_MARGIN,
    width: pageSize.width - 2 * PAGE_MARGIN,
    height: pageSize.height - 2 * PAGE_MARGIN - APPENDIX_HEADER_HEIGHT,
  };
}
