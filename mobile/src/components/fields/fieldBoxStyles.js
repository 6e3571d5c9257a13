import { StyleSheet } from "react-native";
import { radius, sizes } from "../../styles/tokens";

/** The outlined box shared by text and picker fields. */
export const createFieldBoxStyles = (palette) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.control,
      flexDirection: "row",
      alignItems: "center",
      gap: 8,
      paddingHorizontal: 16,
      paddingVertical: 1,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: palette.fieldOutline,
      backgroundColor: palette.surface,
    },
    // The padding shrinks by the added border width, so the content does not move.
    focused: {
      borderWidth: 2,
      paddingHorizontal: 15,
      paddingVertical: 0,
      borderColor: palette.brandFill,
    },
    invalid: { borderColor: palette.errorForeground },
  });
