import { inferCategory } from "../../src/domain/inferCategory";

test.each([
  ["Leaking faucet", "plumbing"],
  ["Unclogged kitchen drain", "plumbing"],
  ["Electrical Repairs", "electrical"],
  ["Replace outlets", "electrical"],
  ["A/C not cold", "hvac"],
  ["Air filter", "hvac"],
  ["FRIDGE", "appliance"],
  ["Re-key after move-out", "locks"],
  ["Patch drywall", "structural"],
  ["Annual inspection", "inspection"],
])("infers the category of %j as %s", (text, expectedCategory) => {
  expect(inferCategory(text)).toBe(expectedCategory);
});

test.each([
  ["Water heater", "plumbing"],
  ["Front door lock", "locks"],
  ["Roof leak", "structural"],
  ["Dishwasher leaking", "appliance"],
  ["Ceiling fan", "electrical"],
  ["Furnace inspection", "inspection"],
])("prefers the more specific words of %j", (text, expectedCategory) => {
  expect(inferCategory(text)).toBe(expectedCategory);
});

test.each(["", "Pest control", "Masking tape", "Accountant", "Clock"])(
  "returns null for %j, which has no whole keyword",
  (text) => {
    expect(inferCategory(text)).toBeNull();
  },
);
