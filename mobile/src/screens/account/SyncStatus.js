import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/common/AppText";
import BottomBar from "../../components/common/BottomBar";
import Button from "../../components/common/Button";
import Screen from "../../components/common/Screen";
import Surface from "../../components/common/Surface";
import TitleBar from "../../components/common/TitleBar";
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
          <View style={styles.card}>
            <FailedItem item={item} />
          </View>
        )}
        ListHeaderComponent={
          <Surface style={styles.card}>
            <SyncSummaryRow />
            <AppText color="textSecondary">{t("syncStatus.explanation")}</AppText>
          </Surface>
        }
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
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.gap },
});
