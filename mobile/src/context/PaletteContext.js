import { memoize } from "es-toolkit";
import { createContext, useContext, useEffect } from "react";
import { useColorScheme } from "react-native";
import { darkPalette, lightPalette } from "../styles/palettes";
import { useDevice } from "./DeviceContext";
import { useAppStore } from "./StoreContext";

const PaletteContext = createContext(lightPalette);

// One style sheet per component and palette, shared by all instances of the component.
const getStyleFactory = memoize((createStyles) => memoize(createStyles));

export function PaletteProvider({ children }) {
  const { systemUi } = useDevice();
  const appearance = useAppStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  const palette = scheme === "dark" ? darkPalette : lightPalette;

  // The keyboard and the system pickers follow the native color scheme.
  useEffect(() => {
    systemUi.setColorScheme(appearance);
  }, [systemUi, appearance]);

  useEffect(() => {
    systemUi.setBackgroundColor(palette.background);
  }, [systemUi, palette]);

  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** Makes `children` dark whatever the appearance setting. */
export function DarkPaletteProvider({ children }) {
  return <PaletteContext value={darkPalette}>{children}</PaletteContext>;
}

export function usePalette() {
  return useContext(PaletteContext);
}

/** `createStyles` must be declared at module scope. */
export function useStyles(createStyles) {
  return getStyleFactory(createStyles)(usePalette());
}
