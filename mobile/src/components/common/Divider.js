import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/PaletteContext";

export default function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

const createStyles = (palette) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: palette.divider },
  });
