import { trimEnd } from "es-toolkit";

export function createTransport(serverUrl) {
  if (!/^https?:\/\/\S+$/.test(serverUrl)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL=${serverUrl} is not an http(s) URL. ` +
        "Start the app with `npm run dev`, or set the variable before building.",
    );
  }
  return {
    serverUrl: trimEnd(serverUrl, "/"),
    // Expo's `fetch` rejects the `{uri}` multipart parts that stream a file from disk.
    httpAdapter: "xhr",
    openWebSocket: (url) => new WebSocket(url),
  };
}
