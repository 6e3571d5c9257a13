/** Each template's prefilled interval, and the category of the records that it logs. */
export const REMINDER_TEMPLATES = {
  air_filter: { monthCount: 3, category: "hvac" },
  lock_battery: { monthCount: 12, category: "locks" },
  inspection: { monthCount: 6, category: "inspection" },
  custom: { monthCount: null, category: null },
};
