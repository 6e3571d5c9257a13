import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../components/common/Button";
import ListRow from "../../components/common/ListRow";
import RowList from "../../components/common/RowList";
import TrailingAmount from "../../components/common/TrailingAmount";
import { getAddressLine } from "../../domain/unitAddress";
import { t } from "../../locales/i18n";

export default function ArchivedUnits({ summaries, onPressUnit }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (summaries.length === 0) return null;

  return (
    <>
      <Button
        label={t("units.archivedCount", { count: summaries.length })}
        icon={isExpanded ? "chevron-up" : "chevron-down"}
        variant="text"
        isCompact
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded && (
        <RowList>
          {summaries.map(({ unit, yearCents }) => (
            <ListRow
              key={unit.id}
              icon="archive-outline"
              tone="neutral"
              title={unit.name}
              subtitle={getAddressLine(unit)}
              trailing={<TrailingAmount cents={yearCents} caption={t("unitCard.thisYear")} />}
              onPress={() => onPressUnit(unit)}
            />
          ))}
        </RowList>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: "flex-start" },
});
