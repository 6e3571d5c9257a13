// One account's rows on the in-memory server. An account is plain data, so a backup is a clone.
import { omitBy, pick } from "es-toolkit";
import {
  MAX_ATTACHMENT_COUNT,
  MAX_COST_CENTS,
  MAX_TITLE_LENGTH,
  MAX_UNIT_NAME_LENGTH,
} from "../../src/domain/limits";
import { ROW_DEFAULTS } from "../../src/domain/rowDefaults";
import { countCodePoints } from "../../src/domain/text";
import { COLLECTIONS, EDITABLE_FIELDS, LINKS, PARENTS } from "../../src/sync/collections";

const hasLengthUpTo = (maxLength) => (text) => text !== "" && countCodePoints(text) <= maxLength;
const isCalendarDate = (text) => /^\d{4}-\d\d-\d\d$/.test(text);
const FIELD_VALIDATORS = {
  units: { name: hasLengthUpTo(MAX_UNIT_NAME_LENGTH) },
  contractors: { name: (name) => name !== "" },
  reminders: { title: hasLengthUpTo(MAX_TITLE_LENGTH), nextDue: isCalendarDate },
  records: {
    title: hasLengthUpTo(MAX_TITLE_LENGTH),
    date: isCalendarDate,
    costCents: (cents) => Number.isInteger(cents) && cents >= 0 && cents <= MAX_COST_CENTS,
  },
};

export class ApiError extends Error {
  constructor(status, code, fields) {
    super(`status=${status}, code=${code}`);
    Object.assign(this, { status, code, fields });
  }
}

export function createAccount(user) {
  const tables = Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()]));
  return { user, revision: 0, tables, files: new Map() };
}

export function getRow(account, collection, id) {
  return account.tables[collection].get(id)?.row;
}

export function listLiveRows(account, collection) {
  return [...account.tables[collection].values()]
    .map(({ row }) => row)
    .filter((row) => !row.deleted);
}

function storeRow(account, collection, row) {
  account.revision += 1;
  account.tables[collection].set(row.id, { collection, row, revision: account.revision });
  return row;
}

function assertParentIsLive(account, collection, row) {
  const parent = PARENTS[collection];
  if (!parent) return;
  const parentRow = getRow(account, parent.collection, row[parent.field]);
  if (!parentRow) throw new ApiError(409, "parent_missing");
  if (parentRow.deleted) throw new ApiError(410, "parent_deleted");
}

function parseRow(collection, body) {
  const fields = EDITABLE_FIELDS[collection];
  const row = { ...ROW_DEFAULTS[collection], ...pick(body, ["id", "updatedAt", ...fields]) };
  for (const [field, isValid] of Object.entries(FIELD_VALIDATORS[collection])) {
    if (!isValid(row[field])) throw new ApiError(422, "validation_failed", { [field]: "Invalid" });
  }
  row.createdAt = body.createdAt ?? body.updatedAt;
  row.fieldUpdatedAt =
    body.fieldUpdatedAt ?? Object.fromEntries(fields.map((field) => [field, body.updatedAt]));
  return row;
}

function mergeRows(collection, storedRow, incomingRow) {
  const row = { ...storedRow, fieldUpdatedAt: { ...storedRow.fieldUpdatedAt } };
  for (const field of EDITABLE_FIELDS[collection]) {
    const incomingTime = incomingRow.fieldUpdatedAt[field] ?? incomingRow.createdAt;
    const storedTime = storedRow.fieldUpdatedAt[field] ?? storedRow.createdAt;
    if (incomingTime > storedTime) {
      row[field] = incomingRow[field];
      row.fieldUpdatedAt[field] = incomingTime;
    }
  }
  if (incomingRow.updatedAt > row.updatedAt) row.updatedAt = incomingRow.updatedAt;
  return row;
}

export function putRow(account, collection, body) {
  const incomingRow = parseRow(collection, body);
  const storedRow = getRow(account, collection, body.id);
  if (storedRow?.deleted) return storedRow;
  const row = storedRow ? mergeRows(collection, storedRow, incomingRow) : incomingRow;
  assertParentIsLive(account, collection, row);
  for (const link of LINKS[collection].filter(({ field }) => row[field] !== null)) {
    const target = getRow(account, link.collection, row[link.field]);
    if (!target) throw new ApiError(409, "parent_missing");
    if (target.deleted) row[link.field] = null;
  }
  row.fieldUpdatedAt = omitBy(row.fieldUpdatedAt, (time) => time === row.createdAt);
  return storeRow(account, collection, row);
}

export function deleteRow(account, collection, id) {
  if (getRow(account, collection, id)?.deleted) return;
  storeRow(account, collection, { id, deleted: true });
  if (collection === "attachments") account.files.delete(id);
  for (const [childCollection, parent] of Object.entries(PARENTS)) {
    if (parent.collection !== collection) continue;
    listLiveRows(account, childCollection)
      .filter((child) => child[parent.field] === id)
      .forEach((child) => deleteRow(account, childCollection, child.id));
  }
  for (const link of LINKS.records.filter((candidate) => candidate.collection === collection)) {
    listLiveRows(account, "records")
      .filter((record) => record[link.field] === id)
      .forEach((record) => storeRow(account, "records", { ...record, [link.field]: null }));
  }
}

function detectContentType(file) {
  if (file[0] === 0xff && file[1] === 0xd8) return "image/jpeg";
  if (Buffer.from(file.subarray(0, 5)).toString() === "%PDF-") return "application/pdf";
  throw new ApiError(415, "unsupported_file");
}

export function addAttachment(account, recordId, { file, ...form }) {
  const { id, kind, fileName = null, createdAt, updatedAt } = form;
  const contentType = detectContentType(file);
  const storedRow = getRow(account, "attachments", id);
  if (storedRow) {
    if (!storedRow.deleted && !account.files.has(id)) account.files.set(id, file);
    return storedRow;
  }
  assertParentIsLive(account, "attachments", { recordId });
  const siblings = listLiveRows(account, "attachments").filter((row) => row.recordId === recordId);
  if (siblings.length >= MAX_ATTACHMENT_COUNT) throw new ApiError(422, "limit_exceeded");
  account.files.set(id, file);
  const size = { width: Number(form.width), height: Number(form.height), bytes: file.length };
  const row = { id, recordId, kind, contentType, fileName, remoteKey: id, createdAt, updatedAt };
  return storeRow(account, "attachments", { ...row, ...size });
}

export function changeAttachmentKind(account, id, { kind, updatedAt }) {
  const storedRow = getRow(account, "attachments", id);
  if (!storedRow) throw new ApiError(404, "not_found");
  if (storedRow.deleted || updatedAt <= storedRow.updatedAt) return storedRow;
  return storeRow(account, "attachments", { ...storedRow, kind, updatedAt });
}

export function listChanges(account, { epoch, since = "", pageSize }) {
  const [cursorEpoch, cursorRevision] = since.split(":");
  const sinceRevision = cursorEpoch === epoch ? Number(cursorRevision) : 0;
  const entries = COLLECTIONS.flatMap((collection) => [...account.tables[collection].values()])
    .filter(({ revision }) => revision > sinceRevision)
    .sort((first, second) => first.revision - second.revision);
  const hasMore = entries.length > pageSize;
  const lastRevision = hasMore ? entries[pageSize - 1].revision : account.revision;
  const page = { user: account.user, epoch, cursor: `${epoch}:${lastRevision}`, hasMore };
  for (const collection of COLLECTIONS) page[collection] = [];
  for (const { collection, row } of entries.slice(0, pageSize)) page[collection].push(row);
  return page;
}
