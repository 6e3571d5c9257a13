export const UNITS = {
  unit1A: { name: "Unit 1A", address: "14 Alder Street" },
  unit2B: {
    name: "Unit 2B",
    address: "14 Alder Street",
    problemNotes:
      "The kitchen drain backs up every few months. Alder Plumbing says the pipe under the floor has too little slope.",
  },
  cottage: {
    name: "Garden Cottage",
    address: "220 Birch Lane",
    problemNotes: "The north gutter fills with birch leaves each fall.",
  },
};

export const CONTRACTORS = {
  plumber: {
    name: "Alder Plumbing",
    trade: "Plumber",
    phone: "(503) 555-0142",
    email: "office@alderplumbing.example",
    notes: "Ask for Dana. Comes the same day for leaks.",
  },
  heating: {
    name: "Northside Heating",
    trade: "Heating and cooling",
    phone: "(503) 555-0178",
    email: "service@northside.example",
  },
  locksmith: { name: "City Locks", trade: "Locksmith", phone: "(503) 555-0119" },
  handyman: { name: "Marco Ruiz", trade: "Handyman", phone: "(503) 555-0163" },
};

export const REMINDERS = [
  { unit: "unit1A", title: "Air filter", template: "air_filter", intervalCount: 3, dueInDays: -4 },
  {
    unit: "unit2B",
    title: "Lock battery",
    template: "lock_battery",
    intervalCount: 12,
    dueInDays: 0,
  },
  { unit: "cottage", title: "Inspection", template: "inspection", intervalCount: 6, dueInDays: 14 },
];

const MAINTENANCE = { expenseType: "maintenance" };
const SUPPLIES = { expenseType: "supplies" };
const REFUND = { ...SUPPLIES, isRefund: true };
const IMPROVEMENT = { expenseType: "improvement", taxDeductible: false, attachments: ["invoice"] };
const NO_RECEIPT = { attachments: [] };
const OPEN = { ...NO_RECEIPT, status: "open" };

// Each record is [unit, title, category, costCents, contractor, other fields], oldest first.
// A record has one receipt unless `attachments` says otherwise.
export const LAST_YEAR_RECORDS = [
  ["unit2B", "No heat in bedroom", "hvac", 31000, "heating"],
  ["cottage", "Burst outdoor pipe", "plumbing", 46500, "plumber"],
  ["unit1A", "Oven igniter", "appliance", 18900, "handyman", NO_RECEIPT],
  ["cottage", "Spring inspection", "inspection", 15000, "handyman", MAINTENANCE],
  ["unit2B", "New vinyl flooring", "structural", 285000, "handyman", IMPROVEMENT],
  ["unit1A", "Smoke alarms", "electrical", 8640, null, SUPPLIES],
  ["cottage", "Roof flashing", "structural", 124000, "handyman"],
  ["unit2B", "Slow kitchen drain", "plumbing", 14000, "plumber"],
  ["unit1A", "Furnace tune-up", "hvac", 16000, "heating", MAINTENANCE],
  ["unit1A", "Mailbox lock", "locks", 6500, "locksmith", NO_RECEIPT],
];

export const THIS_YEAR_RECORDS = [
  ["unit2B", "Clogged kitchen drain", "plumbing", 16500, "plumber"],
  ["unit1A", "Dishwasher pump", "appliance", 34000, "handyman"],
  ["unit2B", "Running toilet", "plumbing", 28500, "plumber"],
  ["cottage", "Spring inspection", "inspection", 15000, "handyman", MAINTENANCE],
  ["unit1A", "Paint and rollers", "other", 21240, null, SUPPLIES],
  ["unit1A", "Returned unused paint", "other", 1815, null, REFUND],
  ["unit2B", "Air conditioner fan motor", "hvac", 64000, "heating"],
  ["cottage", "New water heater", "plumbing", 220000, "plumber", IMPROVEMENT],
  ["unit1A", "Dead bathroom outlet", "electrical", 14500, "handyman", NO_RECEIPT],
  ["unit2B", "Furnace tune-up", "hvac", 27000, "heating", MAINTENANCE],
  ["cottage", "Gutter cleaning", "structural", 22000, "handyman", MAINTENANCE],
  ["cottage", "Loose porch railing", "structural", 38000, "handyman", OPEN],
];

// Dated `daysAgo` before today, so the top of a timeline is always recent.
export const RECENT_RECORDS = [
  { daysAgo: 26, record: ["unit2B", "Rekey front door", "locks", 12000, "locksmith"] },
  {
    daysAgo: 11,
    record: [
      "unit2B",
      "Furnace rattles",
      "hvac",
      18000,
      "heating",
      { status: "open", notes: "Blower mount was loose. New bracket is on order." },
    ],
  },
  { daysAgo: 5, record: ["cottage", "Dryer takes two cycles", "appliance", 0, null, OPEN] },
  {
    daysAgo: 0,
    record: [
      "unit2B",
      "Leaking faucet",
      "plumbing",
      8550,
      "plumber",
      {
        notes: "Replaced the cartridge and tightened the trap.",
        attachments: ["photo", "receipt"],
      },
    ],
  },
];
