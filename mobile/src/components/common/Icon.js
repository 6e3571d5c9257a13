import Ionicons from "@expo/vector-icons/Ionicons";
import { usePalette } from "../../context/PaletteContext";
import { useIsLargeText } from "./useIsLargeText";

const LARGE_TEXT_SCALE = 1.25;

/** A decorative icon. `color` is a key of the palette. */
export default function Icon({ name, size = 22, color = "brandForeground" }) {
  const scale = useIsLargeText() ? LARGE_TEXT_SCALE : 1;
  return <Ionicons name={name} size={size * scale} color={usePalette()[color]} aria-hidden />;
}
