import {
  selectActiveUnits,
  selectAttachmentsByRecord,
  selectFailedItems,
  selectRecordsByUnit,
  selectReminders,
  selectUnits,
  selectUnsentCount,
} from "../../src/store/selectors";
import { createSignedInStore } from "../support/createSignedInStore";
import {
  addAttachment,
  addRecord,
  addReminder,
  addUnit,
  editRecord,
  stagePhoto,
} from "../support/sampleRows";
import { createPhoneWithRecord, disconnectPhones, syncPhones } from "../support/syncControl";

const getIds = (rows) => rows.map(({ id }) => id);

test("orders units by name with digits as numbers", async () => {
  const { store } = await createSignedInStore();
  await addUnit(store, { name: "Unit 10" });
  await addUnit(store, { name: "Unit 2" });

  expect(selectUnits(store.getState())).toMatchObject([{ name: "Unit 2" }, { name: "Unit 10" }]);
});

test("leaves archived units out of the active units", async () => {
  const { store, unit } = await createPhoneWithRecord();
  await addUnit(store, { archived: true });

  expect(getIds(selectActiveUnits(store.getState()))).toEqual([unit.id]);
});

test("orders reminders by due date", async () => {
  const { store, unit } = await createPhoneWithRecord();
  const later = await addReminder(store, unit, { nextDue: "2027-06-01" });
  const sooner = await addReminder(store, unit, { nextDue: "2027-02-01" });

  expect(getIds(selectReminders(store.getState()))).toEqual([sooner.id, later.id]);
});

test("orders reminders with the same due date by unit", async () => {
  const { store } = await createPhoneWithRecord();
  const second = await addReminder(store, await addUnit(store, { name: "Unit 10" }));
  const first = await addReminder(store, await addUnit(store, { name: "Unit 9" }));

  expect(getIds(selectReminders(store.getState()))).toEqual([first.id, second.id]);
});

test("drops a unit's reminders when it is archived", async () => {
  const { store, unit } = await createPhoneWithRecord();
  await addReminder(store, unit);

  await store.getState().saveRow("units", { id: unit.id, archived: true });

  expect(selectReminders(store.getState())).toEqual([]);
});

test("groups records by unit", async () => {
  const { store, unit, record } = await createPhoneWithRecord();
  await addRecord(store, await addUnit(store));

  expect(getIds(selectRecordsByUnit(store.getState()).get(unit.id))).toEqual([record.id]);
});

test("keeps the order of attachments saved together on another phone", async () => {
  const { phone, store, server, record } = await createPhoneWithRecord();
  const photos = [await stagePhoto(phone), await stagePhoto(phone)];
  const toSave = (photo) => ({
    collection: "attachments",
    fields: { ...photo, recordId: record.id },
  });
  await store.getState().saveRows(photos.map(toSave));
  await syncPhones(phone);
  await store.getState().saveRow("attachments", { id: photos[0].id, kind: "receipt" });
  await syncPhones(phone);

  const state = (await createSignedInStore({ server })).store.getState();

  expect(getIds(selectAttachmentsByRecord(state).get(record.id))).toEqual(getIds(photos));
});

test.each(
  Object.entries({ selectUnits, selectReminders, selectAttachmentsByRecord, selectFailedItems }),
)("%s returns the same value after an unrelated edit", async (_, selector) => {
  const { phone, store, record } = await createPhoneWithRecord();
  const previousValue = selector(store.getState());

  await editRecord(phone, record, { title: "Edited" });

  expect(selector(store.getState())).toBe(previousValue);
});

test("counts unsent rows, files, deletions and settings", async () => {
  const { phone, store, unit, record } = await createPhoneWithRecord();
  disconnectPhones(phone);

  await addAttachment(phone, await addRecord(store, unit));
  await store.getState().deleteRow("records", record.id);
  await store.getState().updateAccount({ currency: "EUR" });

  expect(selectUnsentCount(store.getState())).toBe(4);
});
