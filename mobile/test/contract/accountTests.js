import { deleteRemoteAccount, putAccount } from "../../src/services/accountService";
import { getProviders, revokeToken, verifyEmailCode } from "../../src/services/authService";
import { isServerReachable } from "../../src/services/healthService";
import { getChanges, getUpdatesUrl } from "../../src/services/syncService";

export function defineAccountTests(context) {
  const pullChanges = () => getChanges(context.httpClient, null);

  /** Resolves to the first message or close event. */
  async function connectWebSocket(token) {
    const socket = context.transport.openWebSocket(getUpdatesUrl(context.httpClient));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    const event = await new Promise((resolve) =>
      Object.assign(socket, { onmessage: resolve, onclose: resolve }),
    );
    socket.close();
    return event;
  }

  test("answers the health check", async () => {
    expect(await isServerReachable(context.httpClient)).toBe(true);
  });

  test("lists the sign-in providers", async () => {
    expect(await getProviders(context.httpClient)).toEqual(expect.any(Array));
  });

  test("starts an account empty, with the currency sent at sign-in", async () => {
    expect(await pullChanges()).toMatchObject({
      user: { email: context.email, currency: "CAD", overdueEmailsEnabled: true },
      units: [],
      hasMore: false,
    });
  });

  test("refuses a sign-in code that was already used", async () => {
    const body = { email: context.email, code: context.signInCode };

    await expect(verifyEmailCode(context.httpClient, body)).rejects.toMatchObject({
      status: 400,
      code: "invalid_code",
    });
  });

  test("changes only the settings that are sent", async () => {
    const user = await putAccount(context.httpClient, { overdueEmailsEnabled: false });

    expect(user).toMatchObject({ currency: "CAD", overdueEmailsEnabled: false });
  });

  test("refuses a token after sign-out", async () => {
    await revokeToken(context.httpClient, context.token);

    await expect(pullChanges()).rejects.toMatchObject({ status: 401, code: "unauthorized" });
  });

  test("reports a deleted account", async () => {
    await deleteRemoteAccount(context.httpClient);

    await expect(pullChanges()).rejects.toMatchObject({ status: 401, code: "account_deleted" });
  });

  test("signals a pull when a WebSocket authenticates", async () => {
    expect(JSON.parse((await connectWebSocket(context.token)).data)).toEqual({ type: "pull" });
  });

  test("closes a WebSocket that sends an invalid token", async () => {
    expect((await connectWebSocket("invalid")).code).toBe(4401);
  });
}
