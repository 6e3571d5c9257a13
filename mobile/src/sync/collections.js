import { mapValues } from "es-toolkit";
import { ROW_DEFAULTS } from "../domain/rowDefaults";

/** The collections that PUT writes, parents first. */
export const ROW_COLLECTIONS = ["units", "contractors", "reminders", "records"];

/** Every synced collection, parents first. */
export const COLLECTIONS = [...ROW_COLLECTIONS, "attachments"];

export const EDITABLE_FIELDS = mapValues(ROW_DEFAULTS, (defaults) => Object.keys(defaults));

/** The required reference along which a deletion cascades. */
export const PARENTS = {
  reminders: { field: "unitId", collection: "units" },
  records: { field: "unitId", collection: "units" },
  attachments: { field: "recordId", collection: "records" },
};

/** The optional references, which the server sets to null when their target is deleted. */
export const LINKS = {
  units: [],
  contractors: [],
  reminders: [],
  records: [
    { field: "contractorId", collection: "contractors" },
    { field: "reminderId", collection: "reminders" },
  ],
  attachments: [],
};

export const REFERENCES = mapValues(LINKS, (links, collection) =>
  PARENTS[collection] ? [PARENTS[collection], ...links] : links,
);
