import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import DetailRow from "../../components/common/DetailRow";
import Divider from "../../components/common/Divider";
import FadeIn from "../../components/common/FadeIn";
import Notice from "../../components/common/Notice";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { getYearRange } from "../../domain/calendarDate";
import { EXPENSE_TYPES } from "../../domain/recordOptions";
import { summarizeTax } from "../../domain/taxSummary";
import { t } from "../../locales/i18n";
import { selectAttachmentsByRecord } from "../../store/selectors";
import { spacing } from "../../styles/tokens";

export default function TaxSummary({ year, records }) {
  const navigation = useNavigation();
  const { formatCents } = useFormat();
  const attachmentsByRecord = useAppStore(selectAttachmentsByRecord);
  const summary = useMemo(
    () => summarizeTax(records, attachmentsByRecord),
    [records, attachmentsByRecord],
  );
  const missingReceiptCount = summary.recordsWithoutReceipt.length;
  const expenseTypes = EXPENSE_TYPES.filter(
    (type) => type !== "improvement" || summary.deductibleCentsByType.improvement !== 0,
  );
  const footnotes = [
    {
      key: "improvements",
      cents: summary.improvementCents - summary.deductibleCentsByType.improvement,
    },
    { key: "notDeductible", cents: summary.notDeductibleCents },
    { key: "stillOpen", cents: summary.openCents, count: summary.openCount },
  ].filter(({ cents, count }) => cents !== 0 || count > 0);

  function openRecords(expenseType) {
    navigation.navigate("RecordList", {
      title: t(`expenseTypePlural.${expenseType}`),
      subtitle: t("taxSummary.deductibleInYear", { year }),
      range: getYearRange(year),
      fields: { expenseType, taxDeductible: true },
    });
  }

  return (
    <FadeIn style={styles.container}>
      <View>
        <Divider />
        {expenseTypes.map((type) => (
          <DetailRow
            key={type}
            label={t(`expenseTypePlural.${type}`)}
            value={formatCents(summary.deductibleCentsByType[type])}
            onPress={() => openRecords(type)}
          />
        ))}
        <Divider />
      </View>
      <View style={styles.total}>
        <DetailRow
          label={t("taxSummary.deductible")}
          value={formatCents(summary.deductibleCents)}
          valueColor="successForeground"
          isEmphasized
        />
        {footnotes.map(({ key, cents, count }) => (
          <AppText key={key} variant="caption" color="textSecondary">
            {t(`taxSummary.${key}`, { amount: formatCents(cents), count })}
          </AppText>
        ))}
      </View>
      {missingReceiptCount > 0 && (
        <Notice
          icon="receipt-outline"
          message={t("taxSummary.missingReceipts", { count: missingReceiptCount })}
          onPress={() => navigation.navigate("MissingReceipts", { year })}
        />
      )}
      <Button
        label={t("taxSummary.export")}
        onPress={() => navigation.navigate("Export", { year, withAppendix: true })}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap, paddingBottom: 10 },
  total: { gap: 2 },
});
