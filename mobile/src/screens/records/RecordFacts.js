import AppText from "../../components/common/AppText";
import DetailRow from "../../components/common/DetailRow";
import RowList from "../../components/common/RowList";
import { useAppStore } from "../../context/StoreContext";
import { describeTaxTreatment } from "../../domain/taxTreatment";
import { t } from "../../locales/i18n";
import RecordContractor from "./RecordContractor";

export default function RecordFacts({ record }) {
  const contractor = useAppStore((state) => state.contractors.get(record.contractorId));
  const reminder = useAppStore((state) => state.reminders.get(record.reminderId));

  return (
    <RowList>
      {contractor && <RecordContractor contractor={contractor} />}
      <DetailRow label={t("quickLog.category")} value={t(`category.${record.category}`)} />
      <DetailRow label={t("recordDetail.tax")} value={describeTaxTreatment(record)} />
      {reminder && <DetailRow label={t("recordDetail.reminder")} value={reminder.title} />}
      {Boolean(record.notes) && <AppText selectable>{record.notes}</AppText>}
    </RowList>
  );
}
