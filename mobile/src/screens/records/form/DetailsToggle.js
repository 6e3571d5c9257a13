import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import Icon from "../../../components/common/Icon";
import ListRow from "../../../components/common/ListRow";
import Surface from "../../../components/common/Surface";
import { describeTaxTreatment } from "../../../domain/taxTreatment";
import { t } from "../../../locales/i18n";

function summarizeDetails(values) {
  const parts = [
    t(`status.${values.status}`),
    describeTaxTreatment(values),
    values.isRefund && t("recordCard.refund"),
    values.notes.trim() && t("quickLog.hasNotes"),
  ];
  return parts.filter(Boolean).join(" · ");
}

export default function DetailsToggle({ control, isOpen, onPress }) {
  const summary = useWatch({ control, compute: summarizeDetails });

  return (
    <Surface aria-expanded={isOpen} onPress={onPress} style={styles.surface}>
      <ListRow
        title={t("quickLog.details")}
        subtitle={summary}
        trailing={<Icon name={isOpen ? "chevron-up" : "chevron-down"} color="textPrimary" />}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { paddingVertical: 6 },
});
