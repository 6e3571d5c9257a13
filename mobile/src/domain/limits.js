// The server enforces the same limits, so a row that passes a form is never rejected later.
// Lengths count Unicode code points.
export const MAX_UNIT_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 100;
export const MAX_TEXT_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NOTES_LENGTH = 4000;

export const MAX_COST_CENTS = 1_000_000_000;
export const MAX_INTERVAL_COUNT = 365;

export const MAX_UNIT_COUNT = 500;
export const MAX_RECORD_COUNT = 100_000;
export const MAX_ATTACHMENT_COUNT = 20;
export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;

export const MAX_IMAGE_EDGE = 2000;
export const JPEG_QUALITY = 0.7;
