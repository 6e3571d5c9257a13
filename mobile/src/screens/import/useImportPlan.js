import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useDevice } from "../../context/DeviceContext";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { planImport, readLayouts } from "../../import/planImport";

export function useImportPlan(spreadsheet, choices) {
  const { locale } = useDevice();
  const { currency } = useFormat();
  const rows = useAppStore(
    useShallow(({ units, contractors, records }) => ({ units, contractors, records })),
  );
  const layouts = useMemo(
    () => readLayouts(spreadsheet, choices.fieldsByLayout, locale),
    [spreadsheet, choices.fieldsByLayout, locale],
  );
  const plan = useMemo(
    () => planImport({ spreadsheet, layouts, choices, existing: { ...rows, currency }, locale }),
    [spreadsheet, layouts, choices, rows, currency, locale],
  );
  return { layouts, plan };
}
