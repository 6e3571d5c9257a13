import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../components/common/AppText";
import BrandMark from "../../components/illustrations/BrandMark";
import { useStyles } from "../../context/PaletteContext";
import { t } from "../../locales/i18n";
import { radius } from "../../styles/tokens";

const MIN_WIDTH_FOR_LARGE_HEADLINE = 375;

export default function SignInHeadline() {
  const styles = useStyles(createStyles);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_HEADLINE;

  return (
    <View style={[styles.container, isNarrow && styles.compactContainer]}>
      <View style={[styles.brand, isNarrow && styles.compactBrand]}>
        <View style={styles.mark}>
          <BrandMark size={34} />
        </View>
        <AppText variant="screenTitle" color="onBrand">
          {t("signIn.appName")}
        </AppText>
      </View>
      <AppText role="heading" variant={isNarrow ? "screenTitle" : "amount"} color="onBrand">
        {t("signIn.headline")}
      </AppText>
      <AppText variant="field" color="onBrand" style={styles.tagline}>
        {t("signIn.tagline")}
      </AppText>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    container: { flexGrow: 1, gap: 10, paddingHorizontal: 24, paddingTop: 48, paddingBottom: 32 },
    compactContainer: { paddingTop: 16, paddingBottom: 18 },
    brand: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: 28 },
    compactBrand: { marginBottom: 4 },
    mark: {
      width: 52,
      height: 52,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.tile,
      backgroundColor: palette.onBrand,
    },
    tagline: { lineHeight: 25 },
  });
