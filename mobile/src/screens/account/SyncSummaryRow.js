import ListRow from "../../components/common/ListRow";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { t } from "../../locales/i18n";
import { selectFailedItems, selectUnsentCount } from "../../store/selectors";

const TIME_FORMAT = { month: "short", day: "numeric", hour: "numeric", minute: "2-digit" };

function describeSync(failedCount, unsentCount) {
  if (failedCount > 0) {
    return {
      icon: "alert-circle-outline",
      tone: "error",
      title: t("syncNotice.failed", { count: failedCount }),
    };
  }
  if (unsentCount > 0) {
    return { icon: "cloud-upload-outline", title: t("syncStatus.waiting", { count: unsentCount }) };
  }
  return { icon: "cloud-done-outline", tone: "success", title: t("syncStatus.synced") };
}

export default function SyncSummaryRow({ onPress }) {
  const { languageTag } = useFormat();
  const { isOnline, lastSyncedAt } = useAppStore((state) => state.syncStatus);
  const failedCount = useAppStore(selectFailedItems).length;
  const unsentCount = useAppStore(selectUnsentCount);
  const details = [
    !isOnline && t("syncStatus.offline"),
    lastSyncedAt &&
      t("syncStatus.lastSynced", {
        time: new Date(lastSyncedAt).toLocaleString(languageTag, TIME_FORMAT),
      }),
  ];

  return (
    <ListRow
      {...describeSync(failedCount, unsentCount)}
      subtitle={details.filter(Boolean).join(" · ")}
      onPress={onPress}
    />
  );
}
