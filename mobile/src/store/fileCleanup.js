import { isEqual, partition } from "es-toolkit";
import {
  getAttachmentId,
  getOriginalPath,
  getOriginalsDirectory,
  getThumbnailPath,
  getThumbnailsDirectory,
} from "../sync/attachmentPaths";
import { isLive } from "../sync/rowStatus";

const GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** Removes the files of the attachments that one commit's `changes` deleted. */
export async function removeDeletedFiles({ device, namespace }, changes) {
  for (const { table, value, previousValue } of changes) {
    if (table !== "attachments" || !value.deleted || !isLive(previousValue)) continue;
    await device.files.remove(getOriginalPath(namespace, previousValue));
    await device.files.remove(getThumbnailPath(namespace, previousValue));
  }
}

async function listUnreferencedPaths({ device, namespace, replica }) {
  const paths = [
    ...(await device.files.list(getOriginalsDirectory(namespace))),
    ...(await device.files.list(getThumbnailsDirectory(namespace))),
  ];
  const localValuesJson = JSON.stringify(replica.getLocalValues());
  return paths.filter((path) => {
    const id = getAttachmentId(path);
    return !isLive(replica.get("attachments", id)) && !localValuesJson.includes(id);
  });
}

/**
 * Removes the files that no row or local value has named for the whole grace period, such as those
 * of a form that was open at termination. A form that is open now has the same kind of file.
 */
export async function removeUnreferencedFiles(session) {
  const { device, replica } = session;
  const now = device.clock.now();
  const previousTimes = replica.get("metadata", "unreferencedSince") ?? {};
  const paths = await listUnreferencedPaths(session);
  const [expiredEntries, recentEntries] = partition(
    paths.map((path) => [path, previousTimes[path] ?? now]),
    ([, unreferencedSince]) => now - unreferencedSince >= GRACE_PERIOD_MS,
  );
  for (const [path] of expiredEntries) await device.files.remove(path);

  const times = Object.fromEntries(recentEntries);
  if (isEqual(times, previousTimes)) return;
  await replica.transact((transaction) => transaction.set("metadata", "unreferencedSince", times));
}
