import { act, fireEvent, screen } from "@testing-library/react-native";
import { enterText, pressControl } from "../../support/renderApp";
import { addContractor, addRecord, addUnit } from "../../support/sampleRows";
import { listRows } from "../storeRows";
import { createPhoneWithUnits, openQuickLog, takePicture, TITLE_LABEL } from "./recordSteps";

const THREE_UNITS = ["Unit 2B", "Unit 3C", "Unit 4D"];

let phone;

const openDetails = () => pressControl(/Status, notes and tax/);

describe("a new record", () => {
  beforeEach(async () => {
    phone = await createPhoneWithUnits();
    await addContractor(phone.store, { name: "Ortiz Plumbing" });
    await addUnit(phone.store, { name: "Sold flat", archived: true });
    phone.device.network.setOnline(false);
    await openQuickLog(phone, "Leaking faucet");
  });

  test("saves with only a unit and a title", async () => {
    await pressControl("Save repair");

    expect(listRows(phone, "records")).toMatchObject([
      {
        unitId: phone.unit.id,
        title: "Leaking faucet",
        date: "2027-01-15",
        status: "done",
        costCents: 0,
      },
    ]);
  });

  test("appears as pending in the unit's timeline when saved offline", async () => {
    await pressControl("Save repair");

    expect(await screen.findByRole("button", { name: /Leaking faucet/ })).toHaveTextContent(
      /Pending/,
    );
  });

  test("is saved once when Save is pressed twice", async () => {
    const saveButton = screen.getByRole("button", { name: "Save repair" });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listRows(phone, "records")).toHaveLength(1);
  });

  test("shows markup in a title as literal text", async () => {
    const title = `<img src=x> & "Bob's" 🚰`;
    await enterText(TITLE_LABEL, title);
    await pressControl("Save repair");

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test.each([
    ["1.250", /at most 2 decimal places/],
    ["12abc", /Enter an amount like/],
    ["-5", /minus sign/],
    ["10000000.01", /The most you can enter/],
  ])("is not saved with the cost %s", async (cost, message) => {
    await enterText("Cost", cost);
    await pressControl("Save repair");

    expect(screen.getByRole("alert", { name: message })).toBeOnTheScreen();
    expect(listRows(phone, "records")).toEqual([]);
  });

  test("opens the collapsed section that has an error", async () => {
    await openDetails();
    await enterText("Notes", "n".repeat(4001));
    await openDetails();
    await pressControl("Save repair");

    expect(screen.getByRole("alert", { name: /1 character over/ })).toBeOnTheScreen();
  });

  test("saves on a second attempt after storage was full", async () => {
    await takePicture();
    phone.device.cacheStorage.setWritesFailing(true);
    await pressControl("Save repair");
    await screen.findByText(/Couldn't save on this phone/);

    phone.device.cacheStorage.setWritesFailing(false);
    await pressControl("Save repair");

    const [{ localUri }] = listRows(phone, "attachments");
    expect(phone.device.files.documents.has(localUri)).toBe(true);
  });

  test("is not deductible as an improvement", async () => {
    await openDetails();
    await pressControl("Improvement", "radio");

    expect(screen.getByRole("switch", { name: "Tax deductible" })).not.toBeChecked();
  });

  test("keeps a positive cost as a refund", async () => {
    await openDetails();
    await pressControl("Refund", "switch");
    await enterText("Amount refunded", "18.15");
    await pressControl("Save repair");

    expect(listRows(phone, "records")).toMatchObject([{ isRefund: true, costCents: 1815 }]);
  });

  test.each([
    ["creates", "City Locks", ["Ortiz Plumbing", "City Locks"]],
    ["reuses", " ortiz  PLUMBING", ["Ortiz Plumbing"]],
  ])("%s the contractor typed as %j", async (_, typedName, expectedNames) => {
    await pressControl("New", "radio");
    await enterText("Contractor's name", typedName);
    await pressControl("Save repair");

    const contractors = listRows(phone, "contractors");
    expect(contractors.map(({ name }) => name)).toEqual(expectedNames);
    expect(listRows(phone, "records")[0].contractorId).toBe(contractors.pop().id);
  });

  test("cannot be logged to an archived unit", () => {
    expect(screen.queryByRole("radio", { name: "Sold flat" })).toBeNull();
  });
});

describe("suggestions", () => {
  beforeEach(async () => {
    phone = await createPhoneWithUnits(THREE_UNITS);
    const { id: contractorId } = await addContractor(phone.store, { name: "Northside" });
    for (const letter of "ABCDEFGH") await addContractor(phone.store, { name: `Firm ${letter}` });
    const fields = { title: "Yearly service", category: "hvac", costCents: 16000, contractorId };
    await addRecord(phone.store, phone.units[1], fields);
    await openQuickLog(phone);
  });

  test("preselect the unit used last", () => {
    expect(screen.getByRole("radio", { name: "Unit 3C" })).toBeChecked();
  });

  test("fill the category and contractor of an earlier title, but not its cost", async () => {
    await pressControl("Yearly service");

    expect(screen.getByRole("radio", { name: "HVAC" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "Northside" })).toBeChecked();
    expect(screen.getByLabelText("Cost")).toHaveDisplayValue("");
  });

  test("keep a contractor chosen from the full list", async () => {
    await pressControl("See all");
    await pressControl("Firm H", "radio");
    await pressControl("Yearly service");

    expect(screen.getByRole("radio", { name: "Firm H" })).toBeChecked();
  });

  test("infer the category from a typed title", async () => {
    await enterText(TITLE_LABEL, "Running toilet");

    expect(screen.getByRole("radio", { name: "Plumbing" })).toBeChecked();
  });

  test("keep a chosen category while the title is typed", async () => {
    await pressControl("Locks", "radio");
    await enterText(TITLE_LABEL, "Running toilet");

    expect(screen.getByRole("radio", { name: "Locks" })).toBeChecked();
  });
});

describe("a split", () => {
  const listCosts = () => listRows(phone, "records").map((record) => record.costCents);

  beforeEach(async () => {
    phone = await createPhoneWithUnits(THREE_UNITS);
    await openQuickLog(phone, "Gutter cleaning");
    await enterText("Cost", "100");
    await openDetails();
    await pressControl("Split between units", "switch");
  });

  test("saves equal shares, exact to the cent", async () => {
    await pressControl("Save repair");

    expect(listCosts()).toEqual([3334, 3333, 3333]);
  });

  test("divides the rest of the bill after a share is edited", async () => {
    await enterText("Share for Unit 3C", "50");
    await pressControl("Save repair");

    expect(listCosts()).toEqual([2500, 5000, 2500]);
  });

  test("says when the shares exceed the bill", async () => {
    await enterText("Share for Unit 3C", "120");
    await pressControl("Save repair");

    expect(screen.getByRole("alert", { name: /add up to \$120.00/ })).toBeOnTheScreen();
  });

  test("gives each record its own copy of an attachment", async () => {
    await takePicture();
    await pressControl("Save repair");

    const attachments = listRows(phone, "attachments");
    expect(attachments.map(({ recordId }) => recordId)).toEqual(
      listRows(phone, "records").map(({ id }) => id),
    );
    expect(attachments.map(({ localUri }) => localUri)).toEqual([
      ...phone.device.files.documents.keys(),
    ]);
  });

  test("leaves no copies when saving fails", async () => {
    await takePicture();
    phone.device.cacheStorage.setWritesFailing(true);
    await pressControl("Save repair");

    expect(phone.device.files.documents.size).toBe(1);
  });
});
