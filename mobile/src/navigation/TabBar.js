import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../components/common/AppText";
import Icon from "../components/common/Icon";
import Touchable from "../components/common/Touchable";
import { useStyles } from "../context/PaletteContext";
import { t } from "../locales/i18n";
import { radius } from "../styles/tokens";

const TAB_ICONS = { Units: "home", Reminders: "alarm", Spending: "wallet" };

export default function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "brandForeground" : "textSecondary";
        const label = t(`tabs.${name}`);
        const count = descriptors[key].options.tabBarBadge;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t("tabs.withDueCount", { label, count }) : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={`${TAB_ICONS[name]}${isSelected ? "" : "-outline"}`} color={color} />
            </View>
            <AppText variant="badge" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
            {count > 0 && (
              <View style={styles.count}>
                <AppText variant="badge" color="onBrand" allowFontScaling={false}>
                  {count}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.surface,
    },
    tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 8, paddingBottom: 6 },
    indicator: {
      width: 58,
      height: 30,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
      backgroundColor: palette.surface,
    },
    selectedIndicator: { backgroundColor: palette.brandTint },
    count: {
      position: "absolute",
      top: 4,
      left: "50%",
      marginLeft: 6,
      minWidth: 18,
      alignItems: "center",
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: radius.full,
      backgroundColor: palette.brandFill,
    },
  });
