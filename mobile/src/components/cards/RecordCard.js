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
import FadeIn from "../common/FadeIn";
import Icon from "../common/Icon";
import SyncBadge from "../common/SyncBadge";
import CardRow from "./CardRow";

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
    <FadeIn style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <CardRow
        icon={CATEGORY_ICONS[record.category]}
        title={record.title}
        subtitle={[dateText, unitName, contractorName].filter(Boolean).join(" · ")}
        onPress={() => onPress(record)}
        titleTrailing={
          <AppText variant="rowTitle" isTabular>
            {formatCents(getSignedCents(record))}
          </AppText>
        }
      >
        {hasReceipt && (
          <View accessible role="img" aria-label={t("recordCard.hasReceipt")}>
            <Icon name="receipt-outline" size={16} color="textSecondary" />
          </View>
        )}
        {record.status === "open" && <Badge label={t("status.open")} tone="warning" />}
        {record.isRefund && <Badge label={t("recordCard.refund")} tone="success" />}
        {syncState !== "synced" && <SyncBadge syncState={syncState} />}
      </CardRow>
    </FadeIn>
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
  });
