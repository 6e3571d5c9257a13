// Each action receives `{world, phone, state}` and does nothing when it has no row to act on.
import { delay } from "es-toolkit";
import { PARENTS } from "../../src/sync/collections";
import { TEST_EMAIL } from "../support/inMemoryServer";
import { stagePhoto } from "../support/sampleRows";

// Short enough that the first step's request is often still in flight.
const MAX_FOLLOW_UP_DELAY_MS = 1500;

/** Fields that always receive a value used nowhere else. */
export const TEXT_FIELDS = {
  units: ["name", "problemNotes"],
  contractors: ["name", "trade"],
  reminders: ["title"],
  records: ["title", "notes"],
  attachments: [],
};

function pickId({ world, state }, collection) {
  return world.random.pickItem([...state[collection].keys()]) ?? null;
}

export function describeNewRow({ world }, collection, fields) {
  const texts = TEXT_FIELDS[collection].map((field) => [field, world.createUniqueText(field)]);
  const id = world.createUniqueText(collection);
  return { collection, fields: { id, ...Object.fromEntries(texts), ...fields } };
}

async function describeNewPhoto({ world, phone }, recordId) {
  const uri = phone.device.imageProcessor.putImage({
    bytes: Buffer.from(`\xff\xd8${world.createUniqueText("photo")}`, "latin1"),
  });
  const bytes = phone.device.files.readUri(uri);
  const staged = await stagePhoto(phone, { uri });
  world.history.photos.set(staged.id, { bytes, recordIds: [recordId] });
  return { collection: "attachments", fields: { ...staged, recordId } };
}

export function saveRows({ world, state }, ...saves) {
  return world.history.saveRows(state, saves);
}

async function editRandomRow(context, collection, fields) {
  const id = pickId(context, collection);
  if (id) await saveRows(context, { collection, fields: { id, ...fields } });
}

export async function signIn({ world, state }) {
  await state.requestSignInCode(TEST_EMAIL);
  await state.verifySignInCode(TEST_EMAIL, world.server.getSignInCode() ?? "");
}

export async function resolveFailedItem(context, item) {
  if (!item.isOrphan) return context.state.retryItem(item.collection, item.row.id);
  const parentId = pickId(context, PARENTS[item.collection].collection);
  if (parentId) await context.world.history.moveOrphan(context.state, item, parentId);
}

const addUnit = (context) => saveRows(context, describeNewRow(context, "units"));

async function addReminder(context) {
  const fields = { unitId: pickId(context, "units"), nextDue: "2027-03-01" };
  if (fields.unitId) await saveRows(context, describeNewRow(context, "reminders", fields));
}

async function logRepair(context) {
  const { random } = context.world;
  const unitId = pickId(context, "units");
  if (!unitId) return addUnit(context);
  const newContractors = random.nextBoolean(0.3) ? [describeNewRow(context, "contractors")] : [];
  const record = describeNewRow(context, "records", {
    unitId,
    date: "2027-01-15",
    contractorId: newContractors[0]?.fields.id ?? pickId(context, "contractors"),
    reminderId: random.nextBoolean(0.3) ? pickId(context, "reminders") : null,
  });
  const photos = random.nextBoolean() ? [await describeNewPhoto(context, record.fields.id)] : [];
  await saveRows(context, ...newContractors, record, ...photos);
}

async function addPhoto(context) {
  const recordId = pickId(context, "records");
  if (recordId) await saveRows(context, await describeNewPhoto(context, recordId));
}

function editText(context) {
  const { random } = context.world;
  const collection = random.pickItem(["units", "contractors", "reminders", "records", "records"]);
  const field = random.pickItem(TEXT_FIELDS[collection]);
  return editRandomRow(context, collection, { [field]: context.world.createUniqueText(field) });
}

async function moveToUnit(context) {
  const unitId = pickId(context, "units");
  const collection = context.world.random.pickItem(["records", "records", "reminders"]);
  if (unitId) await editRandomRow(context, collection, { unitId });
}

/** Edits a record, moves it to another unit and deletes its previous unit, in quick succession. */
async function moveAndDeleteUnit(context) {
  const { world, phone, state } = context;
  const record = state.records.get(pickId(context, "records"));
  const unitId = pickId(context, "units");
  if (!record || record.unitId === unitId) return;
  const editRecord = (fields) =>
    saveRows(context, { collection: "records", fields: { id: record.id, ...fields } });
  await editRecord({ notes: world.createUniqueText("notes") });
  await delay(world.random.nextInteger(MAX_FOLLOW_UP_DELAY_MS));
  await editRecord({ unitId });
  if (!phone.store.getState().units.has(record.unitId)) return;
  await world.history.deleteRow(phone.store, "units", record.unitId);
}

const changeContractor = (context) =>
  editRandomRow(context, "records", { contractorId: pickId(context, "contractors") });

const changePhotoKind = (context) =>
  editRandomRow(context, "attachments", {
    kind: context.world.random.pickItem(["photo", "receipt"]),
  });

async function viewPhoto(context) {
  const attachment = context.state.attachments.get(pickId(context, "attachments"));
  if (attachment) await context.state.loadAttachmentUri(attachment, "full");
}

async function deleteRow(context) {
  const collection = context.world.random.pickItem(Object.keys(TEXT_FIELDS));
  const id = pickId(context, collection);
  if (id) await context.world.history.deleteRow(context.phone.store, collection, id);
}

async function handleFailedItem(context) {
  const { random, history } = context.world;
  const item = random.pickItem(context.state.failedItems);
  if (!item) return;
  if (random.nextBoolean(0.3)) await history.discardItem(context.state, item);
  else await resolveFailedItem(context, item);
}

const changeNetwork = ({ world, phone }) =>
  phone.device.network.setOnline(world.random.nextBoolean(0.6));
const enterForeground = ({ phone }) => phone.device.appState.setForeground(true);
const terminateApp = ({ phone }) => phone.relaunch();
const revokeSessions = ({ world }) => world.server.revokeSessions();
const backUpServer = ({ world }) => world.backups.push(world.server.createBackup());

function fillStorage({ world, phone }) {
  phone.setStorageFull(true);
  setTimeout(() => phone.setStorageFull(false), world.random.nextInteger(20_000));
}

/** The first backup predates the account, and the media backup can be older than the database's. */
function restoreServer({ world: { server, random, backups } }) {
  server.restoreBackup(random.pickItem(backups));
  if (!server.getUser()) return;
  const files = server.getFiles();
  [...files.keys()].filter(() => random.nextBoolean(0.3)).forEach((id) => files.delete(id));
}

/** Each action appears as many times as its weight. */
export const WEIGHTED_ACTIONS = [
  [addUnit, 6],
  [addReminder, 4],
  [logRepair, 14],
  [addPhoto, 6],
  [editText, 24],
  [moveToUnit, 8],
  [moveAndDeleteUnit, 2],
  [changeContractor, 3],
  [changePhotoKind, 4],
  [viewPhoto, 2],
  [deleteRow, 9],
  [handleFailedItem, 3],
  [changeNetwork, 10],
  [enterForeground, 3],
  [terminateApp, 2],
  [fillStorage, 2],
  [backUpServer, 3],
  [restoreServer, 2],
  [revokeSessions, 1],
].flatMap(([action, weight]) => Array(weight).fill(action));
