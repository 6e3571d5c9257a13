import { AxiosError } from "axios";

const FORM_FIELDS = [
  "id",
  "kind",
  "width",
  "height",
  "bytes",
  "fileName",
  "createdAt",
  "updatedAt",
];
const ABNORMAL_CLOSE_CODE = 1006;

async function readBody(data) {
  if (typeof data === "string") return JSON.parse(data);
  if (!data) return undefined;
  const fields = Object.fromEntries(FORM_FIELDS.map((name) => [name, data.getAll(name)[0]]));
  return { ...fields, file: new Uint8Array(await data.getAll("file")[0].arrayBuffer()) };
}

function encodeBody(body) {
  if (ArrayBuffer.isView(body)) return body.slice().buffer;
  return typeof body === "object" ? JSON.stringify(body) : body;
}

function createHttpAdapter(sendRequest, isOnline) {
  return async (config) => {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params ?? {},
      token: config.headers.Authorization?.replace("Bearer ", ""),
      body: await readBody(config.data),
    };
    const result = (await isOnline()) ? await sendRequest(request) : null;
    if (!result) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    const { status, headers = {}, body = "" } = result;
    const response = { status, headers, data: encodeBody(body), config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

function createWebSocket(acceptConnection, isOnline) {
  let isClosed = false;
  let disconnect = null;
  const socket = {
    send(text) {
      disconnect = acceptConnection({
        token: JSON.parse(text).token,
        deliver,
        close: socket.close,
      });
    },
    async close(code) {
      if (isClosed) return;
      isClosed = true;
      await disconnect?.();
      socket.onclose?.({ code });
    },
  };

  async function emitIfConnected(emitEvent) {
    if (!(await isOnline())) socket.close(ABNORMAL_CLOSE_CODE);
    else if (!isClosed) emitEvent();
  }

  function deliver(message) {
    emitIfConnected(() => socket.onmessage?.({ data: JSON.stringify(message) }));
  }

  emitIfConnected(() => socket.onopen?.());
  return socket;
}

/** Returns a device `transport`. A null result of `sendRequest` is a network error. */
export function createInMemoryTransport({ sendRequest, acceptConnection, isOnline }) {
  return {
    serverUrl: "https://mendbook.test",
    httpAdapter: createHttpAdapter(sendRequest, isOnline),
    openWebSocket: () => createWebSocket(acceptConnection, isOnline),
  };
}
