import { randomUUID } from "node:crypto";
import { putRow } from "../../src/services/rowService";

export const CREATED_AT = "2027-01-15T12:00:00.000Z";
export const EDITED_AT = "2027-01-15T12:00:00.001Z";
export const LAST_EDITED_AT = "2099-01-01T00:00:00.000Z";

const REQUIRED_FIELDS = {
  units: { name: "Unit 2B" },
  contractors: { name: "Ortiz Plumbing" },
  reminders: { title: "Replace air filter", nextDue: "2027-03-01" },
  records: { title: "Leaking faucet", date: "2027-01-15" },
};

export function createBody(collection, fields) {
  const version = { createdAt: CREATED_AT, updatedAt: CREATED_AT, fieldUpdatedAt: {} };
  return { id: randomUUID(), ...version, ...REQUIRED_FIELDS[collection], ...fields };
}

export function editBody(row, field, value, updatedAt) {
  return { ...row, [field]: value, updatedAt, fieldUpdatedAt: { [field]: updatedAt } };
}

export function putNewRow({ httpClient }, collection, fields) {
  return putRow(httpClient, collection, createBody(collection, fields));
}

export async function putNewRecord(context, fields) {
  const unit = await putNewRow(context, "units");
  return putNewRow(context, "records", { unitId: unit.id, ...fields });
}
