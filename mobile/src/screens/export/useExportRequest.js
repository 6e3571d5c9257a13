import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useAppStore } from "../../context/StoreContext";
import { filterByDateRange } from "../../domain/totals";
import { selectRecords, selectUnits } from "../../store/selectors";
import { fontAssets } from "../../styles/fontAssets";
import { fonts } from "../../styles/tokens";
import { useLedger } from "./useLedger";

const REPORT_FONT_ASSETS = {
  500: fontAssets[fonts.medium],
  700: fontAssets[fonts.bold],
  800: fontAssets[fonts.extraBold],
};

/** Converts the values of the Export form to a request for `exportRecords`. */
export function useExportRequest({
  start,
  end,
  unitIds,
  format,
  withPhotos,
  withNotes,
  withAppendix,
}) {
  const allRecords = useAppStore(selectRecords);
  const user = useAppStore((state) => state.user);
  const today = useAppStore((state) => state.today);

  const selectedUnits = useAppStore(
    useShallow((state) => selectUnits(state).filter(({ id }) => unitIds.includes(id))),
  );
  const records = useMemo(
    () =>
      filterByDateRange(allRecords, { start, end }).filter(
        ({ unitId }) => selectedUnits.length === 0 || selectedUnits.some(({ id }) => id === unitId),
      ),
    [allRecords, start, end, selectedUnits],
  );
  const ledger = useLedger(records);

  return useMemo(
    () => ({
      format,
      ledger,
      range: { start, end },
      selectedUnits,
      user,
      today,
      options: { withPhotos, withNotes, withAppendix },
      fontAssets: REPORT_FONT_ASSETS,
    }),
    [format, ledger, start, end, selectedUnits, user, today, withPhotos, withNotes, withAppendix],
  );
}
