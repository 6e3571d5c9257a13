import { noop, range } from "es-toolkit";
import { createInMemoryServer } from "../support/inMemoryServer";
import { describeNewRow, resolveFailedItem, saveRows, signIn, WEIGHTED_ACTIONS } from "./actions";
import { createHistory } from "./history";
import { listViolations } from "./invariants";
import { createFaultyNetwork } from "./networkFaults";
import { createRandom } from "./random";
import { createSimulatedPhone } from "./simulatedPhone";
import { installVirtualTime } from "./virtualTime";

const PHONE_COUNT = 3;
const STEP_COUNT = 120;
const PAGE_SIZE = 7;
const MAX_STEP_DURATIONS_MS = [50, 500, 500, 3000, 10_000];
const RECOVERY_ROUND_COUNT = 4;
const RECOVERY_ROUND_DURATION_MS = 6 * 60_000;

function createWorld(seed, time) {
  const server = createInMemoryServer({ pageSize: PAGE_SIZE });
  let textCount = 0;
  const world = {
    server,
    time,
    random: createRandom(seed),
    history: createHistory(server),
    backups: [server.createBackup()],
    hasFaults: true,
    createUniqueText: (prefix) => `${prefix}-${(textCount += 1)}`,
  };
  const sendOverNetwork = createFaultyNetwork(world);
  server.setInterceptor((request, respond) =>
    sendOverNetwork(() =>
      request.method === "DELETE" ? world.history.observeDeletion(request, respond) : respond(),
    ),
  );
  world.phones = range(PHONE_COUNT).map(() => createSimulatedPhone(world));
  return world;
}

/** Not awaited, so actions overlap with syncing. A rejection means "not saved" to the landlord. */
function startAction(world, phone, action) {
  Promise.resolve(action({ world, phone, state: phone.store.getState() })).catch(noop);
}

async function runFaultPhase(world) {
  const { random } = world;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const phone = random.pickItem(world.phones);
    const isSignedIn = phone.store.getState().status === "signedIn";
    if (!isSignedIn) phone.device.network.setOnline(true);
    startAction(world, phone, isSignedIn ? random.pickItem(WEIGHTED_ACTIONS) : signIn);
    await world.time.advanceBy(random.nextInteger(random.pickItem(MAX_STEP_DURATIONS_MS)));
  }
}

/** No fault justifies a refusal, so only orphans and exhausted uploads are resolved. */
async function resolveFailedItems(context) {
  const items = context.state.failedItems.filter(
    ({ isOrphan, row }) => isOrphan || row.uploadAttemptCount > 5,
  );
  if (items.length === 0) return;
  const unit = describeNewRow(context, "units");
  const record = describeNewRow(context, "records", { unitId: unit.fields.id, date: "2027-01-15" });
  await saveRows(context, unit, record);
  for (const item of items) {
    await resolveFailedItem({ ...context, state: context.phone.store.getState() }, item);
  }
}

/** Nothing here calls `syncNow`: the engine's own triggers must finish the work. */
async function runRecoveryPhase(world) {
  world.hasFaults = false;
  world.phones.forEach(({ device }) => device.network.setOnline(true));
  await world.time.advanceBy(RECOVERY_ROUND_DURATION_MS);
  for (let roundIndex = 0; roundIndex < RECOVERY_ROUND_COUNT; roundIndex += 1) {
    for (const phone of world.phones) {
      const isSignedIn = phone.store.getState().status === "signedIn";
      startAction(world, phone, isSignedIn ? resolveFailedItems : signIn);
      await world.time.advanceBy(RECOVERY_ROUND_DURATION_MS / PHONE_COUNT);
    }
  }
}

/** Runs the real store on three phones under faults, and returns the violated invariants. */
export async function runSimulation(seed) {
  const time = installVirtualTime();
  try {
    const world = createWorld(seed, time);
    await runFaultPhase(world);
    await runRecoveryPhase(world);
    return listViolations(world);
  } finally {
    time.uninstall();
  }
}
