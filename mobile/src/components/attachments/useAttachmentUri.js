import { useEffect, useEffectEvent, useState } from "react";
import { useAppStore } from "../../context/StoreContext";

/**
 * Loads the file of `attachment` at `size` ("thumbnail" or "full"). A load that failed runs again
 * after the next sync, a change of network or `retry`.
 */
export function useAttachmentUri(attachment, size) {
  const loadAttachmentUri = useAppStore((state) => state.loadAttachmentUri);
  const [result, setResult] = useState(null);
  const [retryCount, setRetryCount] = useState(0);
  const isSettled = result?.id === attachment.id;
  const uri = isSettled ? result.uri : null;
  const isOnline = useAppStore((state) => state.syncStatus.isOnline);
  const lastSyncedAt = useAppStore((state) => (uri ? null : state.syncStatus.lastSyncedAt));
  const loadUri = useEffectEvent(() => loadAttachmentUri(attachment, size).catch(() => null));

  useEffect(() => {
    if (uri) return undefined;
    let isCurrent = true;
    loadUri().then((loadedUri) => isCurrent && setResult({ id: attachment.id, uri: loadedUri }));
    return () => {
      isCurrent = false;
    };
  }, [attachment.id, uri, isOnline, lastSyncedAt, retryCount]);

  function retry() {
    setResult(null);
    setRetryCount(retryCount + 1);
  }

  return { uri, isUnavailable: isSettled && !uri, isOnline, retry };
}
