const SHORT_UNIT_NUMBER = /^(?:\d{1,2}[A-Za-z]?|[A-Za-z]\d{0,2}|\d{3})$/;

function splitWords(name) {
  return name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [name];
}

/** Returns the first letters of the first two words: "NH" for "Northside Heating". */
export function getInitials(name) {
  return splitWords(name)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

/** Returns the number that ends a unit's name, "2B" for "Unit 2B", or else its initials. */
export function getUnitInitials(name) {
  const lastWord = splitWords(name).pop();
  return SHORT_UNIT_NUMBER.test(lastWord) ? lastWord.toUpperCase() : getInitials(name);
}
