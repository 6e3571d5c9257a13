import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../components/common/Button";
import FadeIn from "../../components/common/FadeIn";
import Icon from "../../components/common/Icon";
import ListRow from "../../components/common/ListRow";
import { useStyles } from "../../context/PaletteContext";
import { t } from "../../locales/i18n";
import { radius, spacing } from "../../styles/tokens";

const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 100;

/** A row that summarizes a part of the review and expands to its `items`, a page at a time. */
export default function ReviewSection({
  items,
  renderItem,
  isInitiallyExpanded = false,
  ...rowProps
}) {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const nextPageSize = Math.min(items.length - visibleCount, PAGE_SIZE);
  if (items.length === 0) return null;

  return (
    <View style={styles.section}>
      <ListRow
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
        {...rowProps}
      />
      {isExpanded && (
        <FadeIn style={styles.items}>
          {items.slice(0, visibleCount).map(renderItem)}
          {nextPageSize > 0 && (
            <Button
              label={t("importing.review.showMore", { count: nextPageSize })}
              variant="secondary"
              isCompact
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </FadeIn>
      )}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    section: { gap: spacing.gap },
    items: {
      gap: 8,
      paddingVertical: 10,
      paddingHorizontal: 14,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.background,
    },
  });
