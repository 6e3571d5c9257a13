import { sumBy } from "es-toolkit";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";
import { useAppStore, useStoreApi } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { getYearRange } from "../../domain/calendarDate";
import { getDefaultExportYear } from "../../domain/exportPresets";
import { filterByFields } from "../../domain/timeline";
import { sumCents } from "../../domain/totals";
import { exportRecords } from "../../export/createExport";
import { listEntryFiles } from "../../export/ledger";
import { findExceededLimit } from "../../export/sizeLimits";
import { t } from "../../locales/i18n";
import { selectRecords, selectUnits } from "../../store/selectors";
import ExportControls from "./ExportControls";
import ExportSummary from "./ExportSummary";
import FormatFields from "./FormatFields";
import RangeFields from "./RangeFields";
import UnitsField from "./UnitsField";
import { useExportRequest } from "./useExportRequest";

function getDefaultValues(state, { year, withAppendix = false, unitId = null } = {}) {
  const records = filterByFields(selectRecords(state), { unitId });
  return {
    ...getYearRange(year ?? getDefaultExportYear(state.today, records)),
    unitIds: unitId ? [unitId] : [],
    format: "pdf",
    withPhotos: true,
    withNotes: true,
    withAppendix,
  };
}

function getBlockingNotice(request, onSelectZip) {
  if (request.ledger.length === 0) return { message: t("export.noRecords") };
  const limit = findExceededLimit(request);
  if (!limit) return null;
  return {
    message: t(`export.limit.${limit.name}`, limit),
    action: request.format === "pdf" ? { label: t("export.useZip"), onPress: onSelectZip } : null,
  };
}

export default function Export({ route }) {
  const store = useStoreApi();
  const { formatCents } = useFormat();
  const today = useAppStore((state) => state.today);
  const units = useAppStore(selectUnits);
  const [defaultValues] = useState(() => getDefaultValues(store.getState(), route.params));
  const { control, setValue } = useForm({ defaultValues });
  const values = useWatch({ control });
  const request = useExportRequest(values);
  const { format, ledger, range, selectedUnits } = request;

  return (
    <ScrollScreen
      titleBar={<TitleBar leading="back" title={t("export.title")} />}
      footer={
        <ExportControls
          // A changed choice cancels the export, so a shared file always matches the form.
          key={JSON.stringify(values)}
          label={t(`export.formats.${format}.action`)}
          createFile={exportRecords}
          request={request}
          blockingNotice={getBlockingNotice(request, () => setValue("format", "zip"))}
        />
      }
    >
      <ExportSummary
        label={t("export.total")}
        headline={formatCents(sumCents(ledger.map((entry) => entry.record)))}
        detail={[
          t("common.recordCount", { count: ledger.length }),
          t("export.receiptCount", { count: sumBy(ledger, (entry) => entry.receipts.length) }),
        ].join(" · ")}
        files={format === "csv" ? [] : listEntryFiles(ledger)}
      />
      <RangeFields control={control} setValue={setValue} range={range} today={today} />
      <UnitsField
        control={control}
        units={units}
        isAllSelected={selectedUnits.length === 0}
        onSelectAll={() => setValue("unitIds", [])}
      />
      <FormatFields control={control} format={format} />
    </ScrollScreen>
  );
}
