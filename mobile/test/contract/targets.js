// Each function resolves to `{transport, getSignInCode, stop}`.
import { getAdapter } from "axios";
import { WebSocket } from "ws";
import { startApiServer } from "../../e2e/support/startApiServer";
import { createFakeNetwork } from "../support/fakes/connectivity";
import { createInMemoryServer } from "../support/inMemoryServer";

export async function startInMemoryTarget() {
  const { createTransport, getSignInCode, closeConnections } = createInMemoryServer();
  return { transport: createTransport(createFakeNetwork()), getSignInCode, stop: closeConnections };
}

export async function startFastApiTarget() {
  const { url, stop } = await startApiServer({ previewUrl: "http://127.0.0.1" });
  return {
    transport: {
      serverUrl: url,
      httpAdapter: (config) => getAdapter("http")({ ...config, proxy: false }),
      // Unlike a phone's WebSocket, this one throws an error that has no listener.
      openWebSocket: (socketUrl) => new WebSocket(socketUrl).on("error", () => {}),
    },
    async getSignInCode(email) {
      const response = await fetch(`${url}/dev/sign-in-code?email=${encodeURIComponent(email)}`);
      return (await response.json()).code;
    },
    stop,
  };
}
