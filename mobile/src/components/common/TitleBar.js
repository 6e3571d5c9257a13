import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales/i18n";
import { sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import IconButton from "./IconButton";
import { useIsLargeText } from "./useIsLargeText";

const LEADING_ICONS = { back: "chevron-back", close: "close" };
// The bar does not scroll, so larger text would take the space of the content below it.
const MAX_FONT_SCALE = 1.25;

/**
 * `leading` is "back" or "close"; without it the bar has the large title of a tab.
 * `children` are the actions at the end of the bar. `content` replaces the title.
 */
export default function TitleBar({ title, subtitle, leading, content, children }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.bar}>
      {leading && (
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={t(`common.${leading}`)}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        {content}
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={leading ? "section" : "screenTitle"}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={isLargeText ? 2 : 1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: 8,
    paddingBottom: spacing.gap,
  },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
  actions: { flexDirection: "row", alignItems: "center", gap: 8 },
});
