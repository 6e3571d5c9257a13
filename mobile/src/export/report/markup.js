import { escape } from "es-toolkit";

function serializeValue(value) {
  if (value === null || value === undefined || value === false) return "";
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  return typeof value === "object" ? value.html : escape(String(value));
}

/**
 * A template tag that returns `{html}`. It escapes each interpolated string, so user text cannot
 * become markup. As in JSX, markup and arrays nest, and null, undefined and false render nothing.
 */
export function markup(literals, ...values) {
  return {
    html: literals.reduce(
      (html, literal, index) => html + serializeValue(values[index - 1]) + literal,
    ),
  };
}
