import IconCaption from "../../components/common/IconCaption";
import Notice from "../../components/common/Notice";
import { useAppStore } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { getRecordSyncState } from "../../domain/recordSyncState";
import { t } from "../../locales/i18n";

/** Explains why a record has not synced, with Retry after a failure. */
export default function RecordSyncNotice({ record, attachments }) {
  const save = useSave();
  const retryItem = useAppStore((state) => state.retryItem);
  const isOnline = useAppStore((state) => state.syncStatus.isOnline);
  const syncState = getRecordSyncState(record, attachments);

  if (syncState === "pending" && !isOnline) {
    return <IconCaption icon="cloud-offline-outline" text={t("recordDetail.offline")} />;
  }
  if (syncState !== "failed") return null;

  const isRecordFailed = record.syncState === "failed";
  const failedUploads = attachments.filter(({ uploadState }) => uploadState === "failed");

  async function retryAll() {
    if (isRecordFailed) await retryItem("records", record.id);
    for (const { id } of failedUploads) await retryItem("attachments", id);
  }

  return (
    <Notice
      tone="error"
      message={
        isRecordFailed
          ? t("recordDetail.syncFailed")
          : t("recordDetail.uploadFailed", { count: failedUploads.length })
      }
      action={{ label: t("common.retry"), onPress: () => save(retryAll) }}
    />
  );
}
