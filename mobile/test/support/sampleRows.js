// Each function saves a valid row through the store and returns it. `fields` overrides any value.

export function addUnit(store, fields) {
  return store.getState().saveRow("units", { name: "Unit 2B", ...fields });
}

export function addContractor(store, fields) {
  return store.getState().saveRow("contractors", { name: "Ortiz Plumbing", ...fields });
}

export function addReminder(store, unit, fields) {
  const { saveRow, today } = store.getState();
  const defaults = { unitId: unit.id, title: "Replace air filter", nextDue: today };
  return saveRow("reminders", { ...defaults, ...fields });
}

export function addRecord(store, unit, fields) {
  const { saveRow, today } = store.getState();
  return saveRow("records", { unitId: unit.id, title: "Leaking faucet", date: today, ...fields });
}

/** `source` overrides the parameters of `stageAttachment`, whose default is a camera photo. */
export function stagePhoto({ store, device }, source) {
  const photo = { uri: device.imageProcessor.putImage(), kind: "photo", contentType: "image/jpeg" };
  return store.getState().stageAttachment({ ...photo, ...source });
}

export async function addAttachment(phone, record, source) {
  const staged = await stagePhoto(phone, source);
  return phone.store.getState().saveRow("attachments", { ...staged, recordId: record.id });
}

export function addRecords(store, unit, recordCount) {
  const { saveRows, today } = store.getState();
  const fields = { unitId: unit.id, title: "Repair", date: today };
  return saveRows(Array(recordCount).fill({ collection: "records", fields }));
}

export function editRecord({ store }, { id }, fields) {
  return store.getState().saveRow("records", { id, ...fields });
}
