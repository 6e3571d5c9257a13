import { getUpdatesUrl } from "../services/syncService";
import { getBackoffDelay } from "./scheduling";

const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket open and calls `requestSync` on each signal. The server also signals on
 * connection, which covers whatever changed while disconnected. Returns a disconnect function.
 */
export function connectLiveUpdates({ device, httpClient, getSessionToken }, requestSync) {
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;
  let isDisconnected = false;

  function scheduleReconnect() {
    if (isDisconnected) return;
    failureCount += 1;
    reconnectTimer = setTimeout(connect, getBackoffDelay(failureCount));
  }

  async function openSocket() {
    const token = await getSessionToken();
    if (isDisconnected) return;
    socket = device.transport.openWebSocket(getUpdatesUrl(httpClient));
    socket.onopen = () => {
      // Android ignores `close` on a socket that is still connecting.
      if (isDisconnected) socket.close();
      else socket.send(JSON.stringify({ token }));
    };
    socket.onmessage = () => {
      failureCount = 0;
      requestSync();
    };
    socket.onclose = ({ code }) => {
      // Only an HTTP response says whether the session expired or the account was deleted.
      if (code === UNAUTHORIZED_CLOSE_CODE) requestSync();
      scheduleReconnect();
    };
  }

  function connect() {
    openSocket().catch(scheduleReconnect);
  }

  connect();
  return () => {
    isDisconnected = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
