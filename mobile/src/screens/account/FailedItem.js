import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Button from "../../components/common/Button";
import ListRow from "../../components/common/ListRow";
import Surface from "../../components/common/Surface";
import { useFeedback } from "../../context/FeedbackContext";
import { useAppStore } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { t } from "../../locales/i18n";

const COLLECTION_ICONS = {
  units: "home-outline",
  contractors: "person-outline",
  reminders: "alarm-outline",
  records: "construct-outline",
  attachments: "receipt-outline",
};

export default function FailedItem({ item: { collection, row, code, isOrphan } }) {
  const navigation = useNavigation();
  const save = useSave();
  const { confirm } = useFeedback();
  const retryItem = useAppStore((state) => state.retryItem);
  const discardItem = useAppStore((state) => state.discardItem);
  const recordTitle = useAppStore((state) => state.records.get(row.recordId)?.title);
  const name =
    row.title ??
    row.name ??
    [t(`attachments.kind.${row.kind}`), recordTitle ?? row.fileName].filter(Boolean).join(" · ");
  const reason = isOrphan
    ? t(`failedItem.orphan.${collection === "attachments" ? "record" : "unit"}`)
    : t([`failedItem.reason.${code}`, "failedItem.reason.unknown"]);
  const resolveLabel = t(isOrphan ? "failedItem.move" : "common.retry");
  const discardLabel = t("discard.confirm");

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t("failedItem.discardTitle", { name }),
      message: t(
        row.isOnServer && !isOrphan ? "failedItem.discardEdit" : "failedItem.discardOnlyCopy",
      ),
      confirmLabel: discardLabel,
      isDestructive: true,
    });
    if (isConfirmed) await save(() => discardItem(collection, row.id));
  }

  function resolveItem() {
    if (isOrphan) navigation.navigate("MoveOrphan", { collection, id: row.id, name });
    else save(() => retryItem(collection, row.id));
  }

  return (
    <Surface>
      <ListRow icon={COLLECTION_ICONS[collection]} title={name} subtitle={reason} />
      <View style={styles.actions}>
        <Button
          label={resolveLabel}
          aria-label={`${resolveLabel}: ${name}`}
          variant="secondary"
          isCompact
          onPress={resolveItem}
          style={styles.action}
        />
        <Button
          label={discardLabel}
          aria-label={`${discardLabel}: ${name}`}
          variant="danger"
          isCompact
          onPress={confirmDiscard}
          style={styles.action}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1 },
});
