import { useMemo } from "react";
import RecordTotalPanel from "../../components/cards/RecordTotalPanel";
import BarList from "../../components/charts/BarList";
import EmptyState from "../../components/common/EmptyState";
import IconButton from "../../components/common/IconButton";
import MissingItem from "../../components/common/MissingItem";
import Screen from "../../components/common/Screen";
import TitleBar from "../../components/common/TitleBar";
import ToolboxIllustration from "../../components/illustrations/ToolboxIllustration";
import { useFeedback } from "../../context/FeedbackContext";
import { useAppStore } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { getYear, getYearRange } from "../../domain/calendarDate";
import { sortRecordsNewestFirst } from "../../domain/ordering";
import { filterByFields } from "../../domain/timeline";
import { sumCentsBy } from "../../domain/totals";
import { t } from "../../locales/i18n";
import { selectRecords } from "../../store/selectors";
import RecordTimeline from "../records/RecordTimeline";
import ContactCard from "./ContactCard";

export default function ContractorDetail({ navigation, route }) {
  const { contractorId } = route.params;
  const save = useSave();
  const { confirm } = useFeedback();
  const deleteRow = useAppStore((state) => state.deleteRow);
  const contractor = useAppStore((state) => state.contractors.get(contractorId));
  const allRecords = useAppStore(selectRecords);
  const records = useMemo(
    () => sortRecordsNewestFirst(filterByFields(allRecords, { contractorId })),
    [allRecords, contractorId],
  );

  if (!contractor) return <MissingItem title={t("contractorDetail.missing")} />;

  const yearTotals = Array.from(
    sumCentsBy(records, (record) => getYear(record.date)),
    ([key, totalCents]) => ({ key, totalCents }),
  );

  const editContractor = () => navigation.navigate("ContractorForm", { contractorId });

  function openYearRecords(year) {
    navigation.navigate("RecordList", {
      title: contractor.name,
      subtitle: String(year),
      range: getYearRange(year),
      fields: { contractorId },
    });
  }

  async function deleteContractor() {
    const isConfirmed = await confirm({
      title: t("contractorDetail.deleteTitle", { name: contractor.name }),
      message: t("contractorDetail.deleteMessage", { count: records.length }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await save(() => deleteRow("contractors", contractorId), {
      message: t("contractorDetail.deleted"),
    });
  }

  return (
    <Screen>
      <TitleBar leading="back" title={contractor.name} subtitle={contractor.trade}>
        <IconButton
          icon="create-outline"
          label={t("contractorForm.editTitle")}
          onPress={editContractor}
        />
        <IconButton
          icon="trash-outline"
          tone="error"
          label={t("contractorDetail.delete")}
          onPress={deleteContractor}
        />
      </TitleBar>
      <RecordTimeline
        records={records}
        showsUnit
        showsContractor={false}
        header={
          <>
            <RecordTotalPanel
              records={records}
              caption={t("contractorDetail.totalPaid", { count: records.length })}
            />
            <ContactCard contractor={contractor} onEdit={editContractor} />
            {records.length > 0 && (
              <BarList
                title={t("contractorDetail.byYear")}
                rows={yearTotals}
                getLabel={String}
                onPressRow={openYearRecords}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            illustration={<ToolboxIllustration size={150} />}
            title={t("timeline.emptyTitle")}
            message={t("contractorDetail.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
