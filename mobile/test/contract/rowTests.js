import { randomUUID } from "node:crypto";
import { ROW_DEFAULTS } from "../../src/domain/rowDefaults";
import { deleteRemoteRow, putRow } from "../../src/services/rowService";
import { getChanges, postRows } from "../../src/services/syncService";
import { ROW_COLLECTIONS } from "../../src/sync/collections";
import {
  createBody,
  editBody,
  EDITED_AT,
  LAST_EDITED_AT,
  putNewRecord,
  putNewRow,
} from "./requestBodies";

export function defineRowTests(context) {
  const putRecord = (body) => putRow(context.httpClient, "records", body);
  const deleteRow = (collection, id) => deleteRemoteRow(context.httpClient, collection, id);
  const pullChanges = (cursor) => getChanges(context.httpClient, cursor);

  test.each(ROW_COLLECTIONS)("stores %s with the app's default values", async (collection) => {
    const unit = await putNewRow(context, "units");
    const defaults = ROW_DEFAULTS[collection];
    const body = createBody(collection, "unitId" in defaults ? { unitId: unit.id } : {});

    expect(await putRow(context.httpClient, collection, body)).toEqual({ ...defaults, ...body });
  });

  test("merges edits to different fields", async () => {
    const record = await putNewRecord(context);
    await putRecord(editBody(record, "costCents", 8550, LAST_EDITED_AT));

    expect(await putRecord(editBody(record, "status", "open", EDITED_AT))).toEqual({
      ...record,
      costCents: 8550,
      status: "open",
      updatedAt: LAST_EDITED_AT,
      fieldUpdatedAt: { costCents: LAST_EDITED_AT, status: EDITED_AT },
    });
  });

  test("keeps the stored value on a tie", async () => {
    const record = await putNewRecord(context);
    await putRecord(editBody(record, "title", "First", EDITED_AT));

    expect((await putRecord(editBody(record, "title", "Second", EDITED_AT))).title).toBe("First");
  });

  test("stores a newer timestamp for an unchanged value", async () => {
    const record = await putNewRecord(context);

    const storedRecord = await putRecord(editBody(record, "title", record.title, EDITED_AT));

    expect(storedRecord.fieldUpdatedAt).toEqual({ title: EDITED_AT });
  });

  test("dates every field from updatedAt when fieldUpdatedAt is omitted", async () => {
    const { fieldUpdatedAt, ...record } = await putNewRecord(context);

    expect((await putRecord({ ...record, title: "Edited", updatedAt: EDITED_AT })).title).toBe(
      "Edited",
    );
  });

  test.each([{ title: "" }, { title: "x".repeat(101) }, { costCents: -1 }])(
    "refuses invalid record %#",
    async (fields) => {
      await expect(putNewRecord(context, fields)).rejects.toMatchObject({
        status: 422,
        code: "validation_failed",
      });
    },
  );

  test.each(["unitId", "contractorId", "reminderId"])("refuses an unknown %s", async (field) => {
    await expect(putNewRecord(context, { [field]: randomUUID() })).rejects.toMatchObject({
      status: 409,
      code: "parent_missing",
    });
  });

  test("refuses a record of a deleted unit and stores nothing", async () => {
    const unitId = randomUUID();
    await deleteRow("units", unitId);

    await expect(putNewRecord(context, { unitId })).rejects.toMatchObject({
      status: 410,
      code: "parent_deleted",
    });

    expect((await pullChanges()).records).toEqual([]);
  });

  test("checks the parent after merging", async () => {
    const record = await putNewRecord(context);
    const newUnit = await putNewRow(context, "units");
    await putRecord(editBody(record, "unitId", newUnit.id, EDITED_AT));
    await deleteRow("units", record.unitId);

    expect(await putRecord(editBody(record, "title", "Edited", EDITED_AT))).toMatchObject({
      unitId: newUnit.id,
      title: "Edited",
    });
  });

  test("clears a link to a deleted contractor without a new timestamp", async () => {
    const contractor = await putNewRow(context, "contractors");
    const record = await putNewRecord(context, { contractorId: contractor.id });
    const { cursor } = await pullChanges();

    await deleteRow("contractors", contractor.id);

    expect((await pullChanges(cursor)).records).toEqual([{ ...record, contractorId: null }]);
  });

  test("stores a new link to a deleted reminder as null", async () => {
    const reminderId = randomUUID();
    await deleteRow("reminders", reminderId);

    expect((await putNewRecord(context, { reminderId })).reminderId).toBeNull();
  });

  test("cascades a unit's deletion to tombstones", async () => {
    const { id, unitId } = await putNewRecord(context);
    const reminder = await putNewRow(context, "reminders", { unitId });

    await deleteRow("units", unitId);

    const { records, reminders } = await pullChanges();
    expect([...records, ...reminders]).toEqual([
      { id, deleted: true },
      { id: reminder.id, deleted: true },
    ]);
  });

  test("keeps a unit whose deletion names another epoch", async () => {
    const unit = await putNewRow(context, "units");

    await expect(
      deleteRemoteRow(context.httpClient, "units", unit.id, randomUUID()),
    ).rejects.toMatchObject({ status: 409, code: "epoch_changed" });

    expect((await pullChanges()).units).toEqual([unit]);
  });

  test("deletes a unit whose deletion names the current epoch", async () => {
    const { id } = await putNewRow(context, "units");

    await deleteRemoteRow(context.httpClient, "units", id, (await pullChanges()).epoch);

    expect((await pullChanges()).units).toEqual([{ id, deleted: true }]);
  });

  test("replaces a null link that is dated before the row's creation", async () => {
    const fieldUpdatedAt = { contractorId: "2027-01-15T11:59:59.999Z" };
    const record = await putNewRecord(context, { fieldUpdatedAt });
    const contractorId = (await putNewRow(context, "contractors")).id;

    expect(await putRecord({ ...record, contractorId, fieldUpdatedAt: {} })).toMatchObject({
      contractorId,
    });
  });

  test("answers a PUT with the tombstone of an id that was deleted first", async () => {
    const id = randomUUID();
    await deleteRow("units", id);

    expect(await putNewRow(context, "units", { id })).toEqual({ id, deleted: true });
  });

  test("pulls only the rows written after the cursor, whatever their timestamps", async () => {
    await putNewRow(context, "units", { createdAt: LAST_EDITED_AT, updatedAt: LAST_EDITED_AT });
    const { cursor } = await pullChanges();

    const unit = await putNewRow(context, "units");

    expect((await pullChanges(cursor)).units).toEqual([unit]);
  });

  test("treats a cursor from another epoch as no cursor", async () => {
    const unit = await putNewRow(context, "units");
    const { cursor, epoch } = await pullChanges();

    expect((await pullChanges(cursor.replace(epoch, "0".repeat(epoch.length)))).units).toEqual([
      unit,
    ]);
  });

  test("stores the valid rows of a batch and lists the others", async () => {
    const unit = createBody("units");
    const records = [
      createBody("records", { unitId: unit.id }),
      createBody("records", { unitId: unit.id, costCents: -1 }),
      createBody("records", { unitId: randomUUID() }),
    ];

    expect(await postRows(context.httpClient, { units: [unit], records })).toMatchObject({
      units: [unit],
      contractors: [],
      records: [records[0]],
      errors: [
        { id: records[1].id, code: "validation_failed" },
        { id: records[2].id, code: "parent_missing" },
      ],
    });
  });

  test("refuses a batch of more than 500 rows", async () => {
    const contractors = Array.from({ length: 501 }, () => createBody("contractors"));

    await expect(postRows(context.httpClient, { contractors })).rejects.toMatchObject({
      code: "limit_exceeded",
    });
  });
}
