import { act, screen } from "@testing-library/react-native";
import { createSignedInStore } from "../support/createSignedInStore";
import { enterText, pressControl, pressTab, renderApp } from "../support/renderApp";
import { addRecord, addReminder, addUnit } from "../support/sampleRows";
import { listRows } from "./storeRows";

let phone;

beforeEach(async () => {
  phone = await createSignedInStore();
});

test("warns when a unit's name is taken", async () => {
  await addUnit(phone.store, { name: "Unit 1" });
  await renderApp(phone);
  await pressControl("Add unit");

  await enterText("Name", "unit 1 ");

  expect(screen.getByText(/Another unit has this name/)).toBeOnTheScreen();
});

describe("a new unit", () => {
  beforeEach(async () => {
    await renderApp(phone);
    await pressControl("Add unit");
  });

  test("appears with a total of zero", async () => {
    await enterText("Name", " Unit 2B ");
    await pressControl("Save unit");

    expect(await screen.findByRole("button", { name: /Unit 2B/ })).toHaveTextContent(/\$0\.00/);
  });

  test("requires a name", async () => {
    await pressControl("Save unit");

    expect(await screen.findByRole("alert")).toHaveTextContent("Give this unit a name.");
  });

  test("keeps its text when leaving is cancelled", async () => {
    await enterText("Name", "Loft");
    await pressControl("Close");
    await pressControl("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Loft");
  });

  test("keeps its text when storage is full", async () => {
    phone.device.cacheStorage.setWritesFailing(true);
    await enterText("Name", "Loft");
    await pressControl("Save unit");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Couldn't save/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Loft");
  });
});

describe("a unit with records", () => {
  let unit;

  beforeEach(async () => {
    unit = await addUnit(phone.store);
    await addRecord(phone.store, unit, { title: "Faucet", category: "plumbing", costCents: 8550 });
    await addRecord(phone.store, unit, {
      title: "Furnace",
      category: "hvac",
      status: "open",
      date: "2026-12-03",
      costCents: 18000,
    });
    await addReminder(phone.store, unit, { title: "Air filter", nextDue: "2027-01-11" });
    await renderApp(phone);
  });

  async function openUnitForm() {
    await pressControl(/Unit 2B/);
    await pressControl("Edit unit");
  }

  test("has this year's spend, its next reminder and its open count on its card", () => {
    expect(screen.getByRole("button", { name: /Unit 2B/ })).toHaveTextContent(
      /\$85\.50.*Air filter · 4 days overdue.*1 open/,
    );
  });

  test("describes its chart in text", async () => {
    await pressControl(/Unit 2B/);

    expect(
      screen.getByRole("img", { name: /December 2026 \$180\.00, January 2027 \$85\.50/ }),
    ).toBeOnTheScreen();
  });

  test("filters its timeline by status", async () => {
    await pressControl(/Unit 2B/);
    await pressControl("Open", "radio");

    expect(screen.getByText("Furnace")).toBeOnTheScreen();
    expect(screen.queryByText("Faucet")).toBeNull();
  });

  test("offers to clear a filter that matches nothing", async () => {
    await pressControl(/Unit 2B/);
    await pressControl("Category");
    await pressControl("Locks", "radio");
    await pressControl("Clear filters");

    expect(screen.getByText("Faucet")).toBeOnTheScreen();
  });

  test("keeps a field that changed elsewhere while its form was open", async () => {
    await openUnitForm();
    await act(() =>
      phone.store.getState().saveRow("units", { id: unit.id, address: "14 Alder Street" }),
    );
    await enterText("Name", "Unit 2C");
    await pressControl("Save unit");

    expect(listRows(phone, "units")).toMatchObject([
      { name: "Unit 2C", address: "14 Alder Street" },
    ]);
  });

  test("states its record count and total before deletion", async () => {
    await openUnitForm();
    await pressControl("Delete unit");

    expect(screen.getByText(/2 records totaling \$265\.50 and 1 reminder/)).toBeOnTheScreen();
  });

  test("can be archived from the delete confirmation", async () => {
    await openUnitForm();
    await pressControl("Delete unit");
    await pressControl("Archive instead");

    expect(await screen.findByText("Add your next unit")).toBeOnTheScreen();
    expect(phone.store.getState().records.size).toBe(2);
  });

  test("can be restored from the archive", async () => {
    await act(() => phone.store.getState().saveRow("units", { id: unit.id, archived: true }));
    await pressControl("1 archived unit");
    await pressControl(/Unit 2B/);
    await pressControl("Restore");

    expect(listRows(phone, "units")).toMatchObject([{ archived: false }]);
  });

  test("says so when it is deleted while open", async () => {
    await pressControl(/Unit 2B/);
    await act(() => phone.store.getState().deleteRow("units", unit.id));

    expect(screen.getByText("This unit is gone")).toBeOnTheScreen();
  });

  test("offers a way back when a screen fails to render", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    const { units } = phone.store.getState();
    act(() => phone.store.setState({ units: new Map([[unit.id, { ...unit, name: null }]]) }));
    act(() => phone.store.setState({ units }));
    consoleError.mockRestore();
    await pressControl("Back to my units");

    expect(await screen.findByText("Unit 2B")).toBeOnTheScreen();
  });

  test("is searched with the total of the results", async () => {
    await pressControl("Search");
    await enterText("Search repairs", "2b");

    expect(await screen.findByText("$265.50")).toBeOnTheScreen();
  });
});

describe("a repeat problem with 8 repairs", () => {
  const getRepairRows = () => screen.getAllByRole("button", { name: / · Clogged drain/ });

  beforeEach(async () => {
    const unit = await addUnit(phone.store);
    for (let index = 0; index < 8; index += 1) {
      await addRecord(phone.store, unit, { title: "Clogged drain", category: "plumbing" });
    }
    await renderApp(phone);
    await pressControl(/Unit 2B/);
    await pressTab("Problems");
  });

  test("lists 6 of them", () => {
    expect(getRepairRows()).toHaveLength(6);
  });

  test("lists all of them on request", async () => {
    await pressControl("Show all 8 records");

    expect(getRepairRows()).toHaveLength(8);
  });
});
