// The first run of digits and separators, which leaves out an extension or a second number.
const PHONE_NUMBER = /\+?[\d(][\d\s().\-\u2010-\u2015]{2,}/;

/** Returns the {call, text, email} URLs of a contractor; each is null without a usable value. */
export function getContactUrls({ phone, email }) {
  // "+44 (0)20" marks a trunk prefix that is not dialed after the country code.
  const number = PHONE_NUMBER.exec(phone ?? "")?.[0]
    .replace(/^(\+\d+)\s*\(0\)/, "$1")
    .replace(/[^\d+]/g, "");
  return {
    call: number ? `tel:${number}` : null,
    text: number ? `sms:${number}` : null,
    email: email ? `mailto:${encodeURIComponent(email).replace("%40", "@")}` : null,
  };
}
