import { StyleSheet } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { t } from "../../locales/i18n";
import { spacing } from "../../styles/tokens";
import Button from "./Button";
import { useBottomInset } from "./useBottomInset";

export default function LogRepairButton({ onPress }) {
  const styles = useStyles(createStyles);
  const bottom = useBottomInset() + 14;
  return (
    <Button
      label={t("common.logRepair")}
      icon="add"
      onPress={onPress}
      style={[styles.button, { bottom }]}
    />
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      position: "absolute",
      right: spacing.gutter,
      paddingHorizontal: 20,
      boxShadow: `0 8px 18px ${palette.floatingShadow}`,
    },
  });
