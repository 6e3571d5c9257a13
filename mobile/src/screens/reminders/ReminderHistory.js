import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import AppText from "../../components/common/AppText";
import ListRow from "../../components/common/ListRow";
import RowList from "../../components/common/RowList";
import SectionHeading from "../../components/common/SectionHeading";
import TrailingAmount from "../../components/common/TrailingAmount";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { listReminderRecords } from "../../domain/reminderCompletion";
import { getSignedCents, sumCents } from "../../domain/totals";
import { t } from "../../locales/i18n";
import { selectRecords } from "../../store/selectors";

const MAX_ROW_COUNT = 8;

/** The latest records that `reminder` has logged, with a link to all of them. */
export default function ReminderHistory({ reminder }) {
  const navigation = useNavigation();
  const { formatCents, formatFullDate } = useFormat();
  const allRecords = useAppStore(selectRecords);
  const contractors = useAppStore((state) => state.contractors);
  const records = useMemo(
    () => listReminderRecords(allRecords, reminder.id),
    [allRecords, reminder.id],
  );
  const amount = formatCents(sumCents(records));

  function openAllRecords() {
    navigation.navigate("RecordList", {
      title: reminder.title,
      range: { start: records.at(-1).date, end: records[0].date },
      fields: { reminderId: reminder.id },
    });
  }

  return (
    <>
      <SectionHeading
        title={t("reminderDetail.history")}
        detail={records.length > 0 && t("reminderDetail.total", { amount })}
      />
      <RowList>
        {records.length === 0 && (
          <AppText color="textSecondary">{t("reminderDetail.noHistory")}</AppText>
        )}
        {records.slice(0, MAX_ROW_COUNT).map((record) => (
          <ListRow
            key={record.id}
            icon="checkmark"
            tone="success"
            title={formatFullDate(record.date)}
            subtitle={[contractors.get(record.contractorId)?.name, record.notes]
              .filter(Boolean)
              .join(" · ")}
            trailing={<TrailingAmount cents={getSignedCents(record)} />}
            onPress={() => navigation.navigate("RecordDetail", { recordId: record.id })}
          />
        ))}
        {records.length > MAX_ROW_COUNT && (
          <ListRow
            title={t("reminderDetail.seeAll", { count: records.length })}
            onPress={openAllRecords}
          />
        )}
      </RowList>
    </>
  );
}
