import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/common/AppText";
import Icon from "../../components/common/Icon";
import PanelAmount from "../../components/common/PanelAmount";
import SummaryPanel from "../../components/common/SummaryPanel";
import Touchable from "../../components/common/Touchable";
import { useAnnouncement } from "../../components/common/useAnnouncement";
import { useStyles } from "../../context/PaletteContext";
import { useFormat } from "../../context/useFormat";
import { t } from "../../locales/i18n";
import { radius, sizes } from "../../styles/tokens";

const COMPARISONS = { [-1]: "less", 0: "same", 1: "more" };

export default function YearPanel({
  year,
  firstYear,
  lastYear,
  totalCents,
  changeCents,
  onChangeYear,
}) {
  const styles = useStyles(createStyles);
  const { formatCents } = useFormat();
  const [hasChangedYear, setHasChangedYear] = useState(false);
  useAnnouncement(hasChangedYear && `${year}: ${formatCents(totalCents)}`);

  function changeYear(yearOffset) {
    setHasChangedYear(true);
    onChangeYear(year + yearOffset);
  }

  return (
    <SummaryPanel>
      <View style={styles.topRow}>
        <AppText variant="captionStrong" color="onBrand" style={styles.caption}>
          {t("spending.yearTotal")}
        </AppText>
        <View style={styles.yearPicker}>
          <Touchable
            aria-label={t("spending.previousYear")}
            disabled={year <= firstYear}
            onPress={() => changeYear(-1)}
            style={styles.step}
          >
            <Icon name="chevron-back" size={18} color="onBrand" />
          </Touchable>
          <AppText variant="rowTitle" color="onBrand" isTabular>
            {year}
          </AppText>
          <Touchable
            aria-label={t("spending.nextYear")}
            disabled={year >= lastYear}
            onPress={() => changeYear(1)}
            style={styles.step}
          >
            <Icon name="chevron-forward" size={18} color="onBrand" />
          </Touchable>
        </View>
      </View>
      <PanelAmount>{formatCents(totalCents)}</PanelAmount>
      {changeCents !== null && (
        <AppText variant="captionStrong" color="onBrand">
          {t(`spending.comparison.${COMPARISONS[Math.sign(changeCents)]}`, {
            amount: formatCents(Math.abs(changeCents)),
            year: year - 1,
          })}
        </AppText>
      )}
    </SummaryPanel>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    topRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginTop: -4 },
    caption: { flexGrow: 1, flexBasis: 100 },
    yearPicker: {
      flexDirection: "row",
      alignItems: "center",
      marginRight: -6,
      borderRadius: radius.full,
      backgroundColor: palette.onBrandSurface,
    },
    step: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: "center",
      justifyContent: "center",
    },
  });
