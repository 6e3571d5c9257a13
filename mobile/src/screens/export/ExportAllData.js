import { useMemo } from "react";
import AppText from "../../components/common/AppText";
import ListRow from "../../components/common/ListRow";
import Notice from "../../components/common/Notice";
import ScrollScreen from "../../components/common/ScrollScreen";
import Surface from "../../components/common/Surface";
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
    { name: "records", icon: "construct-outline", count: ledger.length },
    { name: "files", icon: "images-outline", count: files.length },
    { name: "units", icon: "home-outline", count: units.size },
    { name: "contractors", icon: "people-outline", count: contractors.size },
    { name: "reminders", icon: "alarm-outline", count: reminders.size },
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
      <Surface>
        {contents.map(({ name, icon, count }) => (
          <ListRow
            key={name}
            accessible
            icon={icon}
            title={t(`exportAllData.contents.${name}`)}
            trailing={
              <AppText variant="rowTitle" isTabular>
                {t("exportAllData.count", { count })}
              </AppText>
            }
          />
        ))}
      </Surface>
    </ScrollScreen>
  );
}
