import { randomUUID } from "node:crypto";
import { cloneDeep } from "es-toolkit";
import { ApiError, getRow, listLiveRows } from "./inMemoryServerAccount";
import {
  authenticate,
  AUTHENTICATED_ROUTES,
  findAccount,
  PUBLIC_ROUTES,
} from "./inMemoryServerRoutes";
import { createInMemoryTransport } from "./inMemoryServerTransport";

export const TEST_EMAIL = "landlord@example.com";
const UNAUTHORIZED_CLOSE_CODE = 4401;
const JSON_HEADERS = { "content-type": "application/json" };

const ROUTES = Object.entries({ ...PUBLIC_ROUTES, ...AUTHENTICATED_ROUTES }).map(
  ([template, handle]) => ({
    pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`),
    isPublic: template in PUBLIC_ROUTES,
    handle,
  }),
);

export function createErrorResponse(status, code, headers) {
  return { status, headers, body: { code, message: `code=${code}` } };
}

function toResponse(result) {
  if (result === undefined) return { status: 204 };
  if (!result.file) return { status: 200, headers: JSON_HEADERS, body: result };
  return { status: 200, headers: { "content-type": result.contentType }, body: result.file };
}

/** The API in memory. test/contract holds it to the behaviour of the real server. */
export function createInMemoryServer({ providers = [], pageSize = 1000 } = {}) {
  const connections = new Set();
  const requests = [];
  let intercept = null;
  let database = {
    epoch: randomUUID(),
    accounts: new Map(),
    deletedUserIds: new Set(),
    tokens: new Set(),
    signInCodes: new Map(),
    lastSignInCode: 482_900,
    socialGrants: new Map(),
  };

  function signalChange(userId) {
    for (const connection of connections) {
      if (connection.userId === userId) connection.deliver({ type: "pull" });
    }
  }

  function routeRequest(request) {
    const requestLine = `${request.method} ${request.path}`;
    const { pattern, isPublic, handle } = ROUTES.find((route) => route.pattern.test(requestLine));
    const context = {
      ...request,
      ...pattern.exec(requestLine).groups,
      database,
      providers,
      pageSize,
    };
    if (isPublic) return handle(context);
    const account = authenticate(database, request.token);
    const previousRevision = account.revision;
    const result = handle({ ...context, account });
    const hasEndedSession = ["POST /auth/signout", "DELETE /account"].includes(requestLine);
    if (hasEndedSession || account.revision > previousRevision) signalChange(account.user.id);
    return result;
  }

  function handleRequest(request) {
    try {
      return toResponse(routeRequest(request));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, fields } = error;
      return { status, headers: JSON_HEADERS, body: { code, message, fields } };
    }
  }

  function sendRequest(request) {
    requests.push(request);
    return intercept ? intercept(request, () => handleRequest(request)) : handleRequest(request);
  }

  function acceptConnection(connection) {
    try {
      connection.userId = authenticate(database, connection.token).user.id;
      connections.add(connection);
      connection.deliver({ type: "pull" });
    } catch {
      connection.close(UNAUTHORIZED_CLOSE_CODE);
    }
    return () => connections.delete(connection);
  }

  const getAccount = (email = TEST_EMAIL) => findAccount(database, email);
  const closeConnections = () => connections.forEach((connection) => connection.close());

  return {
    /** Returns a device `transport`, which fails while the fake `network` is offline. */
    createTransport: (network) =>
      createInMemoryTransport({ sendRequest, acceptConnection, isOnline: network.isOnline }),

    /** Every request that arrived: `{method, path, params, token, body}`. */
    requests,
    /**
     * `interceptor(request, respond)` returns the response `{status, headers, body}`, or null for
     * a network error, and may be async. `respond()` processes the request. Null removes it.
     */
    setInterceptor(interceptor) {
      intercept = interceptor;
    },

    getSignInCode: (email = TEST_EMAIL) => database.signInCodes.get(email),
    /** Completes the provider's flow that `startUrl` began, and returns the redirect's `{code}`. */
    grantSocialSignIn(startUrl, email = TEST_EMAIL) {
      const code = randomUUID();
      database.socialGrants.set(code, {
        email,
        codeChallenge: startUrl.split("codeChallenge=")[1],
      });
      return { code };
    },

    getUser: (email) => getAccount(email)?.user,
    /** Returns a live row, a tombstone or undefined. */
    getRow: (collection, id, email) => getRow(getAccount(email), collection, id),
    listRows: (collection, email) => listLiveRows(getAccount(email), collection),
    /** Returns the account's Map from attachment id to bytes. */
    getFiles: (email) => getAccount(email).files,

    revokeSessions: () => database.tokens.clear(),
    closeConnections,
    createBackup: () => cloneDeep(database),
    restoreBackup(backup) {
      database = { ...cloneDeep(backup), epoch: randomUUID() };
      closeConnections();
    },
  };
}
