import { useIsFocused, useNavigation } from "@react-navigation/native";
import IconCaption from "../../components/common/IconCaption";
import Notice from "../../components/common/Notice";
import { useAppStore } from "../../context/StoreContext";
import { t } from "../../locales/i18n";
import { selectFailedItems } from "../../store/selectors";

/** The top of a tab: a quiet line while offline or downloading, and a notice for failed items. */
export default function SyncNotices() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isOnline, isFirstDownload, downloadedRowCount } = useAppStore(
    (state) => state.syncStatus,
  );
  const failedCount = useAppStore((state) => selectFailedItems(state).length);

  return (
    <>
      {!isOnline && <IconCaption icon="cloud-offline-outline" text={t("syncNotice.offline")} />}
      {isOnline && isFirstDownload && (
        <IconCaption
          icon="cloud-download-outline"
          text={t("syncNotice.downloading", { count: downloadedRowCount })}
        />
      )}
      {failedCount > 0 && (
        <Notice
          message={t("syncNotice.failed", { count: failedCount })}
          tone="error"
          isAnnounced={isFocused}
          onPress={() => navigation.navigate("SyncStatus")}
        />
      )}
    </>
  );
}
