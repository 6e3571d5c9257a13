import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");

/** Stored as 3200 x 2400 with EXIF orientation 6 and GPS tags. Upright, its top half is blue. */
export const PORTRAIT_JPEG_PATH = path.join(__dirname, "fixtures/portrait-orientation-6.jpg");

/** 800 x 600, with no EXIF. */
export const SMALL_JPEG_PATH = path.join(__dirname, "fixtures/small-800x600.jpg");

export const LOCKED_PDF_PATH = path.join(
  ROOT_DIRECTORY,
  "mobile/test/export/fixtures/password-required.pdf",
);
