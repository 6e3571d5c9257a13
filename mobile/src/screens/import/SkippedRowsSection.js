import { partition, uniqBy } from "es-toolkit";
import { View } from "react-native";
import AppText from "../../components/common/AppText";
import Notice from "../../components/common/Notice";
import { isUnreadableRow } from "../../import/skippedRows";
import { t } from "../../locales/i18n";
import ReviewSection from "./ReviewSection";
import { summarizeNames } from "./summarizeNames";

function summarizeCauses(skippedRows) {
  const distinctRows = uniqBy(skippedRows, (row) => row.categoryName ?? row.cause);
  return summarizeNames(
    distinctRows.map((row) => row.categoryName ?? t(`importing.skipped.summary.${row.cause}`)),
  );
}

function renderSkippedRow(row) {
  return (
    <View key={`${row.sheetName}:${row.rowNumber}`} accessible>
      <AppText variant="label" color={isUnreadableRow(row) ? "warningForeground" : "textPrimary"}>
        {t(row.sheetName ? "importing.skipped.sheetRow" : "importing.skipped.row", {
          ...row,
          cause: t(`importing.cause.${row.cause}`, row),
        })}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {row.value}
      </AppText>
    </View>
  );
}

/** Lists every row that is left out, starting with those that the landlord may want to correct. */
export default function SkippedRowsSection({ skippedRows }) {
  const [unreadableRows, otherRows] = partition(skippedRows, isUnreadableRow);
  const hasUnreadableRows = unreadableRows.length > 0;

  return (
    <ReviewSection
      icon={hasUnreadableRows ? "warning-outline" : "remove-circle-outline"}
      tone={hasUnreadableRows ? "warning" : "brand"}
      title={t("importing.skipped.title", { count: skippedRows.length })}
      subtitle={
        hasUnreadableRows
          ? t("importing.skipped.unreadable", { count: unreadableRows.length })
          : summarizeCauses(otherRows)
      }
      isInitiallyExpanded={hasUnreadableRows}
      items={[...unreadableRows, ...otherRows]}
      renderItem={renderSkippedRow}
    >
      {hasUnreadableRows && <Notice tone="brand" message={t("importing.skipped.fixHint")} />}
    </ReviewSection>
  );
}
