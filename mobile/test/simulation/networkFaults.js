import { delay } from "es-toolkit";
import { createErrorResponse } from "../support/inMemoryServer";

const FAULT_PROBABILITY = 0.15;
const MAX_LATENCY_MS = 400;
const MAX_LATE_DELAY_MS = 25_000;
const HTML_PAGE = { headers: { "content-type": "text/html" }, body: "<html>Guest Wi-Fi</html>" };

const FAULTS = {
  loseRequest: () => null,
  loseResponse(respond) {
    respond();
    return null;
  },
  deliverRequestAfterTimeout(respond, random) {
    setTimeout(respond, random.nextInteger(MAX_LATE_DELAY_MS));
    return null;
  },
  async delayResponse(respond, random) {
    const response = respond();
    await delay(random.nextInteger(MAX_LATE_DELAY_MS));
    return response;
  },
  limitRate: () => createErrorResponse(429, "rate_limited", { "retry-after": "5" }),
  failBeforeCommit: () => createErrorResponse(503, "unavailable"),
  failAfterCommit(respond) {
    respond();
    return { status: 502, ...HTML_PAGE };
  },
  showCaptivePortal: (respond, random) => ({
    status: random.pickItem([200, 200, 401, 403, 404]),
    ...HTML_PAGE,
  }),
};

/** Returns a function that calls `respond` with latency, and faults while `world.hasFaults`. */
export function createFaultyNetwork(world) {
  const { random } = world;
  return async (respond) => {
    await delay(random.nextInteger(MAX_LATENCY_MS));
    const isFaulty = world.hasFaults && random.nextBoolean(FAULT_PROBABILITY);
    const response = isFaulty ? random.pickItem(Object.values(FAULTS))(respond, random) : respond();
    await delay(random.nextInteger(MAX_LATENCY_MS));
    return response;
  };
}
