import { buildTimelineItems } from "../../src/domain/timeline";

const records = [
  { id: "refund", date: "2027-01-20", costCents: 1815, isRefund: true },
  { id: "purchase", date: "2027-01-02", costCents: 21240 },
  { id: "earlier", date: "2026-01-31", costCents: 500 },
];

test("puts a heading with the total before each month's records", () => {
  expect(buildTimelineItems(records)).toMatchObject([
    { type: "month", key: "2027-01", totalCents: 19425 },
    { key: "refund" },
    { key: "purchase" },
    { type: "month", key: "2026-01", totalCents: 500 },
    { key: "earlier" },
  ]);
});

test("marks the first and last record of each month", () => {
  expect(buildTimelineItems(records).filter((item) => item.type === "record")).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});
