// oidc-provider on loopback, with one client like Google's and one like Apple's. Prints its URL.
// A test signs in by posting {claims, idTokenOverrides} or {error} to the interaction URL.
import { Buffer } from "node:buffer";
import { generateKeyPairSync, sign, verify } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { interactionPolicy, Provider } from "oidc-provider";

const server = createServer();
await once(server.listen(0, "127.0.0.1"), "listening");
const issuer = `http://127.0.0.1:${server.address().port}`;

const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
const accounts = new Map();

const decodeSegment = (segment) => JSON.parse(Buffer.from(segment, "base64url"));
const encodeSegment = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");

// Google supports prompt=select_account, which the default policy lacks.
const policy = interactionPolicy.base();
policy.add(new interactionPolicy.Prompt({ name: "select_account", requestable: true }));

const provider = new Provider(issuer, {
  clients: ["google", "apple"].map((name) => ({
    client_id: `${name}-client`,
    client_secret: `${name} secret`,
    redirect_uris: [`${process.env.SERVER_URL}/auth/social/${name}/callback`],
    grant_types: ["authorization_code", "refresh_token"],
    token_endpoint_auth_method: "client_secret_post",
  })),
  jwks: { keys: [privateKey.export({ format: "jwk" })] },
  claims: { email: ["email", "email_verified", "hd"] },
  conformIdTokenClaims: false,
  features: { devInteractions: { enabled: false }, revocation: { enabled: true } },
  interactions: { policy },
  pkce: { required: (_context, client) => client.clientId === "google-client" },
  issueRefreshToken: () => true,
  findAccount: (_context, accountId) => ({
    accountId,
    claims: () => accounts.get(accountId).claims,
  }),
});

function isAppleClientSecret(secret) {
  const [header, payload, signature] = secret.split(".");
  const { alg, kid } = decodeSegment(header);
  const { iss, sub, aud, iat, exp } = decodeSegment(payload);
  const key = { key: process.env.APPLE_PUBLIC_KEY, dsaEncoding: "ieee-p1363" };
  return (
    verify(
      "sha256",
      Buffer.from(`${header}.${payload}`),
      key,
      Buffer.from(signature, "base64url"),
    ) &&
    [alg, kid, iss, sub, aud].join() === `ES256,KEY0000001,TEAM000001,apple-client,${issuer}` &&
    iat < exp &&
    exp > Date.now() / 1000
  );
}

provider.Client.prototype.compareClientSecret = function (secret) {
  return this.clientId === "apple-client"
    ? isAppleClientSecret(secret)
    : secret === this.clientSecret;
};

async function finishInteraction({ req, res }) {
  const { error, ...account } = await json(req);
  if (error) return provider.interactionResult(req, res, { error });

  const { params } = await provider.interactionDetails(req, res);
  const accountId = account.claims.sub;
  accounts.set(accountId, account);
  const grant = new provider.Grant({ accountId, clientId: params.client_id });
  grant.addOIDCScope(params.scope);
  const consent = { grantId: await grant.save() };
  return provider.interactionResult(req, res, {
    select_account: {},
    login: { accountId },
    consent,
  });
}

/** Signs the token again with the account's overrides. `signature` replaces the signature. */
function overrideIdToken(idToken) {
  const [header, payload] = idToken.split(".");
  const claims = decodeSegment(payload);
  const { idTokenOverrides } = accounts.get(claims.sub);
  if (!idTokenOverrides) return idToken;

  const { signature, ...overrides } = idTokenOverrides;
  const content = `${header}.${encodeSegment({ ...claims, ...overrides })}`;
  const validSignature = sign("sha256", Buffer.from(content), privateKey).toString("base64url");
  return `${content}.${signature ?? validSignature}`;
}

const revokedSubjects = new Set();
provider.on("refresh_token.destroyed", ({ accountId }) => revokedSubjects.add(accountId));

provider.use(async (context, next) => {
  if (context.path.startsWith("/interaction/")) {
    context.status = 303;
    context.redirect(await finishInteraction(context));
  } else if (context.path === "/wait-for-revocation") {
    while (!revokedSubjects.has(context.query.sub)) await once(provider, "refresh_token.destroyed");
    context.status = 204;
  } else {
    // Apple implies the openid scope.
    if (context.query.client_id === "apple-client") {
      context.query = { ...context.query, scope: `openid ${context.query.scope}` };
    }
    await next();
    if (context.body?.id_token) context.body.id_token = overrideIdToken(context.body.id_token);
  }
});

server.on("request", provider.callback());
console.log(issuer);
