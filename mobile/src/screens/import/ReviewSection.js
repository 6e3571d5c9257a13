import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../components/common/Button";
import Divider from "../../components/common/Divider";
import FadeIn from "../../components/common/FadeIn";
import Icon from "../../components/common/Icon";
import ListRow from "../../components/common/ListRow";
import Surface from "../../components/common/Surface";
import { t } from "../../locales/i18n";
import { spacing } from "../../styles/tokens";

const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 100;

/** A card that summarizes a part of the review and expands to its `items`, a page at a time. */
export default function ReviewSection({
  items,
  renderItem,
  isInitiallyExpanded = false,
  children,
  ...rowProps
}) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const nextPageSize = Math.min(items.length - visibleCount, PAGE_SIZE);
  if (items.length === 0) return null;

  return (
    <Surface>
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
          <Divider />
          {items.slice(0, visibleCount).map(renderItem)}
          {nextPageSize > 0 && (
            <Button
              label={t("importing.review.showMore", { count: nextPageSize })}
              variant="secondary"
              isCompact
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
          {children}
        </FadeIn>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacing.gap },
});
