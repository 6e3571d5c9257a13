import { getUnitInitials } from "../../src/domain/initials";

test.each([
  ["Unit 2B", "2B"],
  ["Apt #304", "304"],
  ["Garden Cottage", "GC"],
  ["Émile's loft", "ÉL"],
  ["🏠", "🏠"],
])("abbreviates the unit %j as %j", (name, expectedInitials) => {
  expect(getUnitInitials(name)).toBe(expectedInitials);
});
