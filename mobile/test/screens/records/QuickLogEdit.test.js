import { act, screen } from "@testing-library/react-native";
import { enterText, pressControl } from "../../support/renderApp";
import { addRecord } from "../../support/sampleRows";
import { listRows } from "../storeRows";
import {
  changeOnOtherPhone,
  createPhoneWithUnits,
  openRecordDetail,
  takePicture,
  TITLE_LABEL,
} from "./recordSteps";

const THREE_UNITS = ["Unit 2B", "Unit 3C", "Unit 4D"];

let phone;

describe("editing", () => {
  let record;

  beforeEach(async () => {
    phone = await createPhoneWithUnits(THREE_UNITS);
    record = await addRecord(phone.store, phone.unit, { costCents: 8550, category: "other" });
    await openRecordDetail(phone);
    await pressControl("Edit repair");
    await enterText(TITLE_LABEL, "Leaking sink");
  });

  test("does not infer a new category", async () => {
    await pressControl("Save changes");

    expect(listRows(phone, "records")).toMatchObject([
      { title: "Leaking sink", category: "other" },
    ]);
  });

  test("keeps a cost that another phone corrected meanwhile", async () => {
    await changeOnOtherPhone(phone, (state) =>
      state.saveRow("records", { id: record.id, costCents: 9000 }),
    );
    await pressControl("Save changes");

    expect(listRows(phone, "records")).toMatchObject([{ title: "Leaking sink", costCents: 9000 }]);
  });

  test("keeps the record in a unit that was archived", async () => {
    await changeOnOtherPhone(phone, (state) =>
      state.saveRow("units", { id: phone.unit.id, archived: true }),
    );
    await pressControl("Save changes");

    expect(listRows(phone, "records")).toMatchObject([
      { title: "Leaking sink", unitId: phone.unit.id },
    ]);
  });

  test("saves the text and photo as a new record after another phone deletes it", async () => {
    await takePicture();
    await changeOnOtherPhone(phone, (state) => state.deleteRow("records", record.id));
    await screen.findByText(/This repair has been deleted/);
    await pressControl("Save repair");

    const [{ id, title }] = listRows(phone, "records");
    expect(title).toBe("Leaking sink");
    expect(listRows(phone, "attachments")).toMatchObject([{ recordId: id }]);
  });

  test("saves the text and photo to another unit after another phone deletes its unit", async () => {
    await takePicture();
    await changeOnOtherPhone(phone, (state) => state.deleteRow("units", phone.unit.id));
    await screen.findByText(/The unit you chose was deleted/);
    await pressControl("Unit 3C", "radio");
    await pressControl("Save repair");
    await act(() => phone.store.getState().syncNow());

    expect(listRows(phone, "records")).toMatchObject([
      { title: "Leaking sink", unitId: phone.units[1].id },
    ]);
    expect(listRows(phone, "attachments")).toMatchObject([{ uploadState: "done" }]);
  });
});
