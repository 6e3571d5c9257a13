import { StyleSheet, View } from "react-native";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import ProgressBar from "../../components/common/ProgressBar";
import { t } from "../../locales/i18n";
import { spacing } from "../../styles/tokens";

export default function ExportProgress({ progress, onCancel }) {
  const { stage, completedCount, totalCount } = progress;
  // Starting and finishing each count as one step.
  const fraction = (completedCount + 1) / (totalCount + 2);

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <AppText variant="label" isTabular>
          {t(`export.progress.${stage}`, { fileNumber: completedCount + 1, totalCount })}
        </AppText>
        <ProgressBar fraction={fraction} label={t("export.progress.label")} />
      </View>
      <Button label={t("common.cancel")} variant="secondary" isCompact onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  status: { flex: 1, gap: 6 },
});
