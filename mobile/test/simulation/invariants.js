// Each check returns a description of every violation that it finds in the final state.
import { groupBy, isEqual, maxBy, pick } from "es-toolkit";
import { COLLECTIONS } from "../../src/sync/collections";
import { TEXT_FIELDS } from "./actions";

const listServerRows = (server) => COLLECTIONS.flatMap((collection) => server.listRows(collection));

function checkConvergence({ server, phones }) {
  return phones.flatMap(({ store }, phoneIndex) => {
    const state = store.getState();
    const differingCollections = COLLECTIONS.filter((collection) => {
      const serverRows = server.listRows(collection);
      const isOnPhone = (row) =>
        isEqual(pick(state[collection].get(row.id) ?? {}, Object.keys(row)), row);
      return serverRows.length !== state[collection].size || !serverRows.every(isOnPhone);
    });
    if (differingCollections.length === 0 && state.unsentCount === 0) return [];
    return `no convergence: phoneIndex=${phoneIndex}, unsentCount=${state.unsentCount}, collections=${differingCollections}`;
  });
}

/** Whether `value` can be the outcome of `edits`, which all belong to one field of one row. */
function isValidOutcome(value, edits, { deletableIds }) {
  const savedEdits = edits.filter(({ savedAt }) => savedAt !== null);
  if (savedEdits.length === 0) return true;

  // Whatever the clocks say, a value that the landlord saw and replaced never wins.
  const [{ collection, field }] = edits;
  const wasReplaced = savedEdits.some(({ replacedValue }) => replacedValue === value);
  if (wasReplaced && TEXT_FIELDS[collection].includes(field)) return false;

  // An unconfirmed edit may have reached storage. A link to a deleted row becomes null.
  const newestTime = maxBy(savedEdits, ({ savedAt }) => Date.parse(savedAt)).savedAt;
  return edits
    .filter(({ savedAt }) => savedAt === null || savedAt === newestTime)
    .some((edit) => edit.value === value || (value === null && deletableIds.has(edit.value)));
}

function checkNoEditIsLost({ server, history }) {
  const editsByField = groupBy(history.edits, ({ id, field }) => `${id}.${field}`);
  return Object.values(editsByField).flatMap((edits) => {
    const [{ collection, id, field }] = edits;
    const row = server.getRow(collection, id);
    if (!row || row.deleted) {
      const wasSaved = edits.some(({ savedAt }) => savedAt !== null);
      return wasSaved && !history.deletableIds.has(id) ? `lost row: id=${id}` : [];
    }
    if (history.discardedIds.has(id) || isValidOutcome(row[field], edits, history)) return [];
    return `lost edit: id=${id}, field=${field}, value=${row[field]}`;
  });
}

function checkNoPhotoIsLost({ server, history }) {
  return server
    .listRows("attachments")
    .filter(({ id }) => !isEqual(server.getFiles().get(id), history.photos.get(id)?.bytes))
    .map(({ id }) => `lost photo: id=${id}`);
}

function checkNoDuplicate({ server, history }) {
  const savedIds = new Set(history.edits.map(({ id }) => id));
  return listServerRows(server)
    .filter(({ id }) => !savedIds.has(id))
    .map(({ id }) => `duplicate: id=${id}`);
}

function checkNoDeletedRowReturns({ server, history }) {
  return listServerRows(server)
    .filter(({ id }) => history.confirmedDeletionIds.has(id))
    .map(({ id }) => `deleted row returned: id=${id}`);
}

export function listViolations(world) {
  const checks = [
    checkConvergence,
    checkNoEditIsLost,
    checkNoPhotoIsLost,
    checkNoDuplicate,
    checkNoDeletedRowReturns,
  ];
  return [...new Set(checks.flatMap((check) => check(world)))];
}
