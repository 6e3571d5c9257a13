import { compact, uniq } from "es-toolkit";
import AppText from "../../components/common/AppText";
import Badge from "../../components/common/Badge";
import BadgeRow from "../../components/common/BadgeRow";
import PanelAmount from "../../components/common/PanelAmount";
import SummaryPanel from "../../components/common/SummaryPanel";
import { useFormat } from "../../context/useFormat";
import { t } from "../../locales/i18n";

export default function ImportSummary({ plan }) {
  const { formatCents, formatFullDate } = useFormat();
  const { items, totalCents, skippedRows } = plan;

  if (items.length === 0) {
    const reason = skippedRows.some((row) => row.cause === "duplicate") ? "duplicates" : "skipped";
    return (
      <SummaryPanel>
        <AppText role="heading" variant="heading" color="onBrand">
          {t(`importing.nothing.${reason}.title`)}
        </AppText>
        <AppText color="onBrand">{t(`importing.nothing.${reason}.message`)}</AppText>
      </SummaryPanel>
    );
  }

  const dates = uniq(items.map((item) => item.record.date)).sort();
  const refundCount = items.filter((item) => item.record.isRefund).length;
  const badges = compact([
    t("common.recordCount", { count: items.length }),
    refundCount > 0 && t("importing.review.refundCount", { count: refundCount }),
  ]);

  return (
    <SummaryPanel>
      <AppText variant="captionStrong" color="onBrand">
        {uniq([dates[0], dates.at(-1)])
          .map(formatFullDate)
          .join(" – ")}
      </AppText>
      <PanelAmount>{formatCents(totalCents)}</PanelAmount>
      <BadgeRow>
        {badges.map((label) => (
          <Badge key={label} label={label} tone="onBrand" />
        ))}
      </BadgeRow>
    </SummaryPanel>
  );
}
