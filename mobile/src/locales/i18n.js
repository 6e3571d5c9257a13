import { createInstance } from "i18next";
import en from "./en.json";

const i18n = createInstance();

i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes what it renders, and the report escapes its own HTML.
  interpolation: { escapeValue: false },
});

/** Returns the user text for a key of en.json. */
export const t = i18n.t;
