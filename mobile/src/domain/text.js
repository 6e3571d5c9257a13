const COMBINING_MARK_OR_APOSTROPHE = /[\u0300-\u036f'‘’]/g;
// Does not match a single space: replacing each one would nearly double the time of `foldText`.
const IRREGULAR_WHITESPACE = /\s\s+|[^\S ]/g;
const SURROGATE_PAIR_OR_UNSTORABLE = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

export function countCodePoints(text) {
  return Array.from(text).length;
}

export function truncateCodePoints(text, maxLength) {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join("");
}

/** Removes NUL and lone surrogates, which PostgreSQL cannot store, and trims the result. */
export function sanitizeText(text) {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE, "$1").trim();
}

/** Returns a comparison key that ignores case, accents, apostrophes and repeated whitespace. */
export function foldText(text) {
  return text
    .normalize("NFD")
    .replace(COMBINING_MARK_OR_APOSTROPHE, "")
    .toLowerCase()
    .replace(IRREGULAR_WHITESPACE, " ")
    .trim();
}
