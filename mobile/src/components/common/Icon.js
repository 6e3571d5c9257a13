import Ionicons from "@expo/vector-icons/Ionicons";
import { usePalette } from "../../context/PaletteContext";

/** A decorative icon. `color` is a key of the palette. */
export default function Icon({ name, size = 22, color = "brandForeground" }) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
