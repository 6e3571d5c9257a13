import { AxiosError, getAdapter } from "axios";
import { serverUrl } from "../serviceUrls";
import { systemStore } from "./systemStore";

export const network = {
  isOnline: async () => systemStore.getState().isOnline,
  onChange: (callback) =>
    systemStore.subscribe(
      (state) => state.isOnline,
      (isOnline) => callback(isOnline),
    ),
};

function assertOnline(config) {
  if (!systemStore.getState().isOnline) {
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  }
}

export const transport = {
  serverUrl,

  async httpAdapter(config) {
    assertOnline(config);
    // A response that arrives after the network is switched off is lost.
    return getAdapter("xhr")(config).finally(() => assertOnline(config));
  },

  openWebSocket(url) {
    const socket = new WebSocket(url);
    const unsubscribe = network.onChange(() => socket.close());
    socket.addEventListener("close", unsubscribe);
    if (!systemStore.getState().isOnline) socket.close();
    return socket;
  },
};
