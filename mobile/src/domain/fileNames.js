import { sanitizeText } from "./text";

const RESERVED_CHARACTERS = /[<>:"/\\|?*\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]/g;

/** Returns at most `maxLength` code units of `text`, without characters that a file name forbids. */
export function sanitizeNamePart(text, maxLength) {
  const printableText = text.replace(RESERVED_CHARACTERS, " ").replace(/\s+/g, " ");
  return sanitizeText(printableText.slice(0, maxLength));
}
