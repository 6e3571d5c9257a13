import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { useFormat } from "../../context/useFormat";
import { formatCalendarDate } from "../../domain/calendarDate";
import { getSignedCents } from "../../domain/totals";
import { t } from "../../locales/i18n";
import { CATEGORY_ICONS } from "../../styles/icons";
import { radius, spacing } from "../../styles/tokens";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Divider from "../common/Divider";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import SyncBadge from "../common/SyncBadge";

/** One record of a month. Consecutive records from `isFirst` to `isLast` join into one card. */
function RecordCard({
  record,
  unitName,
  contractorName,
  syncState,
  hasReceipt,
  isFirst,
  isLast,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const { formatCents, languageTag } = useFormat();
  const dateText = formatCalendarDate(record.date, languageTag, "monthDay");

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <ListRow
        icon={CATEGORY_ICONS[record.category]}
        title={record.title}
        subtitle={[dateText, unitName, contractorName].filter(Boolean).join(" · ")}
        onPress={() => onPress(record)}
        trailing={
          <View style={styles.trailing}>
            <AppText variant="rowTitle" isTabular>
              {formatCents(getSignedCents(record))}
            </AppText>
            <View style={styles.badges}>
              {hasReceipt && (
                <View accessible role="img" aria-label={t("recordCard.hasReceipt")}>
                  <Icon name="receipt-outline" size={16} color="textSecondary" />
                </View>
              )}
              {record.status === "open" && <Badge label={t("status.open")} tone="warning" />}
              {record.isRefund && <Badge label={t("recordCard.refund")} tone="success" />}
              {syncState !== "synced" && <SyncBadge syncState={syncState} />}
            </View>
          </View>
        }
      />
    </View>
  );
}

export default memo(RecordCard);

const createStyles = (palette) =>
  StyleSheet.create({
    card: {
      gap: spacing.gap,
      paddingHorizontal: spacing.cardPadding,
      paddingBottom: spacing.gap,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.surface,
    },
    first: {
      marginTop: 10,
      paddingTop: spacing.cardPadding,
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      marginBottom: spacing.gap,
      paddingBottom: spacing.cardPadding,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    trailing: { alignItems: "flex-end", gap: 2, marginLeft: "auto" },
    badges: {
      maxWidth: 130,
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "flex-end",
      gap: 4,
    },
  });
