import { StyleSheet } from "react-native";
import { useFormat } from "../../context/useFormat";
import AppText from "../common/AppText";
import DetailRow from "../common/DetailRow";
import ProgressBar from "../common/ProgressBar";
import Surface from "../common/Surface";

/** A card of `rows` ({key, totalCents}), each with a bar relative to the largest. */
export default function BarList({ title, rows, getLabel, onPressRow }) {
  const { formatCents } = useFormat();
  const maxCents = Math.max(1, ...rows.map((row) => row.totalCents));

  return (
    <Surface style={styles.card}>
      <AppText role="heading" variant="rowTitle" style={styles.title}>
        {title}
      </AppText>
      {rows.map(({ key, totalCents }) => (
        <DetailRow
          key={key}
          label={getLabel(key)}
          labelColor="textPrimary"
          value={formatCents(totalCents)}
          onPress={() => onPressRow(key)}
        >
          <ProgressBar fraction={totalCents / maxCents} />
        </DetailRow>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  title: { marginBottom: 6 },
});
