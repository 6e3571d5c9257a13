import { delay, mapValues, noop, pick } from "es-toolkit";
import { createAppStore } from "../../src/store/createAppStore";
import { createFakeDevice } from "../support/createFakeDevice";

const MAX_WRITE_LATENCY_MS = 40;
const TERMINATION_PROBABILITY = 0.015;
const CLOCK_SKEWS_MS = [0, 0, -30_000, 30_000, -86_400_000, 86_400_000];

/** A terminated process never continues, so its calls neither take effect nor settle. */
function bindToProcess(appProcess, call) {
  return (...parameters) => (appProcess.isTerminated ? new Promise(noop) : call(...parameters));
}

/** The real store on a fake device whose storage is slow, can be full and is not atomic. */
export function createSimulatedPhone(world) {
  const { random, server, time } = world;
  const clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
  const device = createFakeDevice({
    clock: { now: () => time.getNow() + clockSkewMs },
    ids: { createId: () => world.createUniqueText("id") },
  });
  const transport = server.createTransport(device.network);
  const phone = { device, store: null, relaunch, setStorageFull };
  let isStorageFull = false;
  let appProcess = {};

  function setStorageFull(isFull) {
    isStorageFull = isFull;
    device.files.setWritesFailing(isFull);
  }

  async function writePairs(pairs) {
    const isTerminating = world.hasFaults && random.nextBoolean(TERMINATION_PROBABILITY);
    if (!isTerminating && !isStorageFull) return device.cacheStorage.multiSet(pairs);

    // A failed batch lacks at least one pair; a terminated one may be complete.
    const candidatePairs = isTerminating ? pairs : pairs.slice(1);
    await device.cacheStorage.multiSet(candidatePairs.filter(() => random.nextBoolean()));
    if (!isTerminating) throw new Error("database or disk is full");
    relaunch();
    return new Promise(noop);
  }

  function createProcessDevice(owner) {
    const bindCalls = (capability, names) => ({
      ...capability,
      ...mapValues(pick(capability, names), (call) => bindToProcess(owner, call)),
    });
    return {
      ...device,
      transport: bindCalls(transport, ["httpAdapter"]),
      files: bindCalls(device.files, ["moveIn", "write", "remove"]),
      secureStorage: bindCalls(device.secureStorage, ["writeSessionToken", "deleteSessionToken"]),
      cacheStorage: {
        ...bindCalls(device.cacheStorage, ["multiRemove"]),
        async multiSet(pairs) {
          await delay(random.nextInteger(MAX_WRITE_LATENCY_MS));
          return bindToProcess(owner, writePairs)(pairs);
        },
      },
    };
  }

  function relaunch() {
    appProcess.isTerminated = true;
    phone.store?.getState().stop();
    appProcess = { isTerminated: false };
    phone.store = createAppStore(createProcessDevice(appProcess));
    phone.store.getState().start();
  }

  relaunch();
  return phone;
}
