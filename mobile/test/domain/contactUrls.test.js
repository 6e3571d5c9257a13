import { getContactUrls } from "../../src/domain/contactUrls";

test.each([
  ["(555) 010-0199", "tel:5550100199"],
  ["555.010.0199 ext 4", "tel:5550100199"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["ask the tenant", null],
])("dials %j as %j", (phone, expectedUrl) => {
  expect(getContactUrls({ phone, email: null }).call).toBe(expectedUrl);
});

test("keeps an email address from adding mailto parameters", () => {
  expect(getContactUrls({ phone: null, email: "a@b.example?cc=c" }).email).toBe(
    "mailto:a@b.example%3Fcc%3Dc",
  );
});
