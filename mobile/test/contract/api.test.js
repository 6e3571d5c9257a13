// One suite for both servers, so that tests against the in-memory one hold for the real one.
import { randomUUID } from "node:crypto";
import { startEmailSignIn, verifyEmailCode } from "../../src/services/authService";
import { createHttpClient } from "../../src/services/httpClient";
import { defineAccountTests } from "./accountTests";
import { defineAttachmentTests } from "./attachmentTests";
import { listSchemaViolations } from "./openApiValidator";
import { defineRowTests } from "./rowTests";
import { defineStoreTests } from "./storeTests";
import { startFastApiTarget, startInMemoryTarget } from "./targets";

const START_TIMEOUT_MS = 150_000;

describe.each([
  ["the in-memory server", startInMemoryTarget],
  ["FastAPI", startFastApiTarget],
])("%s", (_, startTarget) => {
  /** `{transport, getSignInCode, email, signInCode, token, httpClient}`; an account per test. */
  const context = {};
  const responses = [];
  let target;

  async function sendAndRecord(config) {
    try {
      const response = await target.transport.httpAdapter(config);
      if (response.data) responses.push({ ...response });
      return response;
    } catch (error) {
      if (error.response?.data) responses.push({ ...error.response });
      throw error;
    }
  }

  beforeAll(async () => {
    target = await startTarget();
    context.transport = { ...target.transport, httpAdapter: sendAndRecord };
    context.getSignInCode = target.getSignInCode;
  }, START_TIMEOUT_MS);

  beforeEach(async () => {
    const email = `${randomUUID()}@example.com`;
    const anonymousClient = createHttpClient(context.transport);
    await startEmailSignIn(anonymousClient, email);
    const body = { email, code: await target.getSignInCode(email), currency: "CAD" };
    const { token } = await verifyEmailCode(anonymousClient, body);
    const session = { getSessionToken: async () => token, onUnauthorized() {} };
    Object.assign(context, {
      email,
      signInCode: body.code,
      token,
      httpClient: createHttpClient(context.transport, session),
    });
  });

  afterEach(() => {
    expect(responses.splice(0).flatMap(listSchemaViolations)).toEqual([]);
  });

  afterAll(() => target?.stop());

  describe("account", () => defineAccountTests(context));
  describe("rows", () => defineRowTests(context));
  describe("attachments", () => defineAttachmentTests(context));
  describe("store", () => defineStoreTests(context));
});
