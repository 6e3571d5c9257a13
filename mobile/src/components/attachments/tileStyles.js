import { StyleSheet } from "react-native";
import { radius } from "../../styles/tokens";

/** The tinted box shared by the cells of a TileGrid. */
export const createTileStyles = (palette) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: 2,
      padding: 4,
      borderRadius: radius.field,
      overflow: "hidden",
      backgroundColor: palette.brandTint,
    },
    label: { maxWidth: "100%", textAlign: "center" },
  });
