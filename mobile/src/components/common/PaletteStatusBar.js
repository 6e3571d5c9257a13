import { StatusBar } from "expo-status-bar";
import { usePalette } from "../../context/PaletteContext";

export default function PaletteStatusBar() {
  return <StatusBar style={usePalette().isDark ? "light" : "dark"} />;
}
