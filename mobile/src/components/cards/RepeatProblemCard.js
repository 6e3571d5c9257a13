import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../context/useFormat";
import { getSignedCents } from "../../domain/totals";
import { t } from "../../locales/i18n";
import { CATEGORY_ICONS } from "../../styles/icons";
import Button from "../common/Button";
import DetailRow from "../common/DetailRow";
import Divider from "../common/Divider";
import ListRow from "../common/ListRow";
import Surface from "../common/Surface";
import TrailingAmount from "../common/TrailingAmount";

const COLLAPSED_ROW_COUNT = 6;

export default function RepeatProblemCard({ problem, onPressRecord }) {
  const { formatCents, formatShortDate } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const records = isExpanded ? problem.records : problem.records.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Surface style={styles.card}>
      <ListRow
        icon={CATEGORY_ICONS[problem.category]}
        tone="warning"
        title={t(`category.${problem.category}`)}
        subtitle={t("unitProblems.repeatCount", { count: problem.repairCount })}
        trailing={<TrailingAmount cents={problem.totalCents} />}
      />
      <View>
        <Divider />
        {records.map((record) => (
          <DetailRow
            key={record.id}
            label={`${formatShortDate(record.date)} · ${record.title}`}
            value={formatCents(getSignedCents(record))}
            onPress={() => onPressRecord(record)}
          />
        ))}
        {records.length < problem.records.length && (
          <Button
            label={t("unitProblems.showAll", { count: problem.records.length })}
            icon="chevron-down"
            variant="text"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
});
