import AppText from "../../components/common/AppText";
import Badge from "../../components/common/Badge";
import BadgeRow from "../../components/common/BadgeRow";
import Button from "../../components/common/Button";
import IconButton from "../../components/common/IconButton";
import MissingItem from "../../components/common/MissingItem";
import PanelAmount from "../../components/common/PanelAmount";
import ScrollScreen from "../../components/common/ScrollScreen";
import SummaryPanel from "../../components/common/SummaryPanel";
import SyncBadge from "../../components/common/SyncBadge";
import TitleBar from "../../components/common/TitleBar";
import { useFeedback } from "../../context/FeedbackContext";
import { useAppStore, useStoreApi } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { useSave } from "../../context/useSave";
import { describeAttachmentCounts } from "../../domain/attachments";
import { getRecordSyncState } from "../../domain/recordSyncState";
import { getSignedCents } from "../../domain/totals";
import { t } from "../../locales/i18n";
import RecordAttachments from "./RecordAttachments";
import RecordFacts from "./RecordFacts";
import RecordSyncNotice from "./RecordSyncNotice";
import { useAttachments } from "./useAttachments";

export default function RecordDetail({ navigation, route }) {
  const { recordId } = route.params;
  const store = useStoreApi();
  const save = useSave();
  const { confirm } = useFeedback();
  const { formatCents, formatFullDate } = useFormat();
  const record = useAppStore((state) => state.records.get(recordId));
  const unitName = useAppStore((state) => state.units.get(record?.unitId)?.name);
  const attachments = useAttachments({ recordId, isDraft: false });

  if (!record) return <MissingItem title={t("recordDetail.missing")} />;

  const amount = formatCents(getSignedCents(record));

  function markDone() {
    const toast = { message: t("recordDetail.markedDone") };
    save(() => store.getState().saveRow("records", { id: recordId, status: "done" }), toast);
  }

  async function deleteRecord() {
    const isConfirmed = await confirm({
      title: t("recordDetail.deleteTitle"),
      message: t("recordDetail.deleteMessage", {
        count: attachments.length,
        counts: describeAttachmentCounts(attachments),
        amount,
      }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    const toast = { message: t("recordDetail.deleted") };
    await save(() => store.getState().deleteRow("records", recordId), toast);
  }

  return (
    <ScrollScreen
      titleBar={
        <TitleBar leading="back">
          <IconButton
            icon="create-outline"
            label={t("quickLog.editTitle")}
            onPress={() => navigation.navigate("QuickLog", { recordId })}
          />
          <IconButton
            icon="trash-outline"
            label={t("recordDetail.delete")}
            tone="error"
            onPress={deleteRecord}
          />
        </TitleBar>
      }
      footer={
        record.status === "open" && (
          <Button label={t("recordDetail.markDone")} icon="checkmark" onPress={markDone} />
        )
      }
      onRefresh={() => store.getState().syncNow()}
    >
      <SummaryPanel>
        <AppText variant="captionStrong" color="onBrand">
          {`${unitName} · ${formatFullDate(record.date)}`}
        </AppText>
        <AppText role="heading" variant="heading" color="onBrand">
          {record.title}
        </AppText>
        <PanelAmount>{amount}</PanelAmount>
        <BadgeRow>
          <Badge tone="onBrand" label={t(`status.${record.status}`)} />
          {record.isRefund && <Badge tone="onBrand" label={t("recordCard.refund")} />}
          <SyncBadge tone="onBrand" syncState={getRecordSyncState(record, attachments)} />
        </BadgeRow>
      </SummaryPanel>
      <RecordSyncNotice record={record} attachments={attachments} />
      <RecordFacts record={record} />
      <RecordAttachments recordId={recordId} attachments={attachments} />
    </ScrollScreen>
  );
}
