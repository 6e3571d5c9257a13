import { useFormat } from "../../context/useFormat";
import { sumCents } from "../../domain/totals";
import { t } from "../../locales/i18n";
import AppText from "../common/AppText";
import PanelAmount from "../common/PanelAmount";
import SummaryPanel from "../common/SummaryPanel";

/** The total of `records`, under `caption` or else their count. */
export default function RecordTotalPanel({ records, caption }) {
  const { formatCents } = useFormat();
  return (
    <SummaryPanel>
      <AppText variant="captionStrong" color="onBrand">
        {caption ?? t("common.recordCount", { count: records.length })}
      </AppText>
      <PanelAmount>{formatCents(sumCents(records))}</PanelAmount>
    </SummaryPanel>
  );
}
