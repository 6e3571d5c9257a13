import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import BottomBar from "../../components/common/BottomBar";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import FadeIn from "../../components/common/FadeIn";
import PullToRefresh from "../../components/common/PullToRefresh";
import Screen from "../../components/common/Screen";
import Surface from "../../components/common/Surface";
import TitleBar from "../../components/common/TitleBar";
import CloudIllustration from "../../components/illustrations/CloudIllustration";
import { useAppStore } from "../../context/StoreContext";
import { t } from "../../locales/i18n";
import { selectFailedItems } from "../../store/selectors";
import { spacing } from "../../styles/tokens";
import FailedItem from "./FailedItem";
import SyncSummaryRow from "./SyncSummaryRow";

export default function SyncStatus() {
  const failedItems = useAppStore(selectFailedItems);
  const isSyncing = useAppStore((state) => state.syncStatus.isSyncing);
  const syncNow = useAppStore((state) => state.syncNow);

  return (
    <Screen>
      <TitleBar leading="back" title={t("syncStatus.title")} />
      <FlashList
        data={failedItems}
        keyExtractor={(item) => item.row.id}
        renderItem={({ item }) => (
          <FadeIn style={styles.card}>
            <FailedItem item={item} />
          </FadeIn>
        )}
        ListHeaderComponent={
          <Surface style={styles.card}>
            <SyncSummaryRow />
          </Surface>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<CloudIllustration size={150} />}
            title={t("syncStatus.explanationTitle")}
            message={t("syncStatus.explanation")}
          />
        }
        contentContainerStyle={styles.content}
        refreshControl={<PullToRefresh onRefresh={syncNow} />}
      />
      <BottomBar>
        <Button
          label={t("syncStatus.syncNow")}
          icon="sync"
          isBusy={isSyncing}
          onPress={() => syncNow()}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  card: { marginBottom: spacing.gap },
});
