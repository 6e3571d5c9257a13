import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import RecordCard from "../../components/cards/RecordCard";
import PullToRefresh from "../../components/common/PullToRefresh";
import SectionHeading from "../../components/common/SectionHeading";
import { useBottomInset } from "../../components/common/useBottomInset";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { isReceipt } from "../../domain/attachments";
import { getRecordSyncState } from "../../domain/recordSyncState";
import { buildTimelineItems } from "../../domain/timeline";
import { selectAttachmentsByRecord } from "../../store/selectors";
import { sizes, spacing } from "../../styles/tokens";

/**
 * The scrolling body of a screen that lists `records` (newest first) by month, below `header`.
 * `empty` shows when there are no records. A tap opens Record Detail, or calls `onPressRecord`.
 */
export default function RecordTimeline({
  records,
  showsUnit = false,
  showsContractor = true,
  header,
  empty,
  onPressRecord,
}) {
  const navigation = useNavigation();
  const { formatCents, formatMonth } = useFormat();
  const units = useAppStore((state) => state.units);
  const contractors = useAppStore((state) => state.contractors);
  const attachmentsByRecord = useAppStore(selectAttachmentsByRecord);
  const syncNow = useAppStore((state) => state.syncNow);
  const paddingBottom = useBottomInset() + sizes.floatingButtonClearance;
  const items = useMemo(() => buildTimelineItems(records), [records]);

  const openRecord = useCallback(
    (record) => navigation.navigate("RecordDetail", { recordId: record.id }),
    [navigation],
  );

  function renderItem({ item }) {
    if (item.type === "month") {
      const title = formatMonth(item.key, "monthYear");
      return <SectionHeading title={title} detail={formatCents(item.totalCents)} />;
    }

    const { record, isFirst, isLast } = item;
    const attachments = attachmentsByRecord.get(record.id) ?? [];
    return (
      <RecordCard
        record={record}
        unitName={showsUnit ? units.get(record.unitId)?.name : undefined}
        contractorName={showsContractor ? contractors.get(record.contractorId)?.name : undefined}
        syncState={getRecordSyncState(record, attachments)}
        hasReceipt={attachments.some(isReceipt)}
        isFirst={isFirst}
        isLast={isLast}
        onPress={onPressRecord ?? openRecord}
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      refreshControl={<PullToRefresh onRefresh={syncNow} />}
      // Anchoring to the previous first row would hide a new record above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: 10 },
});
