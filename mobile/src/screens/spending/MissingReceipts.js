import { useMemo, useState } from "react";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import TitleBar from "../../components/common/TitleBar";
import ReceiptIllustration from "../../components/illustrations/ReceiptIllustration";
import { useAppStore } from "../../context/StoreContext";
import { getYearRange } from "../../domain/calendarDate";
import { sortRecordsNewestFirst } from "../../domain/ordering";
import { summarizeTax } from "../../domain/taxSummary";
import { filterByDateRange } from "../../domain/totals";
import { t } from "../../locales/i18n";
import { selectAttachmentsByRecord, selectRecords } from "../../store/selectors";
import AddAttachmentSheet from "../records/AddAttachmentSheet";
import RecordTimeline from "../records/RecordTimeline";

export default function MissingReceipts({ navigation, route }) {
  const { year } = route.params;
  const allRecords = useAppStore(selectRecords);
  const attachmentsByRecord = useAppStore(selectAttachmentsByRecord);
  const [selectedRecord, setSelectedRecord] = useState(null);

  const records = useMemo(() => {
    const yearRecords = filterByDateRange(allRecords, getYearRange(year));
    return sortRecordsNewestFirst(
      summarizeTax(yearRecords, attachmentsByRecord).recordsWithoutReceipt,
    );
  }, [allRecords, attachmentsByRecord, year]);

  return (
    <Screen>
      <TitleBar
        leading="back"
        title={t("missingReceipts.title")}
        subtitle={t("taxSummary.deductibleInYear", { year })}
      />
      <RecordTimeline
        records={records}
        showsUnit
        onPressRecord={setSelectedRecord}
        header={
          records.length > 0 && (
            <Notice tone="brand" icon="receipt-outline" message={t("missingReceipts.hint")} />
          )
        }
        empty={
          <EmptyState
            illustration={<ReceiptIllustration />}
            title={t("missingReceipts.doneTitle")}
            message={t("missingReceipts.doneMessage", { year })}
          >
            <Button
              label={t("taxSummary.export")}
              onPress={() => navigation.replace("Export", { year, withAppendix: true })}
            />
          </EmptyState>
        }
      />
      {selectedRecord && (
        <AddAttachmentSheet
          recordId={selectedRecord.id}
          kind="receipt"
          onClose={() => setSelectedRecord(null)}
        />
      )}
    </Screen>
  );
}
