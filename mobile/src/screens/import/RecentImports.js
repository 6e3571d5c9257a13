import { useMemo } from "react";
import ListRow from "../../components/common/ListRow";
import RowList from "../../components/common/RowList";
import SectionHeading from "../../components/common/SectionHeading";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { toCalendarDate } from "../../domain/calendarDate";
import { listImportedRows, listImportRuns } from "../../import/importJournal";
import { t } from "../../locales/i18n";
import UndoImportButton from "./UndoImportButton";

export default function RecentImports() {
  const localValues = useAppStore((state) => state.localValues);
  const records = useAppStore((state) => state.records);
  const { formatShortDate } = useFormat();
  const runs = useMemo(
    () =>
      listImportRuns(localValues).map((run) => ({
        ...run,
        recordCount: listImportedRows({ localValues, records }, run.id, "records").length,
      })),
    [localValues, records],
  );
  if (runs.length === 0) return null;

  return (
    <>
      <SectionHeading title={t("importing.recent.title")} />
      <RowList>
        {runs.map((run) => (
          <ListRow
            key={run.id}
            icon={run.pendingChoices ? "pause-outline" : "document-text-outline"}
            tone={run.pendingChoices ? "warning" : "brand"}
            title={run.fileName}
            subtitle={t(`importing.recent.${run.pendingChoices ? "unfinished" : "finished"}`, {
              records: t("common.recordCount", { count: run.recordCount }),
              date: formatShortDate(toCalendarDate(run.startedAt)),
            })}
            trailing={
              <UndoImportButton
                run={run}
                label={t("importing.recent.undo")}
                aria-label={t("importing.recent.undoLabel", { fileName: run.fileName })}
                isCompact
              />
            }
          />
        ))}
      </RowList>
    </>
  );
}
