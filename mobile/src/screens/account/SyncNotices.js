import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/common/AppText";
import Icon from "../../components/common/Icon";
import Notice from "../../components/common/Notice";
import { useAppStore } from "../../context/StoreContext";
import { t } from "../../locales/i18n";
import { selectFailedItems } from "../../store/selectors";

/** The top of a tab: a quiet line while offline or downloading, and a notice for failed items. */
export default function SyncNotices() {
  const navigation = useNavigation();
  const { isOnline, isFirstDownload, downloadedRowCount } = useAppStore(
    (state) => state.syncStatus,
  );
  const failedCount = useAppStore((state) => selectFailedItems(state).length);

  return (
    <>
      {(!isOnline || isFirstDownload) && (
        <View style={styles.line}>
          <Icon
            name={isOnline ? "cloud-download-outline" : "cloud-offline-outline"}
            size={16}
            color="textSecondary"
          />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {isOnline
              ? t("syncNotice.downloading", { count: downloadedRowCount })
              : t("syncNotice.offline")}
          </AppText>
        </View>
      )}
      {failedCount > 0 && (
        <Notice
          message={t("syncNotice.failed", { count: failedCount })}
          action={{
            label: t("syncNotice.review"),
            onPress: () => navigation.navigate("SyncStatus"),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1 },
});
