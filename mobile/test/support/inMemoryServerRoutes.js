// A handler returns the response body: an object, `{contentType, file}`, or nothing for 204.
import { createHash, randomUUID } from "node:crypto";
import { ROW_COLLECTIONS } from "../../src/sync/collections";
import {
  addAttachment,
  ApiError,
  changeAttachmentKind,
  createAccount,
  deleteRow,
  getRow,
  listChanges,
  putRow,
} from "./inMemoryServerAccount";

const MAX_BATCH_SIZE = 500;

const normalizeEmail = (email) => email.trim().toLowerCase();

export function findAccount(database, email) {
  return [...database.accounts.values()].find(({ user }) => user.email === normalizeEmail(email));
}

export function authenticate(database, token) {
  const userId = token?.split(".")[0];
  if (database.deletedUserIds.has(userId)) throw new ApiError(401, "account_deleted");
  if (!database.tokens.has(token)) throw new ApiError(401, "unauthorized");
  return database.accounts.get(userId);
}

function createSession(database, email, currency = "USD") {
  if (!findAccount(database, email)) {
    const createdAt = new Date().toISOString();
    const user = {
      id: randomUUID(),
      email: normalizeEmail(email),
      currency,
      overdueEmailsEnabled: true,
      createdAt,
    };
    database.accounts.set(user.id, createAccount(user));
  }
  const { user } = findAccount(database, email);
  const token = `${user.id}.${randomUUID()}`;
  database.tokens.add(token);
  return { token, user };
}

function putRows({ account, body }) {
  if (Object.values(body).flat().length > MAX_BATCH_SIZE) throw new ApiError(422, "limit_exceeded");
  const response = { errors: [] };
  for (const collection of ROW_COLLECTIONS) {
    response[collection] = [];
    for (const row of body[collection] ?? []) {
      try {
        response[collection].push(putRow(account, collection, row));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        response.errors.push({ id: row.id, code: error.code, message: error.message });
      }
    }
  }
  return response;
}

export const PUBLIC_ROUTES = {
  "GET /health": () => ({ status: "ok" }),
  "GET /auth/providers": ({ providers }) => ({ providers }),
  "POST /auth/email/start"({ database, body }) {
    if (!body.email.includes("@"))
      throw new ApiError(422, "validation_failed", { email: "Invalid" });
    database.lastSignInCode += 1;
    database.signInCodes.set(normalizeEmail(body.email), String(database.lastSignInCode));
  },
  "POST /auth/email/verify"({ database, body }) {
    const email = normalizeEmail(body.email);
    if (database.signInCodes.get(email) !== body.code) throw new ApiError(400, "invalid_code");
    database.signInCodes.delete(email);
    return createSession(database, email, body.currency);
  },
  "POST /auth/social"({ database, body }) {
    const grant = database.socialGrants.get(body.code);
    const codeChallenge = createHash("sha256").update(body.codeVerifier).digest("base64url");
    database.socialGrants.delete(body.code);
    if (grant?.codeChallenge !== codeChallenge) throw new ApiError(400, "invalid_code");
    return createSession(database, grant.email, body.currency);
  },
};

export const AUTHENTICATED_ROUTES = {
  "POST /auth/signout"({ database, token }) {
    database.tokens.delete(token);
  },
  "PUT /account"({ account, body }) {
    account.user = { ...account.user, ...body };
    account.revision += 1;
    return account.user;
  },
  "DELETE /account"({ database, account }) {
    database.accounts.delete(account.user.id);
    database.deletedUserIds.add(account.user.id);
  },
  "GET /sync": ({ database, account, params, pageSize }) =>
    listChanges(account, { epoch: database.epoch, since: params.since ?? "", pageSize }),
  "POST /sync": putRows,
  "POST /records/{id}/attachments": ({ account, id, body }) => addAttachment(account, id, body),
  "PUT /attachments/{id}": ({ account, id, body }) => changeAttachmentKind(account, id, body),
  "GET /attachments/{id}"({ account, id }) {
    if (!account.files.has(id)) throw new ApiError(404, "not_found");
    const { contentType } = getRow(account, "attachments", id);
    return { contentType, file: account.files.get(id) };
  },
  "PUT /{collection}/{id}": ({ account, collection, id, body }) =>
    putRow(account, collection, { ...body, id }),
  "DELETE /{collection}/{id}"({ database, account, collection, id, params }) {
    if (params.epoch && params.epoch !== database.epoch) throw new ApiError(409, "epoch_changed");
    deleteRow(account, collection, id);
  },
};
