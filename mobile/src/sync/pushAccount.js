import { omitBy } from "es-toolkit";
import { putAccount } from "../services/accountService";
import { getAccount, updateStoredAccount } from "./metadata";

/** Sends the changed settings. A setting that the server refuses returns to the server's value. */
export async function pushAccount({ replica, httpClient }) {
  const { user: previousUser, unsentChanges: sentChanges } = getAccount(replica);
  if (Object.keys(sentChanges).length === 0) return;

  const user = await putAccount(httpClient, sentChanges).catch((error) => {
    if (!error.isPermanent) throw error;
    return previousUser;
  });
  await replica.transact((transaction) => {
    const unsentChanges = omitBy(
      getAccount(transaction).unsentChanges,
      (value, name) => value === sentChanges[name],
    );
    updateStoredAccount(transaction, { user, unsentChanges });
  });
}
