export const CATEGORIES = [
  "plumbing",
  "electrical",
  "hvac",
  "appliance",
  "locks",
  "structural",
  "inspection",
  "other",
];

export const STATUSES = ["open", "done"];

export const EXPENSE_TYPES = ["repair", "maintenance", "supplies", "improvement"];
