import {
  buildTitleIndex,
  findSuggestedRecords,
  getDefaultUnitId,
  getValuesForSuggestion,
  getValuesForTitle,
  sortContractorsByLastJob,
} from "../../src/domain/recordSuggestions";

/** Returns one record per day of January, oldest first. An entry is a title or fields. */
function createHistory(...entries) {
  return entries.map((entry, index) => {
    const date = `2027-01-${String(index + 1).padStart(2, "0")}`;
    return { date, createdAt: date, ...(typeof entry === "string" ? { title: entry } : entry) };
  });
}

function suggestTitles(records, typedTitle = "") {
  return findSuggestedRecords(buildTitleIndex(records), typedTitle).map(({ title }) => title);
}

describe("title suggestions", () => {
  test("list the two latest titles, then the most common", () => {
    const records = createHistory("Common", "Common", "Rare", "Recent", "Latest");

    expect(suggestTitles(records)).toEqual(["Latest", "Recent", "Common", "Rare"]);
  });

  test("merge spellings of a title into the latest", () => {
    expect(suggestTitles(createHistory("leaking  FAUCET", "Leaking faucet"))).toEqual([
      "Leaking faucet",
    ]);
  });

  test("match typed text ignoring case and accents", () => {
    expect(suggestTitles(createHistory("Fuga en el baño", "Roof"), "BANO")).toEqual([
      "Fuga en el baño",
    ]);
  });

  test("leave out refunds", () => {
    expect(suggestTitles(createHistory({ title: "Returned paint", isRefund: true }))).toEqual([]);
  });

  test("number at most 8", () => {
    expect(suggestTitles(createHistory(..."abcdefghijkl"))).toHaveLength(8);
  });
});

describe("getValuesForSuggestion", () => {
  const record = { title: "Tune-up", category: "hvac", contractorId: "c", costCents: 16000 };
  const titleValues = { title: "Tune-up", suggestedTitle: "Tune-up" };

  test("fills the category and contractor but not the cost", () => {
    expect(getValuesForSuggestion({}, record)).toEqual({
      ...titleValues,
      category: "hvac",
      contractorId: "c",
    });
  });

  test("keeps the landlord's own choices", () => {
    const values = { isCategoryChosen: true, isContractorChosen: true };

    expect(getValuesForSuggestion(values, record)).toEqual(titleValues);
  });

  test("infers the category when the earlier record has none", () => {
    const uncategorized = { title: "Running toilet", category: "other" };

    expect(getValuesForSuggestion({}, uncategorized).category).toBe("plumbing");
  });
});

describe("getValuesForTitle", () => {
  test("infers the category", () => {
    expect(getValuesForTitle({}, "Dead outlet").category).toBe("electrical");
  });

  test("keeps a suggestion's values while its title is extended", () => {
    expect(getValuesForTitle({ suggestedTitle: "Tune-up" }, "Tune-up, sink")).toEqual({
      title: "Tune-up, sink",
    });
  });

  test("clears a suggestion's contractor when its title is replaced", () => {
    expect(getValuesForTitle({ suggestedTitle: "Tune-up" }, "Roof").contractorId).toBeNull();
  });
});

describe("getDefaultUnitId", () => {
  const units = [{ id: "a" }, { id: "b" }];

  test("returns the offered unit that was logged to last", () => {
    const records = createHistory({ unitId: "a" }, { unitId: "b" }, { unitId: "archived" });

    expect(getDefaultUnitId(units, records.reverse())).toBe("b");
  });

  test("returns the only unit", () => {
    expect(getDefaultUnitId([{ id: "a" }], [])).toBe("a");
  });

  test("returns null for several units with no records", () => {
    expect(getDefaultUnitId(units, [])).toBeNull();
  });
});

test("sortContractorsByLastJob puts the latest first and the unused last", () => {
  const contractors = [{ id: "unused" }, { id: "earlier" }, { id: "latest" }];
  const records = createHistory({ contractorId: "earlier" }, { contractorId: "latest" });

  expect(sortContractorsByLastJob(contractors, records)).toEqual([...contractors].reverse());
});
