import { useMemo } from "react";
import { useAppStore } from "../../context/StoreContext";
import { createLedger } from "../../export/ledger";
import { selectAttachmentsByRecord } from "../../store/selectors";

export function useLedger(records) {
  const units = useAppStore((state) => state.units);
  const contractors = useAppStore((state) => state.contractors);
  const attachmentsByRecord = useAppStore(selectAttachmentsByRecord);

  return useMemo(
    () => createLedger({ records, units, contractors, attachmentsByRecord }),
    [records, units, contractors, attachmentsByRecord],
  );
}
