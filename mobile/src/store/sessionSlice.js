import { isUndefined, noop, omitBy } from "es-toolkit";
import { deleteRemoteAccount } from "../services/accountService";
import {
  exchangeSocialCode,
  getProviders,
  getSocialStartUrl,
  revokeToken,
  startEmailSignIn,
  verifyEmailCode,
} from "../services/authService";
import { createHttpClient } from "../services/httpClient";
import { getAccount, updateStoredAccount } from "../sync/metadata";
import { createStoreError } from "./storeError";

export function createSessionSlice({ device, sessions }) {
  const anonymousClient = createHttpClient(device.transport);
  const currency = device.locale.currencyCode;

  return {
    requestSignInCode: (email) => startEmailSignIn(anonymousClient, email),

    async verifySignInCode(email, code) {
      const credentials = await verifyEmailCode(anonymousClient, { email, code, currency });
      await sessions.beginSession(credentials);
    },

    fetchProviders: () => getProviders(anonymousClient),

    async signInWithProvider(provider) {
      const { codeVerifier, codeChallenge } = await device.authBrowser.createCodeChallenge();
      const startUrl = getSocialStartUrl(anonymousClient, provider, codeChallenge);
      const { code, error = "failed" } = await device.authBrowser.openSession(startUrl);
      if (!code) {
        throw createStoreError(error, `Sign-in ended: provider=${provider}, error=${error}`);
      }
      const body = { code, codeVerifier, currency };
      await sessions.beginSession(await exchangeSocialCode(anonymousClient, body));
    },

    async signOut() {
      const session = sessions.getSession();
      if (!session) return;
      const token = await session.getSessionToken().catch(noop);
      await sessions.endSession(session, null);
      // Not awaited, so sign-out works offline. The phone no longer has the token either way.
      if (token) revokeToken(anonymousClient, token).catch(noop);
    },

    async deleteAccount() {
      const session = sessions.requireSession();
      await deleteRemoteAccount(session.httpClient).catch((error) => {
        // A concurrent pull can meet the deletion first, which cancels this request.
        if (session.signOutReason !== "accountDeleted") throw error;
      });
      await sessions.endSession(session, "accountDeleted");
    },

    updateAccount: (changes) =>
      sessions.commitAndSync((transaction) => {
        const { unsentChanges } = getAccount(transaction);
        updateStoredAccount(transaction, {
          unsentChanges: { ...unsentChanges, ...omitBy(changes, isUndefined) },
        });
      }),
  };
}
