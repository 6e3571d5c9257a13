import { downloadAttachment } from "../../src/services/attachmentService";
import { createHttpClient } from "../../src/services/httpClient";
import { deleteRemoteRow, putRow } from "../../src/services/rowService";
import { getUpdatesUrl } from "../../src/services/syncService";
import { createFakeNetwork } from "../support/fakes/connectivity";
import { createErrorResponse, createInMemoryServer } from "../support/inMemoryServer";

const HTML_PAGE = { headers: { "content-type": "text/html" }, body: "<html></html>" };
const PHOTO = { id: "1", contentType: "image/jpeg", bytes: 10 };

function createClientThatReceives(response, session) {
  const server = createInMemoryServer();
  server.setInterceptor(() => response);
  return createHttpClient(server.createTransport(createFakeNetwork()), session);
}

test("sends the session's token as a bearer header", async () => {
  const httpClient = createClientThatReceives(
    { status: 204 },
    { getSessionToken: async () => "abc" },
  );

  expect((await httpClient.get("/sync")).config.headers.Authorization).toBe("Bearer abc");
});

test("gives a request a timeout", async () => {
  const { config } = await createClientThatReceives({ status: 204 }).get("/sync");

  expect(config.timeout).toBe(30_000);
});

test.each([
  [408, "timeout", false],
  [429, "rate_limited", false],
  [507, "storage_full", false],
  [401, "unauthorized", false],
  [413, "too_large", true],
  [422, "validation_failed", true],
])("classifies %i %s as isPermanent=%s", async (status, code, isPermanent) => {
  const httpClient = createClientThatReceives(createErrorResponse(status, code));

  await expect(httpClient.get("/sync")).rejects.toMatchObject({ code, isPermanent });
});

test.each([401, 403, 413, 502])("treats a proxy's %i page as no response", async (status) => {
  const httpClient = createClientThatReceives({ status, ...HTML_PAGE });

  await expect(httpClient.get("/sync")).rejects.toMatchObject({
    code: "unreachable",
    isPermanent: false,
    endsSession: false,
  });
});

test.each([
  ["PUT", (httpClient) => putRow(httpClient, "units", { id: "1" })],
  ["DELETE", (httpClient) => deleteRemoteRow(httpClient, "units", "1")],
  ["download", (httpClient) => downloadAttachment(httpClient, PHOTO, "full")],
])("rejects a captive portal's 200 response to a %s", async (_, sendRequest) => {
  const httpClient = createClientThatReceives({ status: 200, ...HTML_PAGE });

  await expect(sendRequest(httpClient)).rejects.toMatchObject({ code: "unreachable" });
});

test("reads Retry-After", async () => {
  const response = createErrorResponse(429, "rate_limited", { "retry-after": "90" });

  await expect(createClientThatReceives(response).get("/sync")).rejects.toMatchObject({
    retryAfterSeconds: 90,
  });
});

test.each([
  ["https://mendbook.test/api/", "wss://mendbook.test/api/updates"],
  ["http://localhost:8000", "ws://localhost:8000/updates"],
])("derives the WebSocket URL from %s", (serverUrl, expectedUrl) => {
  expect(getUpdatesUrl(createHttpClient({ serverUrl }))).toBe(expectedUrl);
});
