import { createInstance } from "i18next";
import common from "./en/common.json";
import account from "./en/account.json";
import contractors from "./en/contractors.json";
import exporting from "./en/exporting.json";
import importing from "./en/importing.json";
import records from "./en/records.json";
import reminders from "./en/reminders.json";
import spending from "./en/spending.json";
import units from "./en/units.json";

const en = {
  ...common,
  ...account,
  ...contractors,
  ...exporting,
  ...importing,
  ...records,
  ...reminders,
  ...spending,
  ...units,
};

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
