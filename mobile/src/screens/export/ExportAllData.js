import { useMemo } from "react";
import ListRow from "../../components/common/ListRow";
import Notice from "../../components/common/Notice";
import RowList from "../../components/common/RowList";
import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";
import { useAppStore } from "../../context/StoreContext";
import { exportAllData } from "../../export/createExport";
import { listEntryFiles } from "../../export/ledger";
import { findExceededLimit } from "../../export/sizeLimits";
import { t } from "../../locales/i18n";
import { selectRecords } from "../../store/selectors";
import ExportControls from "./ExportControls";
import ExportSummary from "./ExportSummary";
import { useLedger } from "./useLedger";

export default function ExportAllData() {
  const units = useAppStore((state) => state.units);
  const contractors = useAppStore((state) => state.contractors);
  const reminders = useAppStore((state) => state.reminders);
  const user = useAppStore((state) => state.user);
  const today = useAppStore((state) => state.today);
  const ledger = useLedger(useAppStore(selectRecords));
  const request = useMemo(() => {
    const withFiles = !findExceededLimit({ format: "zip", ledger });
    return { ledger, units, contractors, reminders, user, today, withFiles };
  }, [ledger, units, contractors, reminders, user, today]);
  const files = request.withFiles ? listEntryFiles(ledger) : [];

  const contents = [
    { labelKey: "common.recordCount", icon: "construct-outline", count: ledger.length },
    { labelKey: "exportAllData.fileCount", icon: "images-outline", count: files.length },
    { labelKey: "common.unitCount", icon: "home-outline", count: units.size },
    { labelKey: "exportAllData.contractorCount", icon: "people-outline", count: contractors.size },
    { labelKey: "exportAllData.reminderCount", icon: "alarm-outline", count: reminders.size },
  ];

  return (
    <ScrollScreen
      titleBar={<TitleBar leading="back" title={t("exportAllData.title")} />}
      footer={
        <ExportControls
          label={t("export.formats.zip.action")}
          createFile={exportAllData}
          request={request}
        />
      }
    >
      <ExportSummary
        label={t("exportAllData.label")}
        headline={t("exportAllData.headline")}
        detail={t("exportAllData.detail")}
        files={files}
      />
      {!request.withFiles && <Notice message={t("exportAllData.tooLarge")} />}
      <RowList>
        {contents.map(({ labelKey, icon, count }) => (
          <ListRow key={labelKey} icon={icon} title={t(labelKey, { count })} />
        ))}
      </RowList>
    </ScrollScreen>
  );
}
